import type { BankSource } from '../../../src/features/question-bank/application/QuestionBank';
import { assertNoProblems } from '../content/ContentProblem';
import { loadContent } from '../content/loadContent';
import { generateReadings } from '../readings/generateReadings';
import { createCatalog } from './createCatalog';
import { renderGeneratedFiles, writeGeneratedFiles } from './generatedFiles';

async function compileContent(contentDirectory: string) {
  const content = loadContent(contentDirectory);
  const { readings, problems } = await generateReadings(content);
  assertNoProblems(problems);
  return { content, readings };
}

/** Updates the generated directory and returns the paths that changed. */
export async function buildBank(contentDirectory: string): Promise<string[]> {
  const { content, readings } = await compileContent(contentDirectory);
  return writeGeneratedFiles(
    contentDirectory,
    renderGeneratedFiles(content, readings),
  );
}

/** Builds in memory what `generated/index.ts` exports. Writes no file. */
export async function buildBankSource(
  contentDirectory: string,
): Promise<BankSource> {
  const { content, readings } = await compileContent(contentDirectory);
  const examsById = Object.fromEntries(
    content.exams.map(exam => [exam.id, exam]),
  );
  return {
    catalog: createCatalog(content.exams),
    loadExam: examId => examsById[examId],
    loadFigures: () => content.figures,
    loadReadings: examId => readings[examId],
  };
}
