import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from '../src/shared/hooks/useStore';
import { ChipGroup, Text, TextLinkButton } from '../src/shared/ui';
import {
  BILLING_PERIOD_MS,
  type FakeBilling,
  type StoreBehavior,
} from './FakeBilling';

const BEHAVIORS: StoreBehavior[] = ['success', 'cancel', 'error', 'pending'];

/** Controls the fake store. It sits below the app and covers none of it. */
export function BillingPanel({ billing }: { billing: FakeBilling }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { behavior, purchase } = useStore(billing.state);
  return (
    <View id="billing-panel" className="border-t border-border bg-muted px-3">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="py-1"
      >
        <Text size="xs" color="muted-foreground">
          {`Fake store: ${behavior}, ${purchase?.kind ?? 'no purchase'}`}
        </Text>
      </Pressable>
      {isExpanded && (
        <>
          <ChipGroup
            label="Store behaviour"
            options={BEHAVIORS.map(value => ({ value, label: value }))}
            value={behavior}
            onChange={value => billing.setBehavior(value)}
          />
          <View className="flex-row flex-wrap">
            <TextLinkButton
              label="Advance 30 days"
              onPress={() => billing.advanceClock(BILLING_PERIOD_MS)}
            />
            <TextLinkButton
              label="Approve pending"
              onPress={() => billing.approvePendingPurchase()}
            />
            <TextLinkButton
              label="Reset"
              onPress={() => billing.resetStore()}
            />
          </View>
        </>
      )}
    </View>
  );
}
