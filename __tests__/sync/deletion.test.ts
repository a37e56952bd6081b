import { listQuestionIds } from '../utils/studyFixtures';
import { seedAnswers } from './support/seedAnswers';
import { setUpSyncFixture } from './support/setUpSyncFixture';
import { syncInOrder } from './support/SyncClient';

const fixture = setUpSyncFixture();
const [firstId, secondId, thirdId] = listQuestionIds('R8-2');
const MS_PER_HOUR = 3_600_000;
const NO_RECORDS = { answers: [], sessions: [], states: {} };

async function createPairWithAnswer() {
  const pair = await fixture.createDevicePair();
  await pair.phone.answerQuestion(firstId);
  await syncInOrder(pair.phone, pair.tablet);
  return pair;
}

test('a deletion empties both devices and the server', async () => {
  const { phone, tablet } = await createPairWithAnswer();

  await phone.sync.deleteStudyData();

  const newDevice = await fixture.createClient();
  await syncInOrder(tablet, newDevice);
  for (const client of [phone, tablet, newDevice]) {
    expect(await client.readRecords()).toEqual(NO_RECORDS);
    expect([...client.device.keyValueStore.values].join()).not.toContain(
      firstId,
    );
  }
});

test('another device keeps only the unsent records made after the deletion', async () => {
  const { phone, tablet } = await createPairWithAnswer();
  await tablet.answerQuestion(secondId);
  await tablet.studyRecords.setBookmark(firstId, true);
  await phone.sync.deleteStudyData();
  tablet.device.clock.advanceTime(MS_PER_HOUR);
  await tablet.answerQuestion(firstId, false);
  await tablet.studyRecords.removeFromReview(firstId);
  await tablet.studyRecords.setBookmark(thirdId, true);

  await syncInOrder(tablet, phone);

  expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);
  expect(phone.getQuestionState(firstId)).toMatchObject({
    attempts: 1,
    lastCorrect: false,
    inReview: false,
    bookmarked: false,
  });
  expect(phone.getQuestionState(thirdId)?.bookmarked).toBe(true);
  expect(await tablet.readRecords()).toEqual(await phone.readRecords());
});

test('uploaded records of a device with a fast clock are not restored', async () => {
  const { phone, tablet } = await createPairWithAnswer();
  tablet.device.clock.advanceTime(MS_PER_HOUR);
  await tablet.answerQuestion(secondId);
  await tablet.syncRecords();

  await phone.sync.deleteStudyData();
  await tablet.syncRecords();

  expect(await tablet.readRecords()).toEqual(NO_RECORDS);
});

test('a deletion between a pull and its push is applied in the same sync', async () => {
  const { phone, tablet, proxy } = await createPairWithAnswer();
  await phone.answerQuestion(secondId);
  proxy.interceptOnce('PUT', () => tablet.sync.deleteStudyData());

  await syncInOrder(phone, tablet);

  expect(await phone.readRecords()).toEqual(NO_RECORDS);
  expect(await tablet.readRecords()).toEqual(NO_RECORDS);
});

test('a device that has never synced keeps its records', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await tablet.answerQuestion(firstId);
  await phone.sync.deleteStudyData();

  await syncInOrder(tablet, phone);

  expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);
});

test('a partly stored first page does not survive a deletion', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await seedAnswers(phone, 400);
  await phone.syncRecords();
  tablet.device.keyValueStore.remainingWriteCount = 3;
  await expect(tablet.syncRecords()).rejects.toThrow('Simulated write failure');
  expect(await tablet.readRecords()).not.toEqual(NO_RECORDS);
  tablet.device.keyValueStore.remainingWriteCount = Infinity;

  await phone.sync.deleteStudyData();
  await tablet.syncRecords();

  expect(await tablet.readRecords()).toEqual(NO_RECORDS);
});

test('an offline device deletes nothing', async () => {
  const { phone } = await createPairWithAnswer();
  phone.device.connectivity.setState(false);

  await expect(phone.sync.deleteStudyData()).rejects.toMatchObject({
    code: 'offline',
  });

  expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);
});

test('a signed-out device deletes nothing', async () => {
  const { phone } = await createPairWithAnswer();
  await phone.auth.signOut();

  await expect(phone.sync.deleteStudyData()).rejects.toMatchObject({
    code: 'signedOut',
  });

  expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);
});

test('a deletion whose response is lost is applied by the next sync', async () => {
  const { phone, proxy } = await createPairWithAnswer();
  proxy.interceptOnce('DELETE', () => 'dropResponse');
  await expect(phone.sync.deleteStudyData()).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);

  await phone.syncRecords();

  expect(await phone.readRecords()).toEqual(NO_RECORDS);
});

test("a guest's deletion is local", async () => {
  const guest = await fixture.createGuest();
  guest.device.connectivity.setState(false);
  await guest.answerQuestion(firstId);

  await guest.sync.deleteStudyData();

  await guest.launchApp();
  expect(await guest.readRecords()).toEqual(NO_RECORDS);
});
