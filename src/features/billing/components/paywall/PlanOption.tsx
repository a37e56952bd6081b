import { Pressable, View } from 'react-native';
import { RadioMark, Text } from '../../../../shared/ui';
import type { Product } from '../../application/BillingService';
import { PLAN_LABELS } from '../../domain/Entitlement';

const PLAN_DESCRIPTIONS = {
  lifetime: 'お支払いは1回だけ。ずっと使えます',
  monthly: '毎月自動で更新。いつでも解約できます',
};

export function formatPrice({ kind, displayPrice }: Product): string {
  return kind === 'monthly' ? `${displayPrice}/月` : displayPrice;
}

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ product, isSelected, onPress }: PlanOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-xl border-2 p-3 active:opacity-70 ${
        isSelected ? 'border-primary bg-accent' : 'border-border bg-card'
      }`}
    >
      <RadioMark isSelected={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text isBold>{PLAN_LABELS[product.kind]}</Text>
          <Text size="lg" isBold>
            {formatPrice(product)}
          </Text>
        </View>
        <Text size="xs" color="muted-foreground">
          {PLAN_DESCRIPTIONS[product.kind]}
        </Text>
      </View>
    </Pressable>
  );
}
