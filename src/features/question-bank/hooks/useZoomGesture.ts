import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2;

/** The content is drawn this many times larger and scaled down, so it stays sharp when zoomed. */
export const OVERSAMPLING = 2;

/** Pinch, pan and double-tap zoom for content of the given unzoomed size. */
export function useZoomGesture(width: number, height: number) {
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const clampOffset = (offset: number, length: number) => {
    'worklet';
    const limit = (length * (zoom.get() - 1)) / 2;
    return clamp(offset, -limit, limit);
  };

  const toggleZoom = () => {
    'worklet';
    zoom.set(
      withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM, { duration: 200 }),
    );
  };

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: event => {
        'worklet';
        zoom.set(clamp(zoom.get() * event.scaleChange, 1, MAX_ZOOM));
      },
    }),
    usePanGesture({
      onUpdate: event => {
        'worklet';
        offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
        offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
      },
    }),
    useTapGesture({ numberOfTaps: 2, maxDistance: 24, onActivate: toggleZoom }),
  );

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: zoom.get() / OVERSAMPLING },
    ],
  }));

  return { gesture, animatedStyle, toggleZoom };
}
