import { createAnswerRecord } from '../../../../__tests__/utils/studyFixtures';
import { SyncError } from '../domain/SyncError';
import { EMPTY_PAGE, openMockedSync, type MockedSync } from './openMockedSync';

const QUESTION_ID = 'R8-2-001';
const MS_PER_MINUTE = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTimers(durationMs = MS_PER_MINUTE) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts a signed-in service, and clears the calls of the sync at launch. */
async function startSignedIn() {
  const context = await openMockedSync();
  await context.auth.signIn();
  const stopSync = context.sync.start();
  await advanceTimers();
  expect(context.api.pullPage).toHaveBeenCalledTimes(1);
  context.api.pullPage.mockClear();
  return { ...context, stopSync };
}

test('a guest sends nothing', async () => {
  const { sync, studyRecords, api, streams } = await openMockedSync();
  sync.start();

  await studyRecords.setBookmark(QUESTION_ID, true);
  await advanceTimers();

  expect(api.pullPage).not.toHaveBeenCalled();
  expect(streams).toEqual([]);
});

test.each([
  ['a sign-in', ({ auth }: MockedSync) => auth.signIn()],
  ['a change event', ({ streams }: MockedSync) => streams[0].onEvent()],
])('%s starts one sync', async (_name, triggerSync) => {
  const context = await startSignedIn();

  await triggerSync(context);
  await advanceTimers();

  expect(context.api.pullPage).toHaveBeenCalledTimes(1);
});

test.each(['foreground', 'connectivity'] as const)(
  'the return of %s syncs and reopens the change stream',
  async storeName => {
    const { device, api, streams } = await startSignedIn();
    device[storeName].setState(false);
    await advanceTimers();
    expect(streams).toMatchObject([{ isOpen: false }]);
    api.pullPage.mockClear();

    device[storeName].setState(true);
    await advanceTimers();

    expect(api.pullPage).toHaveBeenCalledTimes(1);
    expect(streams).toMatchObject([{ isOpen: false }, { isOpen: true }]);
  },
);

test('a burst of writes is uploaded in one request', async () => {
  const { studyRecords, api } = await startSignedIn();

  await studyRecords.setBookmark(QUESTION_ID, true);
  await advanceTimers(200);
  await studyRecords.setBookmark('R8-2-002', true);
  await advanceTimers();

  expect(api.pushRecords).toHaveBeenCalledTimes(1);
  expect(api.pushRecords.mock.calls[0][1].questionStates).toHaveLength(2);
});

test('entering the background uploads a pending write at once', async () => {
  const { studyRecords, device, api } = await startSignedIn();
  await studyRecords.setBookmark(QUESTION_ID, true);

  device.foreground.setState(false);
  await advanceTimers(0);

  expect(api.pushRecords).toHaveBeenCalledTimes(1);
});

test('storing a pulled page starts no further sync', async () => {
  const { api, streams } = await startSignedIn();
  api.pullPage.mockResolvedValueOnce({
    ...EMPTY_PAGE,
    answerRecords: [createAnswerRecord()],
  });

  streams[0].onEvent();
  await advanceTimers();

  expect(api.pullPage).toHaveBeenCalledTimes(1);
});

test('a temporary failure is retried with a doubling, bounded delay until it succeeds', async () => {
  const { sync, api, device } = await startSignedIn();
  device.connectivity.setState(false);
  await advanceTimers();
  const delaysSec: number[] = [];
  let previousTime = Date.now();
  api.pullPage.mockImplementation(async () => {
    delaysSec.push((Date.now() - previousTime) / 1000);
    previousTime = Date.now();
    if (delaysSec.length < 8) {
      throw new SyncError('unavailable', 'status 503');
    }
    return EMPTY_PAGE;
  });
  device.getRandom = () => 1;

  device.connectivity.setState(true);
  await advanceTimers(10 * MS_PER_MINUTE);

  expect(delaysSec).toEqual([0, 1, 2, 4, 8, 16, 30, 30]);
  expect(sync.state.getState().failure).toBeUndefined();
});

test.each(['unauthorized', 'recordLimitExceeded'] as const)(
  '%s is not retried by a timer',
  async code => {
    const { api, streams } = await startSignedIn();
    api.pullPage.mockRejectedValue(new SyncError(code, 'simulated'));

    streams[0].onEvent();
    await advanceTimers();

    expect(api.pullPage).toHaveBeenCalledTimes(1);
  },
);

test.each([false, true])(
  'a closed stream reopens, with a new token only if isTokenRejected (%p)',
  async isTokenRejected => {
    const { streams } = await startSignedIn();

    streams[0].onClose(isTokenRejected);
    await advanceTimers();

    expect(streams).toHaveLength(2);
    expect(streams[1].accessToken !== streams[0].accessToken).toBe(
      isTokenRejected,
    );
  },
);

test('the stream reopens after a failed token refresh', async () => {
  const { streams, authorizationClient } = await startSignedIn();
  authorizationClient.refreshTokens.mockRejectedValueOnce(new Error('Offline'));

  streams[0].onClose(true);
  await advanceTimers();

  expect(streams).toHaveLength(2);
});

test('a stopped service leaves no timer or stream', async () => {
  const { studyRecords, streams, stopSync } = await startSignedIn();
  await studyRecords.setBookmark(QUESTION_ID, true);
  streams[0].onClose(false);

  stopSync();

  expect(jest.getTimerCount()).toBe(0);
  expect(streams).toMatchObject([{ isOpen: false }]);
});

test('the last sync time survives a relaunch', async () => {
  const { device } = await startSignedIn();

  const { sync } = await openMockedSync(device);

  expect(sync.state.getState().lastSyncAt).toBe('2027-01-08T03:00:00.000Z');
});
