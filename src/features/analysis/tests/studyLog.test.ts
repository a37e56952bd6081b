import { createAnswerRecord } from '../../../../__tests__/utils/studyFixtures';
import type { AnswerRecord } from '../../study-records';
import {
  countStreakDays,
  createStudyLog,
  listTrendPoints,
} from '../domain/studyLog';

const TODAY = '2027-01-08';

function createLog(answers: Partial<AnswerRecord>[], timeZone = 'Asia/Tokyo') {
  return createStudyLog(
    answers.map(createAnswerRecord),
    timeZone,
    Date.parse(TODAY),
  );
}

function createNoonAnswer(date: string, correct = true) {
  return { answeredAt: `${date}T03:00:00.000Z`, correct };
}

describe('createStudyLog', () => {
  it.each([
    ['Asia/Tokyo', '2027-01-07T14:59:59.999Z', '2027-01-07'],
    ['Asia/Tokyo', '2027-01-07T15:00:00.000Z', '2027-01-08'],
    ['America/Los_Angeles', '2027-01-08T07:59:59.999Z', '2027-01-07'],
  ])('in %s, dates an answer at %s as %s', (timeZone, answeredAt, date) => {
    expect([...createLog([{ answeredAt }], timeZone).keys()]).toEqual([date]);
  });

  it('totals every answer of a day, repeats included', () => {
    const log = createLog(
      [true, false, true].map(isCorrect => createNoonAnswer(TODAY, isCorrect)),
    );

    expect(log.get(TODAY)).toEqual({ answerCount: 3, correctCount: 2 });
  });

  it('leaves out the blanks of a simulator session', () => {
    expect(createLog([{ chosenIndex: null, correct: false }]).size).toBe(0);
  });
});

describe('listTrendPoints', () => {
  it('covers the 30 days that end today', () => {
    const points = listTrendPoints(createLog([]), TODAY);

    expect(points).toHaveLength(30);
    expect([points[0].date, points[29].date]).toEqual(['2026-12-10', TODAY]);
  });

  it('gives a day without answers no value, and a day of wrong answers 0%', () => {
    const log = createLog([
      createNoonAnswer('2027-01-06', false),
      createNoonAnswer(TODAY, true),
      createNoonAnswer(TODAY, false),
    ]);

    expect(listTrendPoints(log, TODAY).slice(-3)).toEqual([
      { date: '2027-01-06', percent: 0 },
      { date: '2027-01-07', percent: undefined },
      { date: TODAY, percent: 50 },
    ]);
  });
});

describe('countStreakDays', () => {
  it.each([
    ['includes today', ['2027-01-07', '2027-01-08'], 2],
    ['continues until today ends', ['2027-01-06', '2027-01-07'], 2],
    ['stops at a day without answers', ['2027-01-06', '2027-01-08'], 1],
    ['is 0 after a whole day without answers', ['2027-01-06'], 0],
  ])('%s', (_, dates, expected) => {
    const log = createLog(dates.map(date => createNoonAnswer(date)));

    expect(countStreakDays(log, TODAY)).toBe(expected);
  });
});
