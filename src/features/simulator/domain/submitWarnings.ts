import { sumBy } from '../../../shared/domain/collections';
import { SECTION_LABELS } from '../../question-bank';
import type { SectionResult } from './scoreExam';

function getShortfall(section: SectionResult): number {
  return section.requiredAnswerCount - section.answeredCount;
}

function listOptionalSectionWarnings(section: SectionResult): string[] {
  const label = SECTION_LABELS[section.id];
  const shortfall = getShortfall(section);
  if (shortfall < 0) {
    return [
      `${label}の解答が${-shortfall}問多すぎます。先に解答した${
        section.requiredAnswerCount
      }問だけを採点します。本番では、指定より多く解答すると減点されます。`,
    ];
  }
  return shortfall > 0 ? [`${label}の解答が${shortfall}問足りません。`] : [];
}

export function listSubmitWarnings(
  sections: readonly SectionResult[],
  flagCount: number,
): string[] {
  const blankCount = sumBy(
    sections.filter(section => !section.isOptional),
    getShortfall,
  );
  return [
    ...sections
      .filter(section => section.isOptional)
      .flatMap(listOptionalSectionWarnings),
    ...(blankCount > 0 ? [`必須問題に未解答が${blankCount}問あります。`] : []),
    ...(flagCount > 0
      ? [`「見直す」をつけた問題が${flagCount}問あります。`]
      : []),
  ];
}
