import { act } from '@testing-library/react-native';
import { advanceTime } from '../../../../__tests__/utils/advanceTime';
import { getChoiceIndex } from '../../../../__tests__/utils/studyFixtures';
import type { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  findQuestionId,
  pressButton,
  pressControl,
  selectChoice,
} from '../../../../__tests__/utils/userActions';
import { BILLING_PERIOD_MS } from '../../../../dev/FakeBilling';
import {
  launchOnExam,
  launchOnInstructions,
  requestSubmit,
} from './examActions';
import { TIME_LIMIT_MS } from './examFixtures';

jest.useFakeTimers();

const FIRST_CORRECT_INDEX = getChoiceIndex('R8-2-001', true);

function querySelectedChoice({ screen }: TestPhone) {
  return screen.queryByRole('radio', { checked: true });
}

describe('the instructions', () => {
  it("show the sitting's time limit, pass mark and section rules", async () => {
    const { screen } = await launchOnInstructions();

    expect(screen.getByLabelText('制限時間 130分')).toBeVisible();
    expect(screen.getByLabelText('合格ライン 27点')).toBeVisible();
    expect(
      screen.getAllByText(/問を選択$|必須$/).map(tag => tag.props.children),
    ).toEqual([
      '5問すべて必須',
      '11問から9問を選択',
      '20問から6問を選択',
      '11問から6問を選択',
      '4問すべて必須',
      '7問すべて必須',
      '8問すべて必須',
    ]);
  });
});

describe('a running exam', () => {
  it('changes and clears a selection without showing a verdict, explanation or rate', async () => {
    const phone = await launchOnExam();

    await selectChoice(phone, 0);
    await selectChoice(phone, 2);
    expect(querySelectedChoice(phone)).toHaveAccessibleName(/^選択肢3/);
    expect(phone.screen.queryByText(/正解|解説|正答率/)).toBeNull();

    await pressButton(phone, '解答を取り消す');
    expect(querySelectedChoice(phone)).toBeNull();
  });

  it('shows answered, flagged and blank questions and section counters in the grid', async () => {
    const phone = await launchOnExam();
    await pressControl(phone, 'switch', '見直す');
    await pressButton(phone, '問題一覧と提出');
    await pressButton(phone, 'No.17、未解答');
    await selectChoice(phone, 0);
    await pressButton(phone, '前へ');

    await pressButton(phone, '問題一覧と提出');

    expect(phone.screen.getByLabelText('No.1、未解答、見直す')).toBeVisible();
    expect(phone.screen.getByLabelText('No.17、解答済み')).toBeVisible();
    expect(phone.screen.getByText('専門土木 1/6')).toBeVisible();
  });

  it('ticks the countdown without re-rendering the question', async () => {
    const phone = await launchOnExam();
    // React gives an element a new props object each time its parent renders.
    const getChoiceProps = () => phone.screen.getByLabelText(/^選択肢1/).props;
    const initialProps = getChoiceProps();

    await advanceTime(phone, 1000);
    expect(phone.screen.getByRole('timer')).toHaveTextContent('129:59');
    expect(getChoiceProps() === initialProps).toBe(true);

    await selectChoice(phone, 0);
    expect(getChoiceProps() === initialProps).toBe(false);
  });

  it('resumes after process death with its position, selection, flag and deadline', async () => {
    const phone = await launchOnExam();
    await pressButton(phone, '次へ');
    await selectChoice(phone, 3);
    await pressControl(phone, 'switch', '見直す');

    const { keyValueStore, clock } = phone.device;
    // A killed process writes nothing while it unmounts.
    keyValueStore.remainingWriteCount = 0;
    await act(async () => phone.quitApp());
    keyValueStore.remainingWriteCount = Infinity;
    clock.advanceTime(30 * 60_000);
    await phone.launchApp();
    await pressButton(phone, /^続きから/);

    expect(await findQuestionId(phone)).toBe('R8-2-002');
    expect(querySelectedChoice(phone)).toHaveAccessibleName(/^選択肢4/);
    expect(phone.screen.getByRole('switch', { name: '見直す' })).toBeChecked();
    expect(phone.screen.getByRole('timer')).toHaveTextContent('100:00');
  });

  it('is locked by a lapse, but is still scored and shown after renewal', async () => {
    const phone = await launchOnExam('monthly');
    await selectChoice(phone, FIRST_CORRECT_INDEX);

    await act(() => phone.billing.advanceClock(BILLING_PERIOD_MS));
    expect(phone.screen.queryByRole('timer')).toBeNull();
    await advanceTime(phone, TIME_LIMIT_MS);
    expect(phone.screen.getByText(/模擬試験を提出しました/)).toBeVisible();
    await pressButton(phone, /で購入する$/);

    expect(await phone.screen.findByText('1 / 45点')).toBeVisible();
  });
});

describe('the end of an exam', () => {
  it('warns before Submit, then shows the score and the foreground time per question', async () => {
    const phone = await launchOnExam();
    await selectChoice(phone, FIRST_CORRECT_INDEX);
    await advanceTime(phone, 20_000);
    await phone.setForeground(false);
    await advanceTime(phone, 600_000);
    await phone.setForeground(true);
    await advanceTime(phone, 10_000);
    await pressButton(phone, '次へ');
    await advanceTime(phone, 45_000);

    await requestSubmit(phone);
    expect(phone.screen.getByText(/未解答が23問あります/)).toBeVisible();
    await pressButton(phone, '提出して採点する');

    expect(await phone.screen.findByText('1 / 45点')).toBeVisible();
    expect(phone.screen.getByText('No.1・30秒')).toBeVisible();
    expect(phone.screen.getByText('No.2・45秒')).toBeVisible();
  });

  it('submits at the deadline, with the time spent on the open question', async () => {
    const phone = await launchOnExam();
    await advanceTime(phone, TIME_LIMIT_MS - 90_000);
    await pressButton(phone, '次へ');

    await advanceTime(phone, 90_000);

    expect(await phone.screen.findByText('0 / 45点')).toBeVisible();
    expect(phone.screen.getByText('No.2・1分30秒')).toBeVisible();
  });

  it('submits at a launch after the deadline', async () => {
    const phone = await launchOnExam();
    await selectChoice(phone, FIRST_CORRECT_INDEX);
    await act(async () => phone.quitApp());
    phone.device.clock.advanceTime(TIME_LIMIT_MS);

    await phone.launchApp();
    await pressButton(phone, '結果を見る');

    expect(await phone.screen.findByText('1 / 45点')).toBeVisible();
  });
});
