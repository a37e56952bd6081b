import type { Content } from '../content/Content';
import {
  assertNoProblems,
  type ContentProblem,
} from '../content/ContentProblem';
import { loadContent } from '../content/loadContent';
import {
  checkGeneratedFiles,
  renderGeneratedFiles,
  type GeneratedFiles,
} from '../generation/generatedFiles';
import { generateReadings } from '../readings/generateReadings';
import { checkAnswerLengths } from './checkAnswerLengths';
import { checkDuplicates } from './checkDuplicates';
import { checkExam } from './checkExam';
import { checkFigures } from './checkFigures';
import { checkGlossary } from './checkGlossary';
import { checkQuestion } from './checkQuestion';

/** Applies every content rule. `content` must already match its schemas. */
export async function validateContent(
  content: Content,
): Promise<{ problems: ContentProblem[]; generatedFiles: GeneratedFiles }> {
  const { exams, figures, glossary } = content;
  const questions = exams.flatMap(exam => exam.questions);
  const { readings, problems } = await generateReadings(content);
  return {
    problems: [
      ...exams.flatMap(checkExam),
      ...questions.flatMap(checkQuestion),
      ...checkDuplicates(exams),
      ...exams.flatMap(checkAnswerLengths),
      ...checkFigures(figures, questions),
      ...checkGlossary(glossary, questions),
      ...problems,
    ],
    generatedFiles: renderGeneratedFiles(content, readings),
  };
}

/** Throws `InputError` if the content is invalid or its generated files are stale. */
export async function checkBank(contentDirectory: string): Promise<Content> {
  const content = loadContent(contentDirectory);
  const { problems, generatedFiles } = await validateContent(content);
  assertNoProblems([
    ...problems,
    ...checkGeneratedFiles(contentDirectory, generatedFiles),
  ]);
  return content;
}
