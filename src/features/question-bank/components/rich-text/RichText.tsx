import { memo } from 'react';
import { Text as NativeText, View } from 'react-native';
import { usePreferences } from '../../../preferences';
import { applyLinks } from '../../domain/markup/applyLinks';
import { parseMarkup } from '../../domain/markup/parseMarkup';
import {
  getSpanText,
  type Span,
  type TextLink,
  type TextSpan,
} from '../../domain/markup/Span';
import { splitParagraphs } from '../../domain/markup/splitParagraphs';
import { FlowParagraph, type ParagraphProps } from './FlowParagraph';
import { getSpanClasses, TYPE_SCALES, type RichTextVariant } from './typeScale';

const NO_BREAK_SPACE = '\u00a0';

function isInlineText(span: Span): span is TextSpan {
  return span.kind === 'text' || span.kind === 'blank';
}

function InlineSpan({ span }: { span: TextSpan }) {
  if (span.kind === 'blank') {
    return (
      <NativeText className={`bg-accent ${getSpanClasses(span)}`}>
        {NO_BREAK_SPACE + getSpanText(span) + NO_BREAK_SPACE}
      </NativeText>
    );
  }
  return (
    <NativeText
      className={getSpanClasses(span)}
      role={span.link && 'link'}
      onPress={span.link?.onPress}
    >
      {span.text}
    </NativeText>
  );
}

function Paragraph({ spans, scale, hasFurigana }: ParagraphProps) {
  if (hasFurigana || !spans.every(isInlineText)) {
    return (
      <FlowParagraph spans={spans} scale={scale} hasFurigana={hasFurigana} />
    );
  }
  return (
    <NativeText className={`font-regular text-foreground ${scale.base}`}>
      {spans.map((span, index) => (
        <InlineSpan key={index} span={span} />
      ))}
    </NativeText>
  );
}

interface RichTextProps {
  markup: string;
  variant?: RichTextVariant;
  links?: readonly TextLink[];
}

/** Bank text at the user's text size. List items get a hanging indent. */
export const RichText = memo(
  ({ markup, variant = 'body', links }: RichTextProps) => {
    const scale = TYPE_SCALES[usePreferences().textSize][variant];
    const hasFurigana = markup.includes('<ruby>');
    const spans = parseMarkup(markup);
    const paragraphs = splitParagraphs(
      links ? applyLinks(spans, links) : spans,
    );
    return (
      <View className="gap-2">
        {paragraphs.map(({ marker, spans: paragraphSpans }, index) => {
          const body = (
            <Paragraph
              key={index}
              spans={paragraphSpans}
              scale={scale}
              hasFurigana={hasFurigana}
            />
          );
          return marker ? (
            <View key={index} className="flex-row gap-1.5">
              <Paragraph
                spans={[marker]}
                scale={scale}
                hasFurigana={hasFurigana}
              />
              <View className="flex-1">{body}</View>
            </View>
          ) : (
            body
          );
        })}
      </View>
    );
  },
);
