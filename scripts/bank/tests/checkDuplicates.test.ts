import type { ExamFile } from '../../../src/features/question-bank/domain/Exam';
import type { Question } from '../../../src/features/question-bank/domain/Question';
import { formatProblem } from '../content/ContentProblem';
import { checkDuplicates } from '../validation/checkDuplicates';
import { createExam, createQuestion } from './utils/fixtures';

/** Checks R8-1 against an R7-1 that holds a variant of R8-1-001. */
function listMessages(
  contentSource: ExamFile['contentSource'],
  overrides: Partial<Question> = {},
): string[] {
  const questions = [createQuestion({ examId: 'R7-1', ...overrides })];
  return checkDuplicates([
    createExam({ eraYear: 7, contentSource, questions }),
    createExam({ contentSource }),
  ]).map(formatProblem);
}

describe('checkDuplicates', () => {
  it('accepts distinct questions', () => {
    expect(checkDuplicates([createExam()])).toEqual([]);
  });

  it('reports both questions of a copy with reordered choices', () => {
    const choices = [...createQuestion().choices].reverse();
    expect(listMessages('original', { choices })).toEqual([
      'exams/R7-1.json R7-1-001 stem: duplicates R8-1-001',
      'exams/R8-1.json R8-1-001 stem: duplicates R7-1-001',
    ]);
  });

  it('rejects a slightly reworded question', () => {
    expect(
      listMessages('original', { stem: '土を締め固める建設機械はどれか。' }),
    ).toContainEqual(expect.stringContaining('nearly duplicates R8-1-001'));
  });

  it('accepts a question that recurs in official sittings', () => {
    expect(listMessages('official')).toEqual([]);
  });

  it('rejects a question repeated within an official sitting', () => {
    const { stem, choices } = createQuestion();
    const exam = createExam({ contentSource: 'official' }, [
      {},
      { stem, choices },
    ]);
    expect(checkDuplicates([exam]).map(formatProblem)).toContain(
      'exams/R8-1.json R8-1-002 stem: duplicates R8-1-001',
    );
  });
});
