import type { TextSize } from '../../../preferences';
import type { TextSpan } from '../../domain/markup/Span';

export interface TypeScale {
  base: string;
  script: string;
  ruby: string;
  /** A top margin as tall as the furigana row. */
  rubySpacer: string;
}

const SCALE_15 = {
  base: 'text-reading-15',
  script: 'text-xs',
  ruby: 'text-ruby-15',
  rubySpacer: 'mt-1.5',
};
const SCALE_17 = {
  base: 'text-reading-17',
  script: 'text-xs',
  ruby: 'text-ruby-17',
  rubySpacer: 'mt-[7px]',
};
const SCALE_20 = {
  base: 'text-reading-20',
  script: 'text-sm',
  ruby: 'text-ruby-20',
  rubySpacer: 'mt-2',
};
const SCALE_23 = {
  base: 'text-reading-23',
  script: 'text-base',
  ruby: 'text-ruby-23',
  rubySpacer: 'mt-2.5',
};

export type RichTextVariant = 'body' | 'detail';

export const TYPE_SCALES: Record<
  TextSize,
  Record<RichTextVariant, TypeScale>
> = {
  standard: { body: SCALE_17, detail: SCALE_15 },
  large: { body: SCALE_20, detail: SCALE_17 },
  extraLarge: { body: SCALE_23, detail: SCALE_20 },
};

export const LINK_CLASSES = 'text-primary underline';

export function getSpanClasses(span: TextSpan): string {
  if (span.kind === 'blank') {
    return 'font-bold text-accent-foreground';
  }
  const fontClass = span.isBold ? 'font-bold' : 'font-regular';
  return `${fontClass} ${span.link ? LINK_CLASSES : 'text-foreground'}`;
}
