import {
  CELL_SEPARATOR,
  type Question,
} from '../../../src/features/question-bank/domain/Question';
import { createQuestionProblems, splitCells } from '../content/Content';
import type { ContentProblem, Violation } from '../content/ContentProblem';
import { listQuestionTexts } from '../content/listQuestionTexts';
import { checkGlyphs } from './checkGlyphs';
import { convertToPlainText, findMarkupError } from './markup';

// Matches 下図, 次の図, 図中 and 図に示す, but not compounds such as 管理図, 図心 or 表面.
const FIGURE_REFERENCE_PATTERN =
  /(?:[下上左右]|次の|下の)図(?!\p{sc=Han})|(?<!\p{sc=Han})[下上左右]?図(?:中|に示す|のよう)/u;
const TABLE_REFERENCE_PATTERN =
  /(?:[下上左右]|次の|下の)表(?![\p{sc=Han}さしすせ])|(?<!\p{sc=Han})[下上左右]?表(?:中|に示す|のとおり)/u;

function* checkTexts(question: Question): Iterable<Violation> {
  for (const { propertyPath, markup } of listQuestionTexts(question)) {
    // The app parses each cell of a table choice separately.
    const fragments = propertyPath.startsWith('choices[')
      ? splitCells(markup)
      : [markup];
    const markupError = fragments.map(findMarkupError).find(Boolean);
    if (markupError) {
      yield [propertyPath, `invalid markup: ${markupError}`];
    }
    yield* checkGlyphs(propertyPath, markup);
  }
}

function* checkChoices(question: Question): Iterable<Violation> {
  const { choices, choiceHeaders } = question;
  const expectedCount = choiceHeaders?.length ?? 1;
  for (const [index, choice] of choices.entries()) {
    const cellCount = splitCells(choice).length;
    if (cellCount !== expectedCount) {
      yield [
        `choices[${index}]`,
        `cell count is ${cellCount}, expected ${expectedCount}; use one cell per choice header, separated by "${CELL_SEPARATOR}"`,
      ];
    }
    const firstIndex = choices.indexOf(choice);
    if (firstIndex !== index) {
      yield [`choices[${index}]`, `duplicates choice ${firstIndex + 1}`];
    }
  }
  if (question.alternateCorrectIndex === question.correctIndex) {
    yield ['alternateCorrectIndex', 'equals the first answer'];
  }
}

function* checkStemTable({ stemTable }: Question): Iterable<Violation> {
  const { headers = [], rows = [] } = stemTable ?? {};
  for (const [index, row] of rows.entries()) {
    if (row.length !== headers.length) {
      yield [
        `stemTable.rows[${index}]`,
        `cell count of row "${row[0]}" is ${row.length}, expected ${headers.length}`,
      ];
    }
  }
}

function* checkReferences(question: Question): Iterable<Violation> {
  const { imagePath, imageAlt, stemTable } = question;
  const stem = convertToPlainText(question.stem);

  const figureReference = FIGURE_REFERENCE_PATTERN.exec(stem);
  if (figureReference && !imagePath) {
    yield ['stem', `refers to "${figureReference[0]}", but there is no figure`];
  }
  const tableReference = TABLE_REFERENCE_PATTERN.exec(stem);
  if (tableReference && !stemTable) {
    yield ['stem', `refers to "${tableReference[0]}", but there is no table`];
  }
  if (imagePath && !imageAlt) {
    yield ['imageAlt', 'is required with a figure'];
  }
  if (imageAlt && !imagePath) {
    yield ['imageAlt', 'is set, but there is no figure'];
  }
}

export function checkQuestion(question: Question): ContentProblem[] {
  return createQuestionProblems(question, [
    ...checkTexts(question),
    ...checkChoices(question),
    ...checkStemTable(question),
    ...checkReferences(question),
  ]);
}
