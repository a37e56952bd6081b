import { launchPhone } from '../../../../__tests__/sync/support/launchPhone';
import { setUpSyncFixture } from '../../../../__tests__/sync/support/setUpSyncFixture';
import { createAnswerInput } from '../../../../__tests__/utils/studyFixtures';
import type { TestPhone } from '../../../../__tests__/utils/TestPhone';
import { pressButton } from '../../../../__tests__/utils/userActions';
import { waitFor } from '@testing-library/react-native';

const PROMPT_TITLE = '学習データをバックアップ';
const QUESTION_ID = 'R8-2-001';

const fixture = setUpSyncFixture();

/** Answers `QUESTION_ID` as a guest, in a session of `questionIds`. */
async function launchAfterAnswer(questionIds: string[]): Promise<TestPhone> {
  const guest = await fixture.createGuest();
  const { startSession, recordAnswers } = guest.studyRecords;
  const session = await startSession.execute({ mode: 'practice', questionIds });
  await recordAnswers.execute(session.id, [
    createAnswerInput(QUESTION_ID, true),
  ]);
  return launchPhone(guest);
}

async function isPromptShown(phone: TestPhone): Promise<boolean> {
  await phone.screen.findByRole('button', { name: '演習' });
  return phone.screen.queryByText(PROMPT_TITLE) !== null;
}

test.each([
  { session: 'a finished', questionIds: [QUESTION_ID], isShown: true },
  {
    session: 'an unfinished',
    questionIds: [QUESTION_ID, 'R8-2-002'],
    isShown: false,
  },
])(
  'is shown after $session session: $isShown',
  async ({ questionIds, isShown }) => {
    const phone = await launchAfterAnswer(questionIds);

    expect(await isPromptShown(phone)).toBe(isShown);
  },
);

test('stays dismissed after a relaunch', async () => {
  const phone = await launchAfterAnswer([QUESTION_ID]);

  await pressButton(phone, '今はしない');
  await phone.launchApp();

  expect(await isPromptShown(phone)).toBe(false);
});

test("signs in and uploads the guest's records", async () => {
  const phone = await launchAfterAnswer([QUESTION_ID]);
  const tablet = await fixture.createClient();
  tablet.startAutomaticSync();

  await pressButton(phone, 'ログイン');

  await waitFor(() =>
    expect(tablet.getQuestionState(QUESTION_ID)?.attempts).toBe(1),
  );
  expect(await isPromptShown(phone)).toBe(false);
});
