import { act, fireEvent } from '@testing-library/react-native';
import { launchSeededPhone } from '../../../../__tests__/utils/launchSeededPhone';
import {
  addPulledRecords,
  createSession,
  launchIntoSession,
} from '../../../../__tests__/utils/sessionScenarios';
import {
  createAnswerRecord,
  getChoiceIndex,
  openStudyRecords,
} from '../../../../__tests__/utils/studyFixtures';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  findQuestionId,
  goToNext,
  pressButton,
  selectChoice,
  startPractice,
} from '../../../../__tests__/utils/userActions';

const QUESTION_IDS = ['R8-2-006', 'R8-2-007'];
const [FIRST_ID] = QUESTION_IDS;

async function listStoredAnswers({ device }: TestPhone) {
  const answers = await (await openStudyRecords(device)).listAnswers();
  return answers.filter(answer => QUESTION_IDS.includes(answer.questionId));
}

describe('the question session', () => {
  it('continues at the first unanswered question after a relaunch', async () => {
    const phone = await TestPhone.launch();
    await startPractice(phone);
    await answerQuestion(phone, true);
    await goToNext(phone);
    await answerQuestion(phone, false);

    await phone.launchApp();
    await pressButton(phone, /^続きから/);

    expect(await findQuestionId(phone)).toBe('R8-2-003');
    expect(phone.screen.getByLabelText('66問中3問目')).toBeVisible();
  });

  it('records one answer and shows the explanation after a double tap on 解答する', async () => {
    const phone = await launchIntoSession(QUESTION_IDS);
    await selectChoice(phone, getChoiceIndex(FIRST_ID, false));
    const button = phone.screen.getByRole('button', { name: '解答する' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(phone.screen.getByText('不正解')).toBeVisible();
    expect(await listStoredAnswers(phone)).toHaveLength(1);
  });

  it('shows an error and stays unconfirmed until the answer is written', async () => {
    const phone = await launchIntoSession(QUESTION_IDS);

    phone.device.keyValueStore.remainingWriteCount = 0;
    await answerQuestion(phone, false);
    expect(phone.screen.getByText(/^保存できませんでした/)).toBeVisible();
    expect(phone.screen.queryByText('不正解')).toBeNull();

    phone.device.keyValueStore.remainingWriteCount = Infinity;
    await pressButton(phone, '解答する');
    expect(phone.screen.getByText('不正解')).toBeVisible();
  });

  it('times each question without the background or the previous explanation', async () => {
    const phone = await launchIntoSession(QUESTION_IDS);
    const { clock } = phone.device;

    clock.advanceTime(10_000);
    await phone.setForeground(false);
    clock.advanceTime(3_600_000);
    await phone.setForeground(true);
    clock.advanceTime(5000);
    await answerQuestion(phone, true);
    clock.advanceTime(60_000);
    await goToNext(phone);
    clock.advanceTime(7000);
    await answerQuestion(phone, true);

    expect(await listStoredAnswers(phone)).toMatchObject([
      { durationSec: 15 },
      { durationSec: 7 },
    ]);
  });

  it('can be left, and Home then offers its next question', async () => {
    const phone = await launchIntoSession(QUESTION_IDS);
    await answerQuestion(phone, true);

    await pressButton(phone, '中断する');

    expect(
      phone.screen.getByRole('button', { name: /^続きから.*2問中 2問目から/ }),
    ).toBeVisible();
  });

  it('ends when it is opened with every question answered on other devices', async () => {
    const phone = await launchSeededPhone(studyRecords =>
      addPulledRecords(studyRecords, {
        sessions: [createSession({ questionIds: ['R8-2-001'] })],
        answerRecords: [createAnswerRecord()],
      }),
    );

    await pressButton(phone, /^続きから/);
    await pressButton(phone, '終了');

    expect(phone.screen.getByText('学習の進み具合')).toBeVisible();
    expect(phone.screen.queryByText('続きから')).toBeNull();
  });
});
