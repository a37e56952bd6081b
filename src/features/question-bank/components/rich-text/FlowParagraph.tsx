import { Text as NativeText, View } from 'react-native';
import { groupBy } from '../../../../shared/domain/collections';
import {
  getPlainText,
  getSpanText,
  type Span,
  type TextSpan,
} from '../../domain/markup/Span';
import { splitClusters } from '../../domain/markup/splitClusters';
import { getSpanClasses, type TypeScale } from './typeScale';

const EMPTY_READING = '\u00a0';

export interface ParagraphProps {
  spans: readonly Span[];
  scale: TypeScale;
  /** Reserves the furigana row on every line, so that line spacing is even. */
  hasFurigana: boolean;
}

function SpanText({ span, scale }: { span: TextSpan; scale: TypeScale }) {
  const layoutClasses = {
    text: scale.base,
    sub: `${scale.script} -mb-px`,
    sup: `${scale.script} pb-3`,
    bar: scale.base,
    blank: `${scale.base} mx-1 rounded bg-accent px-2`,
  }[span.kind];
  const text = (
    <NativeText
      className={`max-w-full ${getSpanClasses(span)} ${layoutClasses}`}
      onPress={span.link?.onPress}
    >
      {span.kind === 'blank' ? getSpanText(span) : span.text}
    </NativeText>
  );
  if (span.kind !== 'bar') {
    return text;
  }
  return (
    <View>
      {text}
      <View className="absolute inset-x-px top-[18%] h-px bg-foreground" />
    </View>
  );
}

interface ClusterProps extends ParagraphProps {
  /** A fraction is exactly as wide as its parts, so Yoga's rounding could wrap one. */
  isFractionPart?: boolean;
}

function Cluster({
  spans,
  scale,
  hasFurigana,
  isFractionPart = false,
}: ClusterProps) {
  const hasFraction = spans.some(span => span.kind === 'fraction');
  const hasReading = spans.some(span => span.kind === 'text' && span.reading);
  return (
    <View
      className={`max-w-full flex-row ${
        isFractionPart ? 'flex-nowrap' : 'flex-wrap'
      } ${hasFraction ? 'items-center' : 'items-end'}`}
    >
      {spans.map((span, index) => {
        if (span.kind === 'fraction') {
          return (
            <View
              key={index}
              className={`mx-1 items-center ${hasFurigana ? 'pt-2' : 'pt-0'}`}
            >
              <Cluster
                isFractionPart
                spans={span.numerator}
                scale={scale}
                hasFurigana={hasFurigana}
              />
              <View className="h-px self-stretch bg-foreground" />
              <Cluster
                isFractionPart
                spans={span.denominator}
                scale={scale}
                hasFurigana={hasFurigana}
              />
            </View>
          );
        }
        const shouldReserveRow = hasFurigana && !hasReading && index === 0;
        if (span.reading === undefined && !shouldReserveRow) {
          return <SpanText key={index} span={span} scale={scale} />;
        }
        return (
          <View key={index} className="max-w-full items-center">
            <NativeText
              className={`-mb-1 font-regular text-muted-foreground ${scale.ruby}`}
            >
              {span.reading ?? EMPTY_READING}
            </NativeText>
            <SpanText span={span} scale={scale} />
          </View>
        );
      })}
    </View>
  );
}

function listLinkActions(spans: readonly Span[]) {
  const spansByLink = groupBy(spans, span =>
    span.kind === 'fraction' ? undefined : span.link,
  );
  return [...spansByLink].flatMap(([link, linkSpans]) =>
    link ? { name: getPlainText(linkSpans), onPress: link.onPress } : [],
  );
}

/** A paragraph as wrapping views, for what `Text` cannot draw: furigana and formulas. */
export function FlowParagraph({ spans, scale, hasFurigana }: ParagraphProps) {
  // The paragraph is read as one element, so its links are offered as actions.
  const links = listLinkActions(spans);
  return (
    <View
      accessible
      aria-label={getPlainText(spans)}
      accessibilityActions={links.map(({ name }) => ({
        name,
        label: `${name}の意味を見る`,
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        links.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
    >
      <View aria-hidden className="flex-row flex-wrap items-center">
        {splitClusters(spans).map((cluster, index) => (
          <Cluster
            key={index}
            spans={cluster}
            scale={scale}
            hasFurigana={hasFurigana}
          />
        ))}
      </View>
    </View>
  );
}
