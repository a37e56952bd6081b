import type { ComponentType, PropsWithChildren } from 'react';
import type { ProFeature } from '../domain/proFeatures';
import { useIsPro } from '../hooks/useProAccess';
import { Paywall } from './paywall/Paywall';

/** Shows the paywall in place of a screen, so a purchase continues straight to that screen. */
export function ProGate({
  feature,
  children,
}: PropsWithChildren<{ feature: ProFeature }>) {
  return useIsPro() ? children : <Paywall feature={feature} />;
}

export function requirePro<Props extends object>(
  feature: ProFeature,
  ProScreen: ComponentType<Props>,
): ComponentType<Props> {
  return function GatedScreen(props) {
    return (
      <ProGate feature={feature}>
        <ProScreen {...props} />
      </ProGate>
    );
  };
}
