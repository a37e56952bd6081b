import { waitFor } from '@testing-library/react-native';
import { MS_PER_DAY } from '../../src/shared/domain/time';
import { listQuestionIds } from '../utils/studyFixtures';
import { setUpSyncFixture } from './support/setUpSyncFixture';
import { syncInOrder, type SyncClient } from './support/SyncClient';

const fixture = setUpSyncFixture();
const [firstId, secondId, thirdId] = listQuestionIds('R8-2');

afterEach(() => jest.restoreAllMocks());

function signInAs(client: SyncClient, userName: string) {
  client.authAdapters.authorizationClient.userName = userName;
  return client.auth.signIn();
}

function signInAsSecondUser(client: SyncClient) {
  return signInAs(client, `${fixture.userName}-second`);
}

test("the first account adopts the guest's records", async () => {
  const phone = await fixture.createGuest();
  await phone.answerQuestion(firstId);

  await phone.auth.signIn();

  const tablet = await fixture.createClient();
  await syncInOrder(phone, tablet);
  expect(await tablet.listAnsweredQuestionIds()).toEqual([firstId]);
});

test('a new account adopts the records made after an account deletion', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId);
  await phone.sync.deleteStudyData();
  await phone.sync.resetToGuest();
  await phone.answerQuestion(secondId);

  await signInAsSecondUser(phone);
  await signInAsSecondUser(tablet);
  await syncInOrder(phone, tablet);

  expect(await tablet.listAnsweredQuestionIds()).toEqual([secondId]);
});

test('answers made while signed out are uploaded after the next sign-in', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId);
  await phone.syncRecords();
  await phone.auth.signOut();
  await phone.launchApp();
  await phone.answerQuestion(secondId);
  expect(phone.getStatus()).toBe('signedOut');

  await phone.auth.signIn();
  await syncInOrder(phone, tablet);

  expect(await tablet.listAnsweredQuestionIds()).toEqual([firstId, secondId]);
});

test("a second account neither sees nor uploads the first one's records", async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId);
  await phone.syncRecords();
  await phone.auth.signOut();
  await phone.answerQuestion(secondId);

  await signInAsSecondUser(phone);
  await phone.syncRecords();
  await phone.answerQuestion(thirdId);
  await signInAsSecondUser(tablet);
  await syncInOrder(phone, tablet);

  expect(await phone.listAnsweredQuestionIds()).toEqual([thirdId]);
  expect(await tablet.listAnsweredQuestionIds()).toEqual([thirdId]);
});

test("the first account's unsent records are uploaded when it returns", async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.syncRecords();
  await phone.answerQuestion(firstId);
  await signInAsSecondUser(phone);
  await phone.syncRecords();

  await signInAs(phone, fixture.userName);
  await syncInOrder(phone, tablet);

  expect(await tablet.listAnsweredQuestionIds()).toEqual([firstId]);
});

test("a second account does not wait for the first one's stalled request", async () => {
  const { phone, proxy } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId);
  proxy.interceptOnce('PUT', () => new Promise(() => undefined));
  phone.startAutomaticSync();
  await waitFor(() => expect(proxy.listMethods()).toContain('PUT'));

  await signInAsSecondUser(phone);

  await waitFor(() => expect(phone.getStatus()).toBe('synced'));
  expect(await phone.listAnsweredQuestionIds()).toEqual([]);
});

test("a running sync never sends records with another account's token", async () => {
  const { phone, proxy } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId);
  proxy.interceptOnce('GET', async () => {
    await signInAsSecondUser(phone);
  });

  await expect(phone.syncRecords()).rejects.toMatchObject({
    code: 'signedOut',
  });

  expect(proxy.listMethods()).toEqual(['GET']);
});

test('a launch completes an interrupted account switch', async () => {
  const phone = await fixture.createClient();
  await phone.answerQuestion(firstId);
  await phone.syncRecords();
  await signInAsSecondUser(phone);

  await phone.launchApp();

  expect(await phone.listAnsweredQuestionIds()).toEqual([]);
  expect(phone.sync.state.getState().lastSyncAt).toBeUndefined();
});

test('a token refresh that fails offline keeps the user signed in', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  phone.device.clock.advanceTime(MS_PER_DAY);
  await phone.answerQuestion(firstId);
  jest
    .spyOn(phone.authAdapters.authorizationClient, 'refreshTokens')
    .mockRejectedValueOnce(new Error('Simulated network failure'));
  await expect(phone.syncRecords()).rejects.toMatchObject({
    code: 'unavailable',
  });

  await syncInOrder(phone, tablet);

  expect(await tablet.listAnsweredQuestionIds()).toEqual([firstId]);
});

describe('after a 401', () => {
  async function signInWithInvalidToken() {
    const audience = jest.replaceProperty(
      fixture.backend.issuer,
      'audience',
      'another-api',
    );
    const { phone, proxy } = await fixture.createDevicePair();
    await phone.answerQuestion(firstId);
    return { phone, proxy, audience };
  }

  test('the request is repeated with a refreshed token', async () => {
    const { phone, proxy, audience } = await signInWithInvalidToken();
    audience.restore();

    await phone.syncRecords();

    expect(proxy.listMethods()).toEqual(['GET', 'GET', 'PUT']);
  });

  test('a second 401 pauses sync and keeps the records', async () => {
    const { phone, proxy } = await signInWithInvalidToken();

    await expect(phone.syncRecords()).rejects.toThrow('401');

    expect(proxy.listMethods()).toEqual(['GET', 'GET']);
    expect(phone.getStatus()).toBe('unauthorized');
    expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);
  });

  test('a revoked refresh token signs the user out and keeps the records', async () => {
    const { phone } = await signInWithInvalidToken();
    fixture.backend.issuer.revokeAllRefreshTokens();

    await expect(phone.syncRecords()).rejects.toMatchObject({
      code: 'signedOut',
    });

    expect(phone.auth.account.getState().status).toBe('signedOut');
    expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);
  });
});
