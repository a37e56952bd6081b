import { isSplittable, type Span } from './Span';

interface Paragraph {
  /** The bullet or circled number that opens a list item. */
  marker?: Span;
  spans: Span[];
}

// ①② (a combination) and ①→② (a path) are content, not list markers.
const MARKER_PATTERN = /^(?:・|[①-⑳](?![①-⑳→、～]))/;

/** Splits at line breaks. Only a line after the first can be a list item. */
export function splitParagraphs(spans: readonly Span[]): Paragraph[] {
  const paragraphs: Paragraph[] = [{ spans: [] }];
  const appendSpan = (span: Span) =>
    paragraphs[paragraphs.length - 1].spans.push(span);

  for (const span of spans) {
    if (!isSplittable(span)) {
      appendSpan(span);
      continue;
    }
    span.text.split('\n').forEach((line, lineIndex) => {
      const hasMarker = lineIndex > 0 && MARKER_PATTERN.test(line);
      const text = hasMarker ? line.slice(1).trimStart() : line;
      if (lineIndex > 0) {
        paragraphs.push({
          marker: hasMarker ? { ...span, text: line[0] } : undefined,
          spans: [],
        });
      }
      if (text !== '') {
        appendSpan({ ...span, text });
      }
    });
  }
  return paragraphs;
}
