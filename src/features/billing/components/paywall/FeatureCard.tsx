import { memo } from 'react';
import { View } from 'react-native';
import { useVisualEffects } from '../../../../shared/context/visualEffects';
import { Card, FontScaleLimit, Text, usePalette } from '../../../../shared/ui';
import { PRO_FEATURES, type ProFeature } from '../../domain/proFeatures';
import { FEATURE_PREVIEWS } from './featurePreviews';

export const FeatureCard = memo(({ feature }: { feature: ProFeature }) => {
  const palette = usePalette();
  const { Gradient } = useVisualEffects();
  const { title, description } = PRO_FEATURES[feature];
  const Preview = FEATURE_PREVIEWS[feature];
  return (
    <View className="overflow-hidden rounded-xl border border-border bg-card">
      <View aria-hidden className="items-center gap-1 px-4 pt-2">
        <Gradient colors={[palette.accent, palette.card]} />
        <Text size="xs" color="accent-foreground">
          画面イメージ
        </Text>
        <Card className="w-full max-w-96 gap-2">
          <FontScaleLimit>
            <Preview />
          </FontScaleLimit>
        </Card>
      </View>
      <View className="gap-1 p-4">
        <Text role="heading" size="lg" isBold>
          {title}
        </Text>
        <Text size="sm" color="muted-foreground">
          {description}
        </Text>
      </View>
    </View>
  );
});
