import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useDevice } from '../../../shared/context/device';
import { formatLongDate } from '../../../shared/domain/calendar';
import { toLocalDate } from '../../../shared/domain/time';
import { useStore } from '../../../shared/hooks/useStore';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Icon,
  InfoRow,
  ListCard,
  MenuRow,
  useOpenUrl,
} from '../../../shared/ui';
import { PLAN_LABELS } from '../domain/Entitlement';
import { useProAccess } from '../hooks/useProAccess';

export function ProStatusCard() {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const timeZone = useDevice().clock.getTimeZone();
  const { status, billingService } = useProAccess();
  const { isPro, entitlement } = useStore(status);
  const { kind, expiresAt } = entitlement;
  const openPaywall = () => navigation.navigate('Paywall');

  if (!isPro) {
    return (
      <ListCard>
        <MenuRow
          icon={Crown}
          label={PLAN_LABELS.none}
          description="Proでできることを見る"
          onPress={openPaywall}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <InfoRow
        icon={Crown}
        label={`Pro ${PLAN_LABELS[kind]}`}
        // On Android `expiresAt` is not the renewal date, so the text does not call it one.
        description={
          expiresAt
            ? `オフラインでも${formatLongDate(
                toLocalDate(expiresAt, timeZone),
              )}まで使えます`
            : 'すべての機能をずっと使えます'
        }
      />
      {kind === 'monthly' && (
        <MenuRow
          icon={InfinityIcon}
          label="買い切りプランに変える"
          onPress={openPaywall}
        />
      )}
      <MenuRow
        icon={CreditCard}
        label="定期購入の確認・解約"
        accessory={<Icon glyph={ExternalLink} />}
        onPress={() => openUrl(billingService.managementUrl)}
      />
    </ListCard>
  );
}
