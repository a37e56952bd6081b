import { Fragment } from 'react';
import storedValues from '../../../__tests__/fixtures/storageFormat1.json';
import { createOfflineAuthAdapters } from '../../../__tests__/utils/backend/createOfflineAuthAdapters';
import {
  createTestDevice,
  type TestDevice,
} from '../../../__tests__/utils/createTestDevice';
import { InMemoryKeyValueStore } from '../../../__tests__/utils/InMemoryKeyValueStore';
import { setUpStubServer } from '../../../__tests__/utils/setUpStubServer';
import { createAnswerInput } from '../../../__tests__/utils/studyFixtures';
import { TestPhone } from '../../../__tests__/utils/TestPhone';
import {
  findQuestionId,
  pressButton,
} from '../../../__tests__/utils/userActions';
import { bundledBankSource } from '../../../content/generated';
import { createDevConfig } from '../../../dev/devConfig';
import { FakeBilling } from '../../../dev/FakeBilling';
import { InMemoryReminderScheduler } from '../../../dev/InMemoryReminderScheduler';
import { openServices } from '../bootstrap/openServices';

const PRACTICE_SESSION_ID = '155fe6cd-ac87-4fd0-a3db-45c779a05f70';
const SUBMITTED_SIMULATOR_ID = '3bb05324-a056-42b3-b36a-6c6f29799b92';
const RUNNING_SIMULATOR_ID = '99c6193b-b75c-47f1-82fd-6547590db57f';

const isTopLevelKey = (key: string) => !key.includes('/');

const server = setUpStubServer();

function createFixtureDevice(): TestDevice {
  const entries = Object.entries(storedValues).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return createTestDevice(
    new InMemoryKeyValueStore(Object.fromEntries(entries)),
  );
}

async function openFixture(device = createFixtureDevice()) {
  return openServices({
    config: { ...createDevConfig(), apiUrl: server.url },
    device,
    bankSource: bundledBankSource,
    authAdapters: createOfflineAuthAdapters(),
    billingService: await FakeBilling.open(
      new InMemoryKeyValueStore(),
      device.clock,
    ),
    reminderScheduler: new InMemoryReminderScheduler(),
    visualEffects: { Blur: Fragment, Gradient: () => null },
  });
}

describe('stored data in format version 1', () => {
  it('has every key that a launch reads, and no top-level key that it ignores', async () => {
    const device = createFixtureDevice();
    const getMany = jest.spyOn(device.keyValueStore, 'getMany');

    await openFixture(device);

    const readKeys = getMany.mock.calls.flat(2);
    expect(readKeys.filter(key => !(key in storedValues))).toEqual([]);
    expect(new Set(readKeys.filter(isTopLevelKey))).toEqual(
      new Set(Object.keys(storedValues).filter(isTopLevelKey)),
    );
  });

  it('restores the account, the entitlement, the settings and the rates', async () => {
    const { auth, proAccess, preferences, reminders, sync, rateCache } =
      await openFixture();

    expect(auth.account.getState()).toEqual({
      status: 'signedIn',
      key: 'https://issuer.example#taro',
      displayName: '土木 太郎',
    });
    expect(proAccess.status.getState()).toMatchObject({
      isPro: true,
      entitlement: { kind: 'monthly', expiresAt: '2027-02-06T03:00:00.000Z' },
    });
    const { textSize, isFuriganaOn, examDate } = preferences.getState();
    expect([textSize, isFuriganaOn, examDate]).toEqual([
      'large',
      true,
      '2027-06-06',
    ]);
    const { isEnabled, hour, minute } = reminders.settings.getState();
    expect([isEnabled, hour, minute]).toEqual([true, 7, 30]);
    expect(sync.signInPrompt.getState().isDismissed).toBe(true);
    const rate = rateCache.findRate('R8-2-001');
    expect(rate?.choiceCounts).toEqual([31, 268, 70, 43]);
    expect(rateCache.isFresh(rate?.fetchTime)).toBe(true);
  });

  it('sends the queued contribution and the contact draft with their stored ids', async () => {
    const { contribution, contact } = await openFixture();

    await contribution.sendQueue();
    await contact.sendForm(contact.getDraft());

    const { installId, queue } = storedValues.contribution.state;
    const { id, form } = storedValues.contact.state.unconfirmed;
    expect(contribution.settings.getState().contributeAnonymous).toBe(true);
    expect(server.requests).toMatchObject([
      { body: { installId, ...queue[0] } },
      { body: { id, ...form } },
    ]);
  });

  it('restores the question states, the mission and the unfinished sessions', async () => {
    const snapshot = (await openFixture()).studyRecords.snapshots.getState();

    expect(snapshot.questionStates.size).toBe(52);
    expect(snapshot.questionStates.get('R3-1-001')).toMatchObject({
      attempts: 2,
      bookmarked: true,
      inReview: true,
      reviewStreak: 1,
    });
    expect(snapshot).toMatchObject({
      currentMission: { date: '2027-01-08', completedCount: 1 },
      ownedSimulatorSessionId: RUNNING_SIMULATOR_ID,
      activeSessions: [
        { mode: 'mission' },
        { id: PRACTICE_SESSION_ID, currentIndex: 1 },
        {
          id: RUNNING_SIMULATOR_ID,
          deadlineAt: '2027-01-08T04:40:00.000Z',
          flags: ['R8-1-001'],
          responses: [{ questionId: 'R8-1-001', chosenIndex: 2 }],
        },
      ],
    });
  });

  it('restores the history, with a session that fills two chunks', async () => {
    const { studyRecords } = await openFixture();

    const detail = await studyRecords.findSessionDetail(SUBMITTED_SIMULATOR_ID);

    expect(detail?.answers.size).toBe(51);
    expect(detail?.answers.get('R3-1-061')?.chosenIndex).toBeNull();
    expect(await studyRecords.listAnswers()).toHaveLength(53);
    expect(await studyRecords.listSessions()).toHaveLength(5);
  });

  it('derives the stored id for a repeated answer, and so ignores it', async () => {
    const { recordAnswers } = (await openFixture()).studyRecords;

    const newAnswers = await recordAnswers.execute(PRACTICE_SESSION_ID, [
      createAnswerInput('R8-2-001', true),
    ]);

    expect(newAnswers).toEqual([]);
  });

  it('restores the sync checkpoint and the records that await upload', async () => {
    const { replica } = (await openFixture()).studyRecords;

    const { cursor, generation, lastSyncAt } = await replica.readCheckpoint();

    expect([cursor, generation, lastSyncAt]).toEqual([
      'opaque-cursor',
      1,
      '2027-01-07T04:00:00.000Z',
    ]);
    expect((await replica.readDirtyBatch(500)).sources).toHaveLength(8);
  });

  it('restores the records of the account that signed in earlier', async () => {
    const { studyRecords } = await openFixture();

    await studyRecords.replica.activateAccount('https://issuer.example#hanako');

    expect(await studyRecords.listAnswers()).toMatchObject([
      { questionId: 'R4-1-001' },
    ]);
  });

  it.each(Object.keys(storedValues).filter(isTopLevelKey))(
    'is not opened or changed while the value of "%s" is corrupt',
    async key => {
      const device = createFixtureDevice();
      const expected = new Map(device.keyValueStore.values.set(key, '{"form'));

      await expect(openFixture(device)).rejects.toThrow(SyntaxError);

      expect(device.keyValueStore.values).toEqual(expected);
    },
  );

  it('opens offline as a Pro user with a mission and a running simulator', async () => {
    const phone = await TestPhone.create({ device: createFixtureDevice() });
    await phone.billing.setBehavior('error');

    await phone.launchApp();
    expect(
      await phone.screen.findByLabelText('今日のミッション、あと9問'),
    ).toBeVisible();

    await pressButton(phone, /^続きから、模擬試験 令和8年度 前期/);
    expect(await findQuestionId(phone)).toBe('R8-1-002');
  });
});
