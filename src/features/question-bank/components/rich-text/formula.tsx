import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { getSpanText, type TextSpan } from '../../domain/markup/Span';
import { getSpanClasses, type TypeScale } from './typeScale';

/** A subscript, superscript, overbar or blank. */
export function FormulaSpan({
  span,
  scale,
}: {
  span: TextSpan;
  scale: TypeScale;
}) {
  const layoutClasses = {
    text: scale.base,
    sub: `${scale.script} -mb-px`,
    sup: `${scale.script} pb-3`,
    bar: scale.base,
    blank: `${scale.base} mx-1 rounded bg-accent px-2`,
  }[span.kind];
  return (
    <>
      <NativeText
        className={`${getSpanClasses(span)} ${layoutClasses}`}
        onPress={span.link?.onPress}
      >
        {span.kind === 'blank' ? getSpanText(span) : span.text}
      </NativeText>
      {span.kind === 'bar' && (
        <View className="absolute inset-x-px top-[18%] h-px bg-foreground" />
      )}
    </>
  );
}

interface FractionProps {
  numerator: ReactNode;
  denominator: ReactNode;
}

/** The parts must not wrap: the fraction is exactly their width, so Yoga's rounding would break one. */
export function Fraction({ numerator, denominator }: FractionProps) {
  return (
    <View className="mx-1 items-center">
      <View className="flex-row items-end">{numerator}</View>
      <View className="h-px self-stretch bg-foreground" />
      <View className="flex-row items-end">{denominator}</View>
    </View>
  );
}
