import { launchSeededPhone } from '../../../../__tests__/utils/launchSeededPhone';
import {
  addPulledRecords,
  createSession,
} from '../../../../__tests__/utils/sessionScenarios';
import {
  answerQuestions,
  bank,
} from '../../../../__tests__/utils/studyFixtures';
import {
  findQuestionId,
  pressButton,
} from '../../../../__tests__/utils/userActions';
import type { Session } from '../../study-records';

describe('Home', () => {
  it('shows the answered and correct counts out of the bank total', async () => {
    const { screen } = await launchSeededPhone(studyRecords =>
      answerQuestions(studyRecords, { 'R8-2-001': true, 'R3-1-001': false }),
    );

    const total = bank.questions.length;
    expect(screen.getByLabelText(`解答した問題 2 / ${total}問`)).toBeVisible();
    expect(screen.getByLabelText(`正解した問題 1 / ${total}問`)).toBeVisible();
  });

  it("continues the latest session, but not yesterday's mission, another device's simulator or one outside the bank", async () => {
    const oldestFirst: Partial<Session>[] = [
      { questionIds: ['R8-2-002'] },
      { questionIds: ['R8-2-003'] },
      { mode: 'mission', startedAt: '2027-01-07T03:00:00.000Z' },
      { mode: 'simulator', examId: 'R8-2' },
      { examId: 'R99-1', questionIds: ['R99-1-001'] },
    ];
    const sessions = oldestFirst.map((overrides, index) =>
      createSession({
        id: `session-${index}`,
        updatedAt: `2027-01-08T03:00:0${index}.000Z`,
        ...overrides,
      }),
    );
    const phone = await launchSeededPhone(async studyRecords => {
      await answerQuestions(studyRecords, { 'R8-2-001': true });
      await addPulledRecords(studyRecords, { sessions });
    });

    await pressButton(phone, /^続きから/);

    expect(await findQuestionId(phone)).toBe('R8-2-003');
  });
});
