import { createAnswerInput, listQuestionIds } from '../utils/studyFixtures';
import { seedAnswers } from './support/seedAnswers';
import { setUpSyncFixture } from './support/setUpSyncFixture';
import { syncInOrder } from './support/SyncClient';

const fixture = setUpSyncFixture();
const [firstId, secondId] = listQuestionIds('R8-2');
const UNAVAILABLE = { code: 'unavailable' };

test('an edit made while a push is in flight is uploaded too', async () => {
  const { phone, tablet, proxy } = await fixture.createDevicePair();
  await phone.studyRecords.setBookmark(firstId, true);
  proxy.interceptOnce('PUT', () =>
    phone.studyRecords.setBookmark(firstId, false),
  );

  await syncInOrder(phone, tablet);

  expect(proxy.listMethods()).toEqual(['GET', 'PUT', 'PUT']);
  expect(tablet.getQuestionState(firstId)?.bookmarked).toBe(false);
});

test('an edit made while a pull is in flight is not overwritten', async () => {
  const { phone, tablet, proxy } = await fixture.createDevicePair();
  await phone.studyRecords.setBookmark(firstId, true);
  await phone.syncRecords();
  proxy.interceptOnce('GET', () =>
    phone.studyRecords.setBookmark(firstId, false),
  );

  await syncInOrder(phone, tablet);

  expect(phone.getQuestionState(firstId)?.bookmarked).toBe(false);
  expect(tablet.getQuestionState(firstId)?.bookmarked).toBe(false);
});

test('a push whose response is lost counts once', async () => {
  const { phone, tablet, proxy } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId);
  proxy.interceptOnce('PUT', () => 'dropResponse');
  await expect(phone.syncRecords()).rejects.toMatchObject(UNAVAILABLE);

  await syncInOrder(phone, tablet);

  expect(phone.getQuestionState(firstId)?.attempts).toBe(1);
  expect(await tablet.readRecords()).toEqual(await phone.readRecords());
});

test.each([200, 204, 404, 429, 502])(
  'an HTML page with status %i acknowledges no record',
  async status => {
    const { phone, tablet, proxy } = await fixture.createDevicePair();
    await phone.answerQuestion(firstId);
    proxy.interceptOnce('PUT', () => status);
    await expect(phone.syncRecords()).rejects.toMatchObject(UNAVAILABLE);

    await syncInOrder(phone, tablet);

    expect(await tablet.listAnsweredQuestionIds()).toEqual([firstId]);
  },
);

test('a pull that drops between pages resumes from its cursor after a relaunch', async () => {
  const { phone, tablet, proxy } = await fixture.createDevicePair();
  await seedAnswers(tablet, 2400);
  await tablet.syncRecords();
  proxy.interceptor = () =>
    proxy.requests.length === 2 ? 'dropResponse' : undefined;
  await expect(phone.syncRecords()).rejects.toMatchObject(UNAVAILABLE);

  await phone.launchApp();
  await phone.syncRecords();

  const [, droppedRequest, resumedRequest] = proxy.requests;
  expect(droppedRequest.url).toContain('since=');
  expect(resumedRequest).toEqual(droppedRequest);
  expect(await phone.readRecords()).toEqual(await tablet.readRecords());
});

test('of several concurrent batches, only the one that failed is sent again', async () => {
  const { phone, tablet, proxy } = await fixture.createDevicePair();
  await seedAnswers(phone, 1000);
  proxy.interceptor = () =>
    proxy.requests.length === 3 ? 'dropRequest' : undefined;
  await expect(phone.syncRecords()).rejects.toMatchObject(UNAVAILABLE);

  await syncInOrder(phone, tablet);

  expect(proxy.listMethods().join(' ')).toBe('GET PUT PUT PUT PUT GET PUT');
  expect(await tablet.readRecords()).toEqual(await phone.readRecords());
});

test('a batch is halved until it fits a body limit', async () => {
  const { phone, tablet, proxy } = await fixture.createDevicePair();
  await seedAnswers(phone, 100);
  proxy.interceptor = ({ body }) => (body.length > 10_000 ? 413 : undefined);

  await syncInOrder(phone, tablet);

  expect(await tablet.listAnsweredQuestionIds()).toHaveLength(100);
});

test('a sync fails if even one record is too large', async () => {
  const { phone, proxy } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId);
  proxy.interceptor = ({ method }) => (method === 'PUT' ? 413 : undefined);

  await expect(phone.syncRecords()).rejects.toMatchObject({
    code: 'payloadTooLarge',
  });
});

test('a rejected record is kept, blocks no other and is not sent again', async () => {
  const { phone, tablet, proxy } = await fixture.createDevicePair();
  const session = await phone.studyRecords.startSession.execute({
    mode: 'practice',
    questionIds: [firstId, secondId],
  });
  await phone.studyRecords.recordAnswers.execute(session.id, [
    { ...createAnswerInput(firstId, true), durationSec: -1 },
    createAnswerInput(secondId, true),
  ]);

  await syncInOrder(phone, phone, tablet);

  expect(proxy.listMethods()).toEqual(['GET', 'PUT', 'GET']);
  expect(await phone.listAnsweredQuestionIds()).toEqual([firstId, secondId]);
  expect(await tablet.listAnsweredQuestionIds()).toEqual([secondId]);
});

test('calls during a sync share one later sync', async () => {
  const { phone, proxy } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId);
  const laterSyncs: Promise<void>[] = [];
  proxy.interceptOnce('GET', () => {
    laterSyncs.push(phone.syncRecords(), phone.syncRecords());
  });

  await phone.syncRecords();
  await Promise.all(laterSyncs);

  expect(proxy.listMethods()).toEqual(['GET', 'PUT', 'GET']);
});

test('a page that cannot be stored is reported and pulled again', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await tablet.answerQuestion(firstId);
  await syncInOrder(phone, tablet);
  phone.device.keyValueStore.remainingWriteCount = 0;
  await expect(phone.syncRecords()).rejects.toThrow('Simulated write failure');
  expect(phone.getStatus()).toBe('storageFailed');

  phone.device.keyValueStore.remainingWriteCount = Infinity;
  await phone.syncRecords();

  expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);
});
