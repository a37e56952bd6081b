import { launchPhone } from '../../../../__tests__/sync/support/launchPhone';
import { setUpSyncFixture } from '../../../../__tests__/sync/support/setUpSyncFixture';
import type { SyncClient } from '../../../../__tests__/sync/support/SyncClient';
import { openStudyRecords } from '../../../../__tests__/utils/studyFixtures';
import type { TestPhone } from '../../../../__tests__/utils/TestPhone';
import { pressButton } from '../../../../__tests__/utils/userActions';
import { ContributionService } from '../../contribution';

const QUESTION_ID = 'R8-2-001';

const fixture = setUpSyncFixture();

/** Opens the screen on a device that holds one answer. */
async function openDataManagement(client: SyncClient): Promise<TestPhone> {
  await client.answerQuestion(QUESTION_ID);
  const phone = await launchPhone(client);
  await pressButton(phone, '設定');
  await pressButton(phone, /^データ管理/);
  return phone;
}

async function countAnswers({ device }: TestPhone): Promise<number> {
  const studyRecords = await openStudyRecords(device);
  return (await studyRecords.listAnswers()).length;
}

test('今すぐ同期 updates the last sync time', async () => {
  const phone = await openDataManagement(await fixture.createClient());
  phone.device.clock.setTime('2027-02-03T09:05:00+09:00');

  await pressButton(phone, '今すぐ同期');

  expect(await phone.screen.findByText('同期しました。')).toBeVisible();
  expect(phone.screen.getByText('最終同期：2月3日 9:05')).toBeVisible();
});

test('an unreachable server is reported', async () => {
  const { phone: client, proxy } = await fixture.createDevicePair();
  proxy.interceptor = () => 'dropRequest';
  const phone = await openDataManagement(client);

  await pressButton(phone, '今すぐ同期');

  expect(await phone.screen.findByText('同期できませんでした。')).toBeVisible();
  expect(
    await phone.screen.findByText('サーバーに接続できません'),
  ).toBeVisible();
});

test('a cancelled deletion keeps the records', async () => {
  const phone = await openDataManagement(await fixture.createGuest());

  await pressButton(phone, /^学習データを削除/);
  await pressButton(phone, 'キャンセル');

  expect(phone.screen.queryByText('この操作は取り消せません。')).toBeNull();
  expect(await countAnswers(phone)).toBe(1);
});

test('a confirmed deletion removes the records and the unsent contributions', async () => {
  const { phone: client, proxy } = await fixture.createDevicePair();
  proxy.interceptor = ({ url }) => (url === '/v1/answers' ? 503 : undefined);
  const api = { sendContribution: jest.fn(async () => 'failed' as const) };
  const contribution = await ContributionService.open(client.device, api);
  await contribution.setEnabled(true);
  await contribution.queueAnswer({
    questionId: QUESTION_ID,
    chosenIndex: 0,
    correct: true,
  });
  const phone = await openDataManagement(client);

  await pressButton(phone, /^学習データを削除/);
  await pressButton(phone, '削除する');

  expect(
    await phone.screen.findByText('学習データを削除しました。'),
  ).toBeVisible();
  expect(await countAnswers(phone)).toBe(0);
  api.sendContribution.mockClear();
  await (await ContributionService.open(client.device, api)).sendQueue();
  expect(api.sendContribution).not.toHaveBeenCalled();
});

test('deletion says that it needs a connection while offline', async () => {
  const phone = await openDataManagement(await fixture.createClient());
  await phone.setOnline(false);

  await pressButton(phone, /^学習データを削除/);

  expect(phone.screen.getByText(/通信が必要です/)).toBeVisible();
  expect(phone.screen.getByRole('button', { name: '削除する' })).toBeDisabled();
});

test('deletion says that it needs a sign-in while signed out', async () => {
  const client = await fixture.createClient();
  await client.auth.signOut();
  const phone = await openDataManagement(client);

  await pressButton(phone, /^学習データを削除/);

  expect(phone.screen.getByText(/ログインが必要です/)).toBeVisible();
  expect(phone.screen.getByRole('button', { name: '削除する' })).toBeDisabled();
});
