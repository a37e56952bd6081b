import { sumBy } from '../../src/shared/domain/collections';
import { runCommand } from './runCommand';
import { checkBank } from './validation/checkBank';

void runCommand({ scriptName: 'bank:check' }, async ({ contentDirectory }) => {
  const { exams, figures, glossary } = await checkBank(contentDirectory);
  const questionCount = sumBy(exams, exam => exam.questionCount);
  const figureCount = Object.keys(figures).length;
  return [
    `Valid: ${exams.length} sittings, ${questionCount} questions, ${figureCount} figures, ${glossary.length} glossary terms.`,
  ];
});
