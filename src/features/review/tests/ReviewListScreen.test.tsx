import { act, fireEvent } from '@testing-library/react-native';
import { advanceTime } from '../../../../__tests__/utils/advanceTime';
import {
  launchSeededPhone,
  type SeedRecords,
} from '../../../../__tests__/utils/launchSeededPhone';
import { readStoredSnapshot } from '../../../../__tests__/utils/readStoredSnapshot';
import {
  answerQuestions,
  bank,
} from '../../../../__tests__/utils/studyFixtures';
import type { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  findQuestionId,
  getQuestionRow,
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';
import { stripMarkup } from '../../question-bank';

jest.useFakeTimers();

const UNDO_TIMEOUT_MS = 5000;
const FIRST_ID = 'R8-2-001';
const SECOND_ID = 'R3-1-002';

/** Both questions are in the Wrong list, and the second is also saved. */
const seedTwoWrongAnswers: SeedRecords = async studyRecords => {
  await answerQuestions(studyRecords, {
    [FIRST_ID]: false,
    [SECOND_ID]: false,
  });
  await answerQuestions(studyRecords, { [SECOND_ID]: true }, 'review');
  await studyRecords.setBookmark(SECOND_ID, true);
};

async function openReviewList(seedRecords = seedTwoWrongAnswers) {
  const phone = await launchSeededPhone(seedRecords, 'lifetime');
  await pressButton(phone, '演習');
  await pressButton(phone, '復習リスト');
  return phone;
}

function listRows({ screen }: TestPhone) {
  return screen.queryAllByRole('button', { name: /No\.\d+/ });
}

/** Sends the event that Swipeable sends at the end of the gesture, which needs native layout. */
function swipeRow(phone: TestPhone, questionId: string): Promise<void> {
  const row = getQuestionRow(phone, questionId);
  return act(async () => fireEvent(row, 'swipeableWillOpen', 'left'));
}

async function readState(phone: TestPhone, questionId: string) {
  return (await readStoredSnapshot(phone)).questionStates.get(questionId);
}

describe('the review list', () => {
  it('renders only the first rows of 762, each with its year, stem preview and streak', async () => {
    const phone = await openReviewList(studyRecords =>
      answerQuestions(
        studyRecords,
        Object.fromEntries(bank.questions.map(({ id }) => [id, false])),
      ),
    );

    await advanceTime(phone, 1000);

    expect(
      phone.screen.getByRole('tab', { name: '間違えた問題 762問' }),
    ).toBeSelected();
    expect(listRows(phone).length).toBeLessThan(30);
    const row = getQuestionRow(phone, FIRST_ID);
    const stem = stripMarkup(bank.getQuestion(FIRST_ID).stem);
    for (const text of ['令和8年度', stem.slice(0, 15), '連続正解 0/2']) {
      expect(row).toHaveTextContent(text, { exact: false });
    }
  });

  it('starts a review without a row that was just swiped', async () => {
    const phone = await openReviewList();
    await swipeRow(phone, FIRST_ID);

    await pressButton(phone, '復習を始める');

    expect(await findQuestionId(phone)).toBe(SECOND_ID);
    expect((await readStoredSnapshot(phone)).activeSessions).toMatchObject([
      { mode: 'review', questionIds: [SECOND_ID] },
    ]);
  });
});

describe('removing a row', () => {
  it('hides it at once, and stores the removal when the toast closes', async () => {
    const phone = await openReviewList();

    await swipeRow(phone, SECOND_ID);
    expect(listRows(phone)).toHaveLength(1);
    expect(await readState(phone, SECOND_ID)).toMatchObject({ inReview: true });

    await advanceTime(phone, UNDO_TIMEOUT_MS);
    expect(listRows(phone)).toHaveLength(1);
    expect(await readState(phone, SECOND_ID)).toMatchObject({
      inReview: false,
      bookmarked: true,
      reviewRemovedAt: '2027-01-08T03:00:05.000Z',
    });
  });

  it('undoes only the latest of two swipes', async () => {
    const phone = await openReviewList();
    await swipeRow(phone, FIRST_ID);
    await swipeRow(phone, SECOND_ID);

    await pressButton(phone, '元に戻す');
    await advanceTime(phone, UNDO_TIMEOUT_MS);

    expect(listRows(phone)).toHaveLength(1);
    expect(getQuestionRow(phone, SECOND_ID)).toHaveTextContent(/連続正解 1\/2/);
    expect(await readState(phone, FIRST_ID)).toMatchObject({ inReview: false });
  });

  it('shows the row again, with an error, when the write fails', async () => {
    const phone = await openReviewList();
    phone.device.keyValueStore.remainingWriteCount = 0;

    await swipeRow(phone, FIRST_ID);
    await advanceTime(phone, UNDO_TIMEOUT_MS);

    expect(phone.screen.getByText(/^保存できませんでした/)).toBeVisible();
    expect(getQuestionRow(phone, FIRST_ID)).toBeVisible();
  });

  it('works as a screen-reader action, and in the Saved tab removes only the bookmark', async () => {
    const phone = await openReviewList();
    await pressControl(phone, 'tab', '保存した問題 1問');
    const row = getQuestionRow(phone, SECOND_ID);
    const [action] = row.props.accessibilityActions;
    expect(action.label).toBe('リストから外す');

    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });
    await advanceTime(phone, UNDO_TIMEOUT_MS);

    expect(phone.screen.getByText('復習する問題はありません')).toBeVisible();
    expect(await readState(phone, SECOND_ID)).toMatchObject({
      bookmarked: false,
      inReview: true,
    });
  });
});
