import { useMemo, useState } from 'react';
import { useGlossary, type GlossaryTerm } from '../../glossary';
import { stripMarkup, type Question, type TextLink } from '../../question-bank';

/** Links the glossary terms in a question's explanations, and tracks the one that was tapped. */
export function useTermLinks({ explanation, choiceExplanations }: Question) {
  const glossary = useGlossary();
  const [openTerm, setOpenTerm] = useState<GlossaryTerm>();
  const [explanationLinks, ...choiceLinks] = useMemo(
    (): TextLink[][] =>
      glossary
        .findMatches([explanation, ...choiceExplanations].map(stripMarkup))
        .map(matches =>
          matches.map(({ term, start, end }) => ({
            start,
            end,
            onPress: () => setOpenTerm(term),
          })),
        ),
    [choiceExplanations, explanation, glossary],
  );
  return {
    explanationLinks,
    choiceLinks,
    openTerm,
    closeTerm: () => setOpenTerm(undefined),
  };
}
