import { getSpanText, isSplittable, type Span } from './Span';

// A number or Latin word, a short run of one kana script, or any one character.
const TOKEN_PATTERN = /[0-9A-Za-z.,²³°′″]+|[ァ-ヶー]{1,7}|[ぁ-ゖ]{1,3}|./gu;
const NO_BREAK_BEFORE =
  /^[、。，．）)」』］〕・：；？！ー～%％℃ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;
const NO_BREAK_AFTER = /[（(「『［〔]$/;
const HIRAGANA_START = /^[ぁ-ゖ]/;

function canBreakBetween(previous: Span, next: Span): boolean {
  const nextText = getSpanText(next);
  const isWordEnding =
    previous.kind === 'text' &&
    previous.reading !== undefined &&
    HIRAGANA_START.test(nextText);
  return !(
    isWordEnding ||
    next.kind === 'sub' ||
    next.kind === 'sup' ||
    NO_BREAK_BEFORE.test(nextText) ||
    NO_BREAK_AFTER.test(getSpanText(previous))
  );
}

function splitTokens(span: Span): Span[] {
  return isSplittable(span)
    ? Array.from(span.text.matchAll(TOKEN_PATTERN), ([text]) => ({
        ...span,
        text,
      }))
    : [span];
}

/** Groups spans into clusters between which Japanese line-breaking rules allow a break. */
export function splitClusters(spans: readonly Span[]): Span[][] {
  const clusters: Span[][] = [];
  const tokens = spans.flatMap(splitTokens);
  tokens.forEach((token, index) => {
    if (index === 0 || canBreakBetween(tokens[index - 1], token)) {
      clusters.push([token]);
    } else {
      clusters[clusters.length - 1].push(token);
    }
  });
  return clusters;
}
