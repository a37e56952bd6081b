import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FontScaleLimit } from './Text';

/** The centred column. A virtualised list uses it as its `contentContainerClassName`. */
export const COLUMN_CLASSES = 'w-full max-w-column self-center';

interface ScreenProps {
  header?: ReactNode;
  /** Fixed at the bottom, under the thumb. */
  footer?: ReactNode;
}

/** The page frame: keeps header, body and footer inside the safe area. */
export function Screen({
  header,
  footer,
  children,
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className={COLUMN_CLASSES}>
        <FontScaleLimit>{header}</FontScaleLimit>
      </View>
      <View className="flex-1">{children}</View>
      {footer ? (
        <View
          key="footer"
          className="border-t border-border bg-card"
          style={{ paddingBottom }}
        >
          <DoubleTapGuard className={`${COLUMN_CLASSES} gap-2 px-4 py-3`}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </DoubleTapGuard>
        </View>
      ) : (
        <View style={{ paddingBottom }} />
      )}
    </View>
  );
}

/** A `Screen` that stays above the keyboard. Edge-to-edge Android does not resize the window. */
export function KeyboardAvoidingScreen(props: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      className="flex-1"
    >
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a `Screen`. */
export function ScrollBody({
  children,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${COLUMN_CLASSES} grow gap-4 px-4 pb-6 pt-2`}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}
