import { waitFor } from '@testing-library/react-native';
import { launchPhone } from '../../../../__tests__/sync/support/launchPhone';
import { setUpSyncFixture } from '../../../../__tests__/sync/support/setUpSyncFixture';
import { pressButton } from '../../../../__tests__/utils/userActions';

const BANNER_TITLE = '同期を一時停止中';

const fixture = setUpSyncFixture();

test('a guest sees no banner', async () => {
  const phone = await launchPhone(await fixture.createGuest());

  await phone.screen.findByRole('button', { name: '演習' });

  expect(phone.screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('going offline shows no banner', async () => {
  const phone = await launchPhone(await fixture.createClient());
  await phone.screen.findByRole('button', { name: '演習' });

  await phone.setOnline(false);

  expect(phone.screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('a signed-out user signs in from the banner', async () => {
  const client = await fixture.createClient();
  await client.auth.signOut();
  const phone = await launchPhone(client);
  expect(await phone.screen.findByText(BANNER_TITLE)).toBeVisible();
  expect(phone.screen.getByText('ログアウト済みです')).toBeVisible();

  await pressButton(phone, 'ログイン');

  await waitFor(() =>
    expect(phone.screen.queryAllByText(BANNER_TITLE).length).toBe(0),
  );
});

test('a 401 asks for a new sign-in', async () => {
  const { apiUrl } = await fixture.backend.startInstance({
    OIDC_AUDIENCE: 'another-api',
  });

  const phone = await launchPhone(await fixture.createClient(apiUrl));

  expect(await phone.screen.findByText('再ログインが必要です')).toBeVisible();
  expect(phone.screen.getByRole('button', { name: 'ログイン' })).toBeEnabled();
});

test('a 507 leads to data management', async () => {
  const { apiUrl } = await fixture.backend.startInstance({
    USER_RECORD_LIMIT: '1',
  });
  const client = await fixture.createClient(apiUrl);
  await client.answerQuestion('R8-2-001');
  const phone = await launchPhone(client);
  expect(await phone.screen.findByText(BANNER_TITLE)).toBeVisible();

  await pressButton(phone, 'データ管理');

  expect(await phone.screen.findByText(/上限に達しました/)).toBeVisible();
});
