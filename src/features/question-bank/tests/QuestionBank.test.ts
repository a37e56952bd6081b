import { bundledBankSource } from '../../../../content/generated';
import { createExam } from '../../../../scripts/bank/tests/utils/fixtures';
import { QuestionBank } from '../application/QuestionBank';

const bank = new QuestionBank({
  ...bundledBankSource,
  catalog: [
    createExam({ eraYear: 9, sitting: 'first' }),
    createExam({ eraYear: 10, sitting: 'first', contentSource: 'official' }),
    createExam({ eraYear: 9, sitting: 'second' }),
  ],
});

describe('QuestionBank', () => {
  it('lists the newest sitting first, and compares years as numbers', () => {
    expect(bank.exams.map(exam => exam.id)).toEqual(['R10-1', 'R9-2', 'R9-1']);
  });

  it('lists the sittings of a year in calendar order', () => {
    expect(bank.years.map(year => year.exams.map(exam => exam.id))).toEqual([
      ['R10-1'],
      ['R9-1', 'R9-2'],
    ]);
  });

  it('labels only an original question as 類題', () => {
    expect(bank.getQuestionName('R9-2-003')).toBe('令和9年度 後期 No.3 類題');
    expect(bank.getQuestionName('R10-1-003')).toBe('令和10年度 前期 No.3');
  });

  it('names an id that it does not hold', () => {
    expect(() => bank.getQuestion('R9-1-004')).toThrow('questionId "R9-1-004"');
    expect(() => bank.getExam('R11-1')).toThrow('examId "R11-1"');
  });
});
