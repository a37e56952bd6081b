import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton, Screen, Text } from '../../../../shared/ui';
import { OVERSAMPLING, useZoomGesture } from '../../hooks/useZoomGesture';
import { FigureDrawing, type ParsedFigure } from './FigureDrawing';

const VIEWPORT_FILL = 0.96;

interface FigureViewerProps {
  figure: ParsedFigure;
  description: string;
  onClose: () => void;
}

export function FigureViewer({
  figure,
  description,
  onClose,
}: FigureViewerProps) {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const width =
    Math.min(viewport.width, viewport.height * figure.aspectRatio) *
    VIEWPORT_FILL;
  const { gesture, animatedStyle, toggleZoom } = useZoomGesture(
    width,
    width / figure.aspectRatio,
  );

  const header = (
    <View className="flex-row items-center justify-between p-1">
      <IconButton icon={X} label="図を閉じる" onPress={onClose} />
      <IconButton icon={ZoomIn} label="拡大・縮小" onPress={toggleZoom} />
    </View>
  );
  const footer = (
    <Text size="sm" color="muted-foreground" className="text-center">
      ピンチやダブルタップで拡大できます
    </Text>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Screen header={header} footer={footer}>
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label={description}
              onLayout={event => setViewport(event.nativeEvent.layout)}
              className="flex-1 items-center justify-center overflow-hidden"
            >
              <Animated.View
                style={[{ width: width * OVERSAMPLING }, animatedStyle]}
              >
                <FigureDrawing figure={figure} />
              </Animated.View>
            </View>
          </GestureDetector>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
