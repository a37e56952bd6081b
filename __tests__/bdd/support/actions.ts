import type { TestPhone } from '../../utils/TestPhone';
import { answerQuestion, goToNext, pressButton } from '../../utils/userActions';

export function isCorrectResult(result: string): boolean {
  if (result !== 'correct' && result !== 'wrong') {
    throw new Error(`result "${result}" is neither "correct" nor "wrong"`);
  }
  return result === 'correct';
}

/** Turns "correct, wrong" into [true, false]. */
export function parseResults(results: string): boolean[] {
  return results.split(', ').map(isCorrectResult);
}

/** Answers the first questions of the open session, then interrupts it. */
export async function answerAndInterrupt(
  device: TestPhone,
  results: string,
): Promise<void> {
  for (const isCorrect of parseResults(results)) {
    await answerQuestion(device, isCorrect);
    await goToNext(device);
  }
  await pressButton(device, '中断する');
}

/** Goes from a tab to Settings › Data management, runs `action` and goes back. */
export async function runInDataManagement(
  device: TestPhone,
  action: (device: TestPhone) => Promise<void>,
): Promise<void> {
  await pressButton(device, '設定');
  await pressButton(device, 'データ管理');
  await action(device);
  await pressButton(device, '戻る');
  await pressButton(device, '戻る');
}
