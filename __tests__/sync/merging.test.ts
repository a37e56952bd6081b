import { MS_PER_DAY, toLocalDate } from '../../src/shared/domain/time';
import { createAnswerInput, listQuestionIds } from '../utils/studyFixtures';
import { setUpSyncFixture } from './support/setUpSyncFixture';
import { syncInOrder, type SyncClient } from './support/SyncClient';

const fixture = setUpSyncFixture();
const questionIds = listQuestionIds('R8-2');
const [firstId, secondId] = questionIds;

function openMission(client: SyncClient, missionIds: string[]) {
  const { clock } = client.device;
  clock.setTime('2027-01-08T12:00:00+09:00');
  const date = toLocalDate(clock.getTime(), clock.getTimeZone());
  return client.studyRecords.openMission(date, () => missionIds);
}

test('a second device receives the answers, bookmarks and sessions', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId, false);
  await phone.studyRecords.setBookmark(secondId, true);

  await syncInOrder(phone, tablet);

  expect(tablet.getQuestionState(firstId)).toMatchObject({
    attempts: 1,
    inReview: true,
  });
  expect(await tablet.readRecords()).toEqual(await phone.readRecords());
});

test('a later answer on a stale device keeps the bookmark', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.studyRecords.setBookmark(firstId, true);
  await phone.syncRecords();
  tablet.device.clock.advanceTime(60_000);
  await tablet.answerQuestion(firstId);

  await syncInOrder(tablet, phone);

  const expected = { bookmarked: true, attempts: 1 };
  expect(phone.getQuestionState(firstId)).toMatchObject(expected);
  expect(tablet.getQuestionState(firstId)).toMatchObject(expected);
});

test('a correct answer on a stale device does not undo a swipe', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId, false);
  await syncInOrder(phone, tablet);
  await phone.studyRecords.removeFromReview(firstId);
  tablet.device.clock.advanceTime(60_000);
  await tablet.answerQuestion(firstId, true);

  await syncInOrder(phone, tablet, phone);

  const expected = { inReview: false, attempts: 2 };
  expect(phone.getQuestionState(firstId)).toMatchObject(expected);
  expect(tablet.getQuestionState(firstId)).toMatchObject(expected);
});

test('answers are counted in time order, whichever is uploaded first', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.answerQuestion(firstId, false);
  tablet.device.clock.advanceTime(60_000);
  await tablet.answerQuestion(firstId, true, 'review');

  await syncInOrder(tablet, phone, tablet);

  expect(tablet.getQuestionState(firstId)).toMatchObject({
    attempts: 2,
    correctCount: 1,
    lastCorrect: true,
    reviewStreak: 1,
  });
  expect(await tablet.readRecords()).toEqual(await phone.readRecords());
});

test('a device whose clock is a day slow can remove a bookmark', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  tablet.device.clock.advanceTime(-MS_PER_DAY);
  await phone.studyRecords.setBookmark(firstId, true);
  await syncInOrder(phone, tablet);

  await tablet.studyRecords.setBookmark(firstId, false);
  await syncInOrder(tablet, phone);

  expect(phone.getQuestionState(firstId)?.bookmarked).toBe(false);
});

test('two devices that continue one session both keep their answers', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  const session = await phone.studyRecords.startSession.execute({
    mode: 'practice',
    questionIds: [firstId, secondId],
  });
  await syncInOrder(phone, tablet);
  await phone.studyRecords.recordAnswers.execute(session.id, [
    createAnswerInput(firstId, true),
    createAnswerInput(secondId, true),
  ]);
  tablet.device.clock.advanceTime(60_000);
  await tablet.studyRecords.recordAnswers.execute(session.id, [
    createAnswerInput(firstId, false),
  ]);

  await syncInOrder(tablet, phone, tablet);

  const records = await tablet.readRecords();
  expect(records.answers).toHaveLength(3);
  expect(records.sessions).toMatchObject([{ status: 'submitted' }]);
  expect(await phone.readRecords()).toEqual(records);
});

test('the first uploaded mission wins, and counts the answers of both devices', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  const phoneMissionIds = questionIds.slice(0, 10);
  await openMission(phone, phoneMissionIds);
  await openMission(tablet, questionIds.slice(9, 19));
  await phone.answerQuestion(questionIds[0], true, 'mission');
  await tablet.answerQuestion(questionIds[9], true, 'mission');
  await tablet.answerQuestion(questionIds[10], true, 'mission');
  await tablet.answerQuestion(questionIds[11], true, 'mission');

  await syncInOrder(phone, tablet, phone);

  for (const { studyRecords } of [phone, tablet]) {
    expect(studyRecords.snapshots.getState().currentMission).toMatchObject({
      questionIds: phoneMissionIds,
      completedCount: 2,
    });
  }
});

test('recomputing the counters after a pull uploads nothing', async () => {
  const { phone, tablet, proxy } = await fixture.createDevicePair();
  await tablet.answerQuestion(firstId, false);

  await syncInOrder(tablet, phone, phone);

  expect(phone.getQuestionState(firstId)?.attempts).toBe(1);
  expect(proxy.listMethods()).toEqual(['GET', 'GET']);
});
