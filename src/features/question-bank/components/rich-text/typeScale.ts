import type { TextSize } from '../../../preferences';
import type { TextSpan } from '../../domain/markup/Span';

export interface TypeScale {
  base: string;
  script: string;
  ruby: string;
}

const SCALE_15 = {
  base: 'text-reading-15',
  script: 'text-xs',
  ruby: 'text-ruby-15',
};
const SCALE_17 = {
  base: 'text-reading-17',
  script: 'text-xs',
  ruby: 'text-ruby-17',
};
const SCALE_20 = {
  base: 'text-reading-20',
  script: 'text-sm',
  ruby: 'text-ruby-20',
};
const SCALE_23 = {
  base: 'text-reading-23',
  script: 'text-base',
  ruby: 'text-ruby-23',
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

export function getSpanClasses(span: TextSpan): string {
  if (span.kind === 'blank') {
    return 'font-bold text-accent-foreground';
  }
  const fontClass = span.isBold ? 'font-bold' : 'font-regular';
  return `${fontClass} ${
    span.link ? 'text-primary underline' : 'text-foreground'
  }`;
}
