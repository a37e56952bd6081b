import { getSpanText, isSplittable, type Span, type TextLink } from './Span';

/** Splits text at the boundaries of `links`, which are ordered and disjoint, and marks the linked parts. */
export function applyLinks(
  spans: readonly Span[],
  links: readonly TextLink[],
): Span[] {
  const boundaries = [
    ...new Set(links.flatMap(link => [link.start, link.end])),
  ];
  const findOverlappingLink = (start: number, end: number) =>
    links.find(link => link.start < end && start < link.end);

  let spanEnd = 0;
  return spans.flatMap((span): Span[] => {
    const spanStart = spanEnd;
    spanEnd += getSpanText(span).length;
    if (span.kind === 'fraction') {
      return [span];
    }
    if (!isSplittable(span)) {
      return [{ ...span, link: findOverlappingLink(spanStart, spanEnd) }];
    }
    const starts = [
      spanStart,
      ...boundaries.filter(offset => offset > spanStart && offset < spanEnd),
    ];
    return starts.map((start, index) => ({
      ...span,
      text: span.text.slice(
        start - spanStart,
        (starts[index + 1] ?? spanEnd) - spanStart,
      ),
      link: findOverlappingLink(start, start + 1),
    }));
  });
}
