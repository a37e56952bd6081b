import { formatProblem } from '../content/ContentProblem';
import { checkExam } from '../validation/checkExam';
import { createExam } from './utils/fixtures';

function listMessages(...overrides: Parameters<typeof createExam>): string[] {
  return checkExam(createExam(...overrides)).map(formatProblem);
}

describe('checkExam', () => {
  it('accepts a consistent sitting', () => {
    expect(listMessages()).toEqual([]);
  });

  it('rejects a gap in the numbering', () => {
    expect(listMessages({}, [{}, { number: 3 }, { number: 4 }])).toEqual([
      'exams/R8-1.json R8-1-003 number: is 3, expected 2; numbers must be consecutive from 1',
    ]);
  });

  it('rejects a wrong questionCount', () => {
    expect(listMessages({ questionCount: 4 })).toEqual([
      'exams/R8-1.json questionCount: is 4, but the sitting has 3 questions',
    ]);
  });

  it('rejects section limits that do not sum to requiredAnswerCount', () => {
    expect(listMessages({ requiredAnswerCount: 2 })).toEqual([
      'exams/R8-1.json requiredAnswerCount: is 2, but the section limits sum to 3',
    ]);
  });

  it('rejects a section limit above its question count', () => {
    expect(
      listMessages({
        requiredAnswerCount: 4,
        sections: [{ id: 'generalCivil', requiredAnswerCount: 4 }],
      }),
    ).toEqual([expect.stringContaining('"generalCivil" has 3 questions')]);
  });

  it('rejects a repeated section', () => {
    const { sections } = createExam();
    expect(
      listMessages({
        requiredAnswerCount: 6,
        sections: [...sections, ...sections],
      }),
    ).toEqual([expect.stringContaining('is listed twice')]);
  });

  it('rejects a question outside the sections', () => {
    expect(listMessages({}, [{ sectionGroup: 'regulations' }])).toContain(
      'exams/R8-1.json R8-1-001 sectionGroup: "regulations" is not a section of the sitting',
    );
  });

  it('rejects interleaved sections', () => {
    expect(
      listMessages(
        {
          sections: [
            { id: 'generalCivil', requiredAnswerCount: 2 },
            { id: 'regulations', requiredAnswerCount: 1 },
          ],
        },
        [{}, { sectionGroup: 'regulations' }],
      ),
    ).toEqual([expect.stringMatching(/R8-1-003 .* against the section order/)]);
  });

  it('rejects an optional question in a mandatory section', () => {
    expect(listMessages({}, [{ isOptional: true }])).toEqual([
      expect.stringContaining('R8-1-001 isOptional: is true'),
    ]);
  });

  it('rejects an id that differs from the year and sitting', () => {
    expect(listMessages({ id: 'R8-2' })).toContain(
      'exams/R8-2.json id: is "R8-2", but eraYear and sitting give "R8-1"',
    );
  });

  it('rejects the ids of a question copied from another sitting', () => {
    expect(listMessages({}, [{ examId: 'R7-1' }])).toEqual([
      'exams/R8-1.json R7-1-001 id: is "R7-1-001", expected "R8-1-001"',
      'exams/R8-1.json R7-1-001 examId: is "R7-1", expected "R8-1"',
    ]);
  });

  it('allows a second answer only in an official sitting', () => {
    const overrides = [{ alternateCorrectIndex: 1 }];
    expect(listMessages({ contentSource: 'official' }, overrides)).toEqual([]);
    expect(listMessages({}, overrides)).toEqual([
      expect.stringContaining('only an official question'),
    ]);
  });
});
