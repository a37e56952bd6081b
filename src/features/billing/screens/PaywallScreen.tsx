import type { ScreenProps } from '../../../shared/navigation';
import { Paywall } from '../components/paywall/Paywall';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  function closePaywall() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Paywall
      feature={route.params?.feature ?? 'analysis'}
      onUnlocked={closePaywall}
    />
  );
}
