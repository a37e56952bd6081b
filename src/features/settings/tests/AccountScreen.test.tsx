import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchPhone } from '../../../../__tests__/sync/support/launchPhone';
import { setUpSyncFixture } from '../../../../__tests__/sync/support/setUpSyncFixture';
import {
  syncInOrder,
  type SyncClient,
} from '../../../../__tests__/sync/support/SyncClient';
import { pressButton } from '../../../../__tests__/utils/userActions';
import { createDevConfig } from '../../../../dev/devConfig';

const fixture = setUpSyncFixture();
const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(undefined);
});

async function openAccountScreen(client: SyncClient) {
  const phone = await launchPhone(client);
  await pressButton(phone, '設定');
  await pressButton(phone, /^アカウント/);
  return phone;
}

test('a guest signs in and sees their name', async () => {
  const phone = await openAccountScreen(await fixture.createGuest());
  expect(phone.screen.getByText('機種変更や故障でも安心')).toBeVisible();

  await pressButton(phone, 'ログイン');

  expect(await phone.screen.findByText(fixture.userName)).toBeVisible();
});

test('a failed sign-in shows an error and can be repeated', async () => {
  const guest = await fixture.createGuest();
  jest
    .spyOn(guest.authAdapters.authorizationClient, 'authorizeUser')
    .mockRejectedValueOnce(new Error('Simulated network failure'));
  const phone = await openAccountScreen(guest);

  await pressButton(phone, 'ログイン');

  expect(
    await phone.screen.findByText(/^ログインできませんでした/),
  ).toBeVisible();
  await waitFor(() =>
    expect(
      phone.screen.getByRole('button', { name: 'ログイン' }),
    ).toBeEnabled(),
  );
});

test('sign-out asks for confirmation', async () => {
  const phone = await openAccountScreen(await fixture.createClient());

  await pressButton(phone, /^ログアウト/);
  expect(phone.screen.queryByText('ログアウト済み')).toBeNull();
  await pressButton(phone, 'ログアウトする');

  expect(await phone.screen.findByText('ログアウト済み')).toBeVisible();
});

test("account deletion deletes the study data, signs out and opens the provider's page", async () => {
  const { phone: client, tablet } = await fixture.createDevicePair();
  await client.answerQuestion('R8-2-001');
  await syncInOrder(client, tablet);
  tablet.startAutomaticSync();
  const phone = await openAccountScreen(client);

  await pressButton(phone, /^アカウントを削除/);
  await pressButton(phone, '削除して続ける');

  expect(await phone.screen.findByText(/^これまでの記録は/)).toBeVisible();
  expect(openUrl).toHaveBeenCalledWith(createDevConfig().oidc.accountUrl);
  await waitFor(() =>
    expect(tablet.getQuestionState('R8-2-001')).toBeUndefined(),
  );
});

test('a failed account deletion stays signed in', async () => {
  const { phone: client, proxy } = await fixture.createDevicePair();
  proxy.interceptOnce('DELETE', () => 503);
  const phone = await openAccountScreen(client);

  await pressButton(phone, /^アカウントを削除/);
  await pressButton(phone, '削除して続ける');

  expect(
    await phone.screen.findByText(/削除を確認できませんでした/),
  ).toBeVisible();
  expect(client.authAdapters.tokenStore.tokens).toBeDefined();
  expect(openUrl).not.toHaveBeenCalled();
});

test('a signed-out user returns the device to a guest without records', async () => {
  const client = await fixture.createClient();
  await client.answerQuestion('R8-2-001');
  await client.auth.signOut();
  const phone = await openAccountScreen(client);

  await pressButton(phone, /^この端末から連携を外す/);
  await pressButton(phone, '消して連携を外す');
  await phone.launchApp();

  expect(
    await phone.screen.findByText('年度を選んで始めましょう'),
  ).toBeVisible();
  expect(phone.screen.queryByText('同期を一時停止中')).toBeNull();
});
