import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../../../shared/ui';
import { FigureDrawing, useFigure } from './FigureDrawing';
import { FigureViewer } from './FigureViewer';

export function Figure({
  imagePath,
  description,
}: {
  imagePath: string;
  description: string;
}) {
  const figure = useFigure(imagePath);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`図を拡大。${description}`}
        onPress={() => setIsViewerOpen(true)}
        className="items-center rounded-xl border border-border bg-card px-1.5 py-2 active:opacity-70"
      >
        <View className="w-full max-w-96">
          <FigureDrawing figure={figure} />
        </View>
        <View className="flex-row items-center gap-1 self-end px-1.5">
          <Icon glyph={Maximize2} size={12} />
          <Text size="xs" color="muted-foreground">
            タップで拡大
          </Text>
        </View>
      </Pressable>
      {isViewerOpen && (
        <FigureViewer
          figure={figure}
          description={description}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
