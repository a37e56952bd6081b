import { BlurView } from '@react-native-community/blur';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps, VisualEffects } from '../context/visualEffects';

function IosBlur({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <View>
      {children}
      <BlurView
        style={StyleSheet.absoluteFill}
        blurType={isDark ? 'dark' : 'light'}
        blurAmount={4}
      />
    </View>
  );
}

// BlurView has open crash reports inside tab navigation on Android.
function AndroidBlur({ children }: PropsWithChildren) {
  return <View className="opacity-40">{children}</View>;
}

function Gradient({ colors }: GradientProps) {
  return (
    <LinearGradient
      colors={colors}
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
    />
  );
}

export const nativeVisualEffects: VisualEffects = {
  Blur: Platform.OS === 'ios' ? IosBlur : AndroidBlur,
  Gradient,
};
