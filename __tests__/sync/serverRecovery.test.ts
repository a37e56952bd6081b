import { waitFor } from '@testing-library/react-native';
import { MS_PER_DAY } from '../../src/shared/domain/time';
import { listQuestionIds } from '../utils/studyFixtures';
import { setUpSyncFixture } from './support/setUpSyncFixture';
import { syncInOrder } from './support/SyncClient';

const fixture = setUpSyncFixture();
const [firstId, secondId] = listQuestionIds('R8-2');

async function recreateDatabase() {
  const { server, database } = fixture.backend;
  await server.stop();
  await database.drop();
  await database.create();
  await server.start();
}

test('devices refill a database that was recreated empty', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  // The devices' generation is then greater than the new database's.
  await phone.sync.deleteStudyData();
  await phone.answerQuestion(firstId);
  await tablet.studyRecords.setBookmark(secondId, true);
  await syncInOrder(phone, tablet);
  const expected = await tablet.readRecords();

  await recreateDatabase();
  const newDevice = await fixture.createClient();
  await syncInOrder(phone, tablet, phone, newDevice);

  for (const client of [phone, tablet, newDevice]) {
    expect(await client.readRecords()).toEqual(expected);
  }
});

test('a deletion that reuses a generation number is applied', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.sync.deleteStudyData();
  await phone.answerQuestion(firstId);
  await syncInOrder(phone, tablet);
  await recreateDatabase();

  await phone.sync.deleteStudyData();
  await tablet.syncRecords();

  expect(await tablet.listAnsweredQuestionIds()).toEqual([]);
});

test('a new epoch does not restore uploaded records that were deleted', async () => {
  const { phone, tablet } = await fixture.createDevicePair();
  tablet.device.clock.advanceTime(MS_PER_DAY);
  await tablet.answerQuestion(firstId);
  await tablet.syncRecords();
  await phone.sync.deleteStudyData();

  await fixture.backend.database.rotateEpoch();
  await tablet.syncRecords();

  expect(await tablet.listAnsweredQuestionIds()).toEqual([]);
});

test.each([
  {
    service: 'server',
    stopService: () => fixture.backend.server.stop(),
    startService: () => fixture.backend.server.start(),
  },
  {
    service: 'database',
    stopService: () => fixture.backend.database.drop(),
    startService: () => fixture.backend.database.create(),
  },
])(
  'sync resumes by itself after a $service outage',
  async ({ stopService, startService }) => {
    const phone = await fixture.createClient();
    const tablet = await fixture.createClient();
    phone.startAutomaticSync();
    tablet.startAutomaticSync();
    await syncInOrder(phone, tablet);
    await stopService();
    await phone.answerQuestion(firstId);
    await waitFor(() => expect(phone.getStatus()).toBe('unavailable'));

    await startService();

    await waitFor(
      () => expect(tablet.getQuestionState(firstId)?.attempts).toBe(1),
      { timeout: 60_000 },
    );
    await waitFor(() => expect(phone.getStatus()).toBe('synced'));
  },
);

describe('at the record limit (507)', () => {
  async function createFullPhone() {
    const instance = await fixture.backend.startInstance({
      USER_RECORD_LIMIT: '2',
    });
    const phone = await fixture.createClient(instance.apiUrl);
    await phone.answerQuestion(firstId);
    await expect(phone.syncRecords()).rejects.toMatchObject({
      code: 'recordLimitExceeded',
    });
    return phone;
  }

  test('uploads pause, while records are kept and pulls continue', async () => {
    const phone = await createFullPhone();
    const tablet = await fixture.createClient();
    await tablet.studyRecords.setBookmark(secondId, true);

    await expect(syncInOrder(tablet, phone)).rejects.toThrow('507');

    expect(phone.getStatus()).toBe('recordLimitExceeded');
    expect(await phone.listAnsweredQuestionIds()).toEqual([firstId]);
    expect(phone.getQuestionState(secondId)?.bookmarked).toBe(true);
  });

  test('a deletion resumes sync', async () => {
    const phone = await createFullPhone();

    await phone.sync.deleteStudyData();

    expect(phone.getStatus()).toBe('synced');
    await phone.studyRecords.setBookmark(secondId, true);
    await expect(phone.syncRecords()).resolves.toBeUndefined();
  });
});
