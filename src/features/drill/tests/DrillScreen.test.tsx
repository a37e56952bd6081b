import { readStoredSnapshot } from '../../../../__tests__/utils/readStoredSnapshot';
import { bank } from '../../../../__tests__/utils/studyFixtures';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  findQuestionId,
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';

jest.useFakeTimers();

async function launchWithRiversSelected(): Promise<TestPhone> {
  const phone = await TestPhone.launch({ plan: 'lifetime' });
  await pressButton(phone, '演習');
  await pressButton(phone, '分野別ドリル');
  await pressControl(phone, 'radio', /^専門土木/);
  await pressControl(phone, 'checkbox', /^河川/);
  return phone;
}

/** Returns the question ids of the session that opens. */
async function startDrill(phone: TestPhone): Promise<string[]> {
  await pressButton(phone, '開始する');
  const firstQuestionId = await findQuestionId(phone);
  const [session] = (await readStoredSnapshot(phone)).activeSessions;
  expect(session.mode).toBe('drill');
  expect(session.questionIds[0]).toBe(firstQuestionId);
  return session.questionIds;
}

describe('the drill screen', () => {
  it('offers to continue the unfinished drill', async () => {
    const phone = await launchWithRiversSelected();
    const questionIds = await startDrill(phone);
    await answerQuestion(phone, true);
    await pressButton(phone, '中断する');

    await pressButton(phone, /^続きから/);

    expect(await findQuestionId(phone)).toBe(questionIds[1]);
  });

  it('drills every question of the selected topics', async () => {
    const phone = await launchWithRiversSelected();
    await pressControl(phone, 'checkbox', /^ダム/);
    await pressControl(phone, 'radio', 'すべて');

    const questionIds = await startDrill(phone);

    const expectedIds = bank.questions
      .filter(({ topic }) => topic === 'rivers' || topic === 'dams')
      .map(question => question.id);
    expect(questionIds.sort()).toEqual(expectedIds.sort());
  });

  it("drills 20 questions of another field, without the previous field's topics", async () => {
    const phone = await launchWithRiversSelected();
    await pressControl(phone, 'radio', /^法規/);
    await pressControl(phone, 'radio', '20問');

    const questionIds = await startDrill(phone);

    expect(questionIds.map(id => bank.getSummary(id).field)).toEqual(
      Array(20).fill('regulations'),
    );
  });
});
