/** A tappable range, in offsets of the text that `getPlainText` returns. */
export interface TextLink {
  start: number;
  end: number;
  onPress: () => void;
}

export interface TextSpan {
  kind: 'text' | 'sub' | 'sup' | 'bar' | 'blank';
  text: string;
  isBold: boolean;
  reading?: string;
  link?: TextLink;
}

export interface FractionSpan {
  kind: 'fraction';
  numerator: TextSpan[];
  denominator: TextSpan[];
}

export type Span = TextSpan | FractionSpan;

export function getSpanText(span: Span): string {
  switch (span.kind) {
    case 'fraction':
      return `${getPlainText(span.denominator)}分の${getPlainText(
        span.numerator,
      )}`;
    case 'bar':
      return `${span.text}バー`;
    case 'blank':
      return `（${span.text}）`;
    default:
      return span.text;
  }
}

/** The text as it is read aloud, without furigana. */
export function getPlainText(spans: readonly Span[]): string {
  return spans.map(getSpanText).join('');
}

/** True for text that may be split between any two characters. */
export function isSplittable(span: Span): span is TextSpan & { kind: 'text' } {
  return span.kind === 'text' && span.reading === undefined;
}
