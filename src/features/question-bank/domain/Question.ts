import type { Field, SectionId, Topic } from './taxonomy';

export const CELL_SEPARATOR = '|';

/** What the app knows of a question without loading its text. */
export interface QuestionSummary {
  id: string;
  examId: string;
  number: number;
  field: Field;
  topic: Topic;
  sectionGroup: SectionId;
  isOptional: boolean;
  correctIndex: number;
  alternateCorrectIndex?: number;
}

export interface StemTable {
  headers: string[];
  rows: string[][];
}

export interface Question extends QuestionSummary {
  stem: string;
  stemTable?: StemTable;
  imagePath?: string;
  imageAlt?: string;
  choiceHeaders?: string[];
  choices: string[];
  explanation: string;
  choiceExplanations: string[];
  citation?: string;
  lawChangeNote?: string;
}

export function isCorrectChoice(
  question: QuestionSummary,
  choiceIndex: number | null,
): boolean {
  return (
    choiceIndex !== null && listCorrectIndexes(question).includes(choiceIndex)
  );
}

export function listCorrectIndexes({
  correctIndex,
  alternateCorrectIndex,
}: QuestionSummary): number[] {
  return alternateCorrectIndex === undefined
    ? [correctIndex]
    : [correctIndex, alternateCorrectIndex];
}

/** Applies `mapText` to every markup field. Generated readings rely on this call order. */
export function mapQuestionTexts(
  question: Question,
  mapText: (markup: string) => string,
): Question {
  const mapTexts = (texts: string[]) => texts.map(text => mapText(text));
  const { stemTable, choiceHeaders, citation, lawChangeNote } = question;
  return {
    ...question,
    stem: mapText(question.stem),
    stemTable: stemTable && {
      headers: mapTexts(stemTable.headers),
      rows: stemTable.rows.map(mapTexts),
    },
    choiceHeaders: choiceHeaders && mapTexts(choiceHeaders),
    choices: mapTexts(question.choices),
    explanation: mapText(question.explanation),
    choiceExplanations: mapTexts(question.choiceExplanations),
    citation: citation && mapText(citation),
    lawChangeNote: lawChangeNote && mapText(lawChangeNote),
  };
}
