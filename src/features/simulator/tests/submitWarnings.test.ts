import { scoreExam } from '../domain/scoreExam';
import { listSubmitWarnings } from '../domain/submitWarnings';
import {
  createResponses,
  exam,
  listRequiredIds,
  listSectionIds,
} from './examFixtures';

const requiredIds = listRequiredIds();

function listWarnings(answeredIds: string[], flagCount = 0): string[] {
  const { sections } = scoreExam(exam, createResponses(answeredIds));
  return listSubmitWarnings(sections, flagCount);
}

function omitRequiredIds(blankIds: string[]): string[] {
  return requiredIds.filter(id => !blankIds.includes(id));
}

describe('listSubmitWarnings', () => {
  it('has no warning for exactly the required answers', () => {
    expect(listWarnings(requiredIds)).toEqual([]);
  });

  it('names a section with excess answers, and the deduction in the real exam', () => {
    const excessIds = listSectionIds('specialisedCivil').slice(-2);

    expect(listWarnings([...requiredIds, ...excessIds])).toEqual([
      expect.stringMatching(/^専門土木の解答が2問多すぎます.*本番では.*減点/),
    ]);
  });

  it('names an optional section with a shortfall', () => {
    const blankIds = listSectionIds('regulations').slice(0, 2);

    expect(listWarnings(omitRequiredIds(blankIds))).toEqual([
      '法規の解答が2問足りません。',
    ]);
  });

  it('totals the blanks of all mandatory sections', () => {
    expect(listWarnings(omitRequiredIds(['R8-2-001', 'R8-2-066']))).toEqual([
      '必須問題に未解答が2問あります。',
    ]);
  });

  it('counts the flags', () => {
    expect(listWarnings(requiredIds, 3)).toEqual([
      '「見直す」をつけた問題が3問あります。',
    ]);
  });
});
