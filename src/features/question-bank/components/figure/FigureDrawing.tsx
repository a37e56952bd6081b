import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G, parse } from 'react-native-svg';
import { FONT_FAMILIES, usePalette } from '../../../../shared/ui';
import { useQuestionBank } from '../../hooks/useQuestionBank';

export type ParsedFigure = ReturnType<typeof parseFigure>;

function parseFigure(svgSource: string) {
  const root = parse(svgSource);
  const { viewBox, ...rootAttributes } = root?.props ?? {};
  delete rootAttributes.xmlns;
  const [, , width, height] = String(viewBox).split(' ').map(Number);
  return {
    viewBox: String(viewBox),
    aspectRatio: width / height,
    rootAttributes,
    elements: root?.children,
  };
}

export function useFigure(imagePath: string): ParsedFigure {
  const bank = useQuestionBank();
  return useMemo(
    () => parseFigure(bank.getFigureSvg(imagePath)),
    [bank, imagePath],
  );
}

/** Fills the parent's width, in the app's font and text colour. */
export function FigureDrawing({ figure }: { figure: ParsedFigure }) {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="pointer-events-none w-full"
      style={{ aspectRatio: figure.aspectRatio }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={figure.viewBox}
        color={palette.foreground}
      >
        <G {...figure.rootAttributes} fontFamily={FONT_FAMILIES.regular}>
          {figure.elements}
        </G>
      </Svg>
    </View>
  );
}
