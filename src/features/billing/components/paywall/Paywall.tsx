import { View } from 'react-native';
import {
  Button,
  Deferred,
  LoadingState,
  Notice,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
} from '../../../../shared/ui';
import { PRO_FEATURES, type ProFeature } from '../../domain/proFeatures';
import { usePaywall } from '../../hooks/usePaywall';
import { FeatureCard } from './FeatureCard';
import { formatPrice, PlanOption } from './PlanOption';
import { PurchaseTerms } from './PurchaseTerms';

const FEATURES = Object.keys(PRO_FEATURES) as ProFeature[];

function PlanList({ paywall }: { paywall: ReturnType<typeof usePaywall> }) {
  if (paywall.products) {
    return (
      <View role="radiogroup" aria-label="プラン" className="gap-2">
        {paywall.products.map(product => (
          <PlanOption
            key={product.kind}
            product={product}
            isSelected={product === paywall.selectedProduct}
            onPress={() => paywall.selectKind(product.kind)}
          />
        ))}
      </View>
    );
  }
  if (paywall.isLoadingProducts) {
    return <LoadingState />;
  }
  return (
    <>
      <Notice
        tone="warning"
        message="ストアから価格を取得できませんでした。通信状況を確認してください。"
      />
      <Button
        label="もう一度読み込む"
        variant="secondary"
        onPress={paywall.reloadProducts}
      />
    </>
  );
}

interface PaywallProps {
  /** Shown first. */
  feature: ProFeature;
  onUnlocked?: () => void;
}

export function Paywall({ feature, onUnlocked }: PaywallProps) {
  const paywall = usePaywall(onUnlocked);
  const { selectedProduct } = paywall;
  return (
    <Screen
      header={<StackHeader title="ドボトレ Pro" />}
      footer={
        <Button
          label={
            selectedProduct
              ? `${formatPrice(selectedProduct)}で購入する`
              : '購入する'
          }
          isDisabled={!selectedProduct}
          isBusy={paywall.isBusy}
          onPress={paywall.purchasePlan}
        />
      }
    >
      <ScrollBody>
        <FeatureCard feature={feature} />
        <Section title="6つのPro機能がすべて使えます">
          <PlanList paywall={paywall} />
          {paywall.isUpgrade && (
            <Notice
              tone="warning"
              message="買い切りプランを購入したあとは、ストアで月額プランを解約してください。"
            />
          )}
          <Button
            label="購入を復元"
            variant="text"
            isDisabled={paywall.isBusy}
            onPress={paywall.restorePurchases}
          />
        </Section>
        <Deferred>
          <Section title="ほかのPro機能">
            <View className="gap-3">
              {FEATURES.filter(other => other !== feature).map(other => (
                <FeatureCard key={other} feature={other} />
              ))}
            </View>
          </Section>
          <PurchaseTerms />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
