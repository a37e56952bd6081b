import { act, fireEvent } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/shared/domain/time';
import { bank, getChoiceIndex } from './studyFixtures';
import type { TestPhone } from './TestPhone';

type Name = string | RegExp;

/** Waits for the control, presses it, and lets the local work that it starts finish. */
export async function pressControl(
  phone: TestPhone,
  role: string,
  name: Name,
): Promise<void> {
  const control = await phone.screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(phone: TestPhone, name: Name): Promise<void> {
  return pressControl(phone, 'button', name);
}

export function selectChoice(
  phone: TestPhone,
  choiceIndex: number,
): Promise<void> {
  return pressControl(phone, 'radio', new RegExp(`^選択肢${choiceIndex + 1}`));
}

/** `examName` is as the app shows it, such as 令和8年度 後期. */
export async function openSessionSetup(
  phone: TestPhone,
  examName = '令和8年度 後期',
): Promise<void> {
  await pressButton(phone, '演習');
  await pressButton(phone, new RegExp(`^${examName}`));
}

export async function startPractice(
  phone: TestPhone,
  examName?: string,
): Promise<void> {
  await openSessionSetup(phone, examName);
  await pressButton(phone, '開始する');
}

/** The id of the bundled question on the screen. */
export async function findQuestionId(phone: TestPhone): Promise<string> {
  const heading = await phone.screen.findByRole('heading', { name: /No\.\d+/ });
  const [question] = bank.questions.filter(
    ({ id }) => bank.getQuestionName(id) === heading.props.children,
  );
  return question.id;
}

export function getQuestionRow({ screen }: TestPhone, questionId: string) {
  return screen.getByRole('button', { name: bank.getQuestionName(questionId) });
}

/** Selects and confirms, and stays on the explanation. */
export async function answerQuestion(
  phone: TestPhone,
  isCorrect: boolean,
): Promise<void> {
  await selectChoice(
    phone,
    getChoiceIndex(await findQuestionId(phone), isCorrect),
  );
  await pressButton(phone, '解答する');
}

/** Leaves an explanation for the next question or the summary. */
export async function goToNext(phone: TestPhone): Promise<void> {
  const name = /^(次へ|結果を見る)$/;
  await phone.screen.findByRole('button', { name });
  // The app's timer has the same duration and started earlier, so it fires first under any load.
  await act(() => sleep(DOUBLE_TAP_INTERVAL_MS));
  await pressButton(phone, name);
}
