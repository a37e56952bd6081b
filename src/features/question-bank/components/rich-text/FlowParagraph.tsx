import { View } from 'react-native';
import { groupBy } from '../../../../shared/domain/collections';
import { getPlainText, type Span } from '../../domain/markup/Span';
import { ClusterRow } from './ClusterRow';
import { LINK_CLASSES, type TypeScale } from './typeScale';

export interface ParagraphProps {
  spans: readonly Span[];
  scale: TypeScale;
  /** Reserves the furigana row on every line, so that line spacing is even. */
  hasFurigana: boolean;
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
      <ClusterRow
        spans={spans}
        scale={scale}
        textClassName={`font-regular text-foreground ${scale.base}`}
        boldClassName={`font-bold text-foreground ${scale.base}`}
        linkClassName={`font-regular ${LINK_CLASSES} ${scale.base}`}
        readingClassName={`-mb-1 font-regular text-muted-foreground ${scale.ruby}`}
        spacerClassName={hasFurigana ? scale.rubySpacer : 'mt-0'}
      />
    </View>
  );
}
