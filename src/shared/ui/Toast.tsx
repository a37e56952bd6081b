import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastController, type Toast } from '../application/ToastController';
import { createServiceContext } from '../context/createServiceContext';
import { useStore } from '../hooks/useStore';
import { Icon } from './Icon';
import { COLUMN_CLASSES } from './Screen';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
// Clears a screen's footer button and the tab bar.
const BOTTOM_OFFSET = 92;

const [ToastControllerProvider, useToast] =
  createServiceContext<ToastController>('Toast');

export { useToast };

function ToastView({ toast }: { toast: Toast }) {
  const controller = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(controller.closeToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [controller, toast]);

  return (
    <View
      className="absolute inset-x-4"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <View
        className={`${COLUMN_CLASSES} min-h-12 flex-row flex-wrap items-center justify-end gap-x-2 rounded-xl bg-foreground px-4`}
      >
        {toast.isError && <Icon glyph={CircleAlert} color="background" />}
        <Text
          role="alert"
          size="sm"
          color="background"
          className="min-w-32 flex-1 py-3"
        >
          {toast.message}
        </Text>
        {toast.action && (
          <Pressable
            role="button"
            onPress={controller.runAction}
            className="min-h-12 justify-center pl-2 active:opacity-70"
          >
            <Text size="sm" isBold color="background" className="underline">
              {toast.action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [controller] = useState(() => new ToastController());
  const toast = useStore(controller.visibleToast);
  return (
    <ToastControllerProvider service={controller}>
      {children}
      {toast && <ToastView toast={toast} />}
    </ToastControllerProvider>
  );
}
