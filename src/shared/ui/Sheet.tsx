import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { COLUMN_CLASSES } from './Screen';
import { FontScaleLimit, Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. It covers toasts. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim/60" style={{ paddingTop: insets.top }}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="min-h-6 grow"
        />
        <View
          onAccessibilityEscape={onClose}
          className={`${COLUMN_CLASSES} shrink rounded-t-2xl bg-card`}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center py-2 pl-5 pr-2">
            <FontScaleLimit>
              <Text role="heading" size="lg" isBold className="flex-1">
                {title}
              </Text>
            </FontScaleLimit>
            <IconButton icon={X} label="閉じる" onPress={onClose} />
          </View>
          <ScrollView contentContainerClassName="gap-3 px-5 pb-5">
            {children}
          </ScrollView>
          {footer && (
            <DoubleTapGuard className="gap-2 border-t border-border px-5 py-3">
              <FontScaleLimit>{footer}</FontScaleLimit>
            </DoubleTapGuard>
          )}
        </View>
      </View>
    </Modal>
  );
}
