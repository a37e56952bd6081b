import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  View,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import type { Span } from '../../domain/markup/Span';
import { splitClusters } from '../../domain/markup/splitClusters';
import { FormulaSpan, Fraction } from './formula';
import type { TypeScale } from './typeScale';

// A question with furigana has hundreds of words. Their classes are resolved once per paragraph,
// and `cssInterop={false}` keeps NativeWind from processing each element again.

const LAYOUT = StyleSheet.create({
  word: { maxWidth: '100%' },
  ruby: { maxWidth: '100%', alignItems: 'center' },
  cluster: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
  },
  centered: { alignItems: 'center' },
});

interface ClusterRowProps {
  spans: readonly Span[];
  scale: TypeScale;
  textStyle?: TextStyle;
  boldStyle?: TextStyle;
  linkStyle?: TextStyle;
  readingStyle?: TextStyle;
  /** Rendered instead of the reading above a span that has none. */
  spacerStyle?: ViewStyle;
}

function hasFraction(spans: readonly Span[]): boolean {
  return spans.some(span => span.kind === 'fraction');
}

function renderSpans(spans: Span[], props: ClusterRowProps): ReactNode {
  return spans.map((span, index) => renderSpan(span, index, props));
}

function renderSpan(span: Span, key: number, props: ClusterRowProps) {
  if (span.kind !== 'text') {
    return (
      <View key={key} style={props.spacerStyle}>
        {span.kind === 'fraction' ? (
          <Fraction
            numerator={renderSpans(span.numerator, props)}
            denominator={renderSpans(span.denominator, props)}
          />
        ) : (
          <FormulaSpan span={span} scale={props.scale} />
        )}
      </View>
    );
  }
  const plainStyle = span.isBold ? props.boldStyle : props.textStyle;
  const word = (
    <NativeText
      key={key}
      cssInterop={false}
      style={[
        LAYOUT.word,
        span.link ? props.linkStyle : plainStyle,
        span.reading === undefined && props.spacerStyle,
      ]}
      onPress={span.link?.onPress}
    >
      {span.text}
    </NativeText>
  );
  if (span.reading === undefined) {
    return word;
  }
  return (
    <View key={key} cssInterop={false} style={LAYOUT.ruby}>
      <NativeText cssInterop={false} style={props.readingStyle}>
        {span.reading}
      </NativeText>
      {word}
    </View>
  );
}

function renderCluster(spans: Span[], key: number, props: ClusterRowProps) {
  if (spans.length === 1) {
    return renderSpan(spans[0], key, props);
  }
  return (
    <View
      key={key}
      cssInterop={false}
      style={[LAYOUT.cluster, hasFraction(spans) && LAYOUT.centered]}
    >
      {renderSpans(spans, props)}
    </View>
  );
}

function StyledClusterRow(props: ClusterRowProps) {
  return (
    <View
      aria-hidden
      className={`flex-row flex-wrap ${
        hasFraction(props.spans) ? 'items-center' : 'items-end'
      }`}
    >
      {splitClusters(props.spans).map((cluster, index) =>
        renderCluster(cluster, index, props),
      )}
    </View>
  );
}

/** Lays spans out in a row that wraps only between clusters. */
export const ClusterRow = cssInterop(StyledClusterRow, {
  textClassName: 'textStyle',
  boldClassName: 'boldStyle',
  linkClassName: 'linkStyle',
  readingClassName: 'readingStyle',
  spacerClassName: 'spacerStyle',
});
