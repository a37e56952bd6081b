import {
  getPlainText,
  type FractionSpan,
  type Span,
  type TextSpan,
} from './Span';

export class MarkupError extends Error {}

// In order: an element that holds only text, a ruby element, any other tag, and text.
const TOKEN_PATTERN =
  /<(sub|sup|bar|blank)>([^<\n]+)<\/\1>|<ruby>([^<]+)<rt>([^<]+)<\/ruby>|(<[^<>]{0,12}>?)|([^<]+)/g;

// The font has these glyphs, so units such as m³ need no special layout.
const SUPERSCRIPT_GLYPHS = new Map([
  ['2', '²'],
  ['3', '³'],
]);

class SpanBuilder {
  private readonly spans: Span[] = [];
  private target: Span[] = this.spans;
  private fraction: FractionSpan | undefined;
  private isBold = false;

  addText(kind: TextSpan['kind'], text: string, reading?: string): void {
    const glyph = kind === 'sup' ? SUPERSCRIPT_GLYPHS.get(text) : undefined;
    this.target.push({
      kind: glyph ? 'text' : kind,
      text: glyph ?? text,
      isBold: this.isBold,
      reading,
    });
  }

  addTag(tag: string): void {
    if (tag === (this.isBold ? '</b>' : '<b>')) {
      this.isBold = !this.isBold;
    } else if (tag === '<frac>' && !this.fraction) {
      this.fraction = { kind: 'fraction', numerator: [], denominator: [] };
      this.spans.push(this.fraction);
      this.target = this.fraction.numerator;
    } else if (
      tag === '<over>' &&
      this.target === this.fraction?.numerator &&
      this.target.length > 0
    ) {
      this.target = this.fraction.denominator;
    } else if (tag === '</frac>' && this.fraction?.denominator.length) {
      this.fraction = undefined;
      this.target = this.spans;
    } else {
      throw new MarkupError(
        `"${tag}" is unknown, misplaced, empty or not closed`,
      );
    }
  }

  getSpans(): Span[] {
    if (this.isBold || this.fraction) {
      throw new MarkupError(
        `"${this.isBold ? '<b>' : '<frac>'}" is not closed`,
      );
    }
    return this.spans;
  }
}

/** Parses the bank's inline markup into a flat list. Throws `MarkupError` if it is invalid. */
export function parseMarkup(markup: string): Span[] {
  const builder = new SpanBuilder();
  for (const [
    ,
    elementName,
    elementText,
    word,
    reading,
    tag,
    text,
  ] of markup.matchAll(TOKEN_PATTERN)) {
    if (tag) {
      builder.addTag(tag);
    } else if (elementName) {
      builder.addText(elementName as TextSpan['kind'], elementText);
    } else {
      builder.addText('text', word ?? text, reading);
    }
  }
  return builder.getSpans();
}

export function stripMarkup(markup: string): string {
  return getPlainText(parseMarkup(markup));
}
