import {
  createTestDevice,
  type TestDevice,
} from '../../../../__tests__/utils/createTestDevice';
import {
  answerQuestions,
  bank,
  createAnswerInput,
  listQuestionIds,
  openStudyRecords,
} from '../../../../__tests__/utils/studyFixtures';

/** A device on which the whole bank was answered `sessionCount` times. */
async function createHistory(sessionCount: number): Promise<TestDevice> {
  const device = createTestDevice();
  const records = await openStudyRecords(device);
  const results = Object.fromEntries(
    bank.questions.map(({ id }) => [id, false]),
  );
  for (let index = 0; index < sessionCount; index++) {
    await answerQuestions(records, results, 'review');
  }
  return device;
}

/** The number of bytes that `runOperation` reads and writes. */
async function measureStorageAccess(
  { keyValueStore }: TestDevice,
  runOperation: () => Promise<unknown>,
): Promise<number> {
  const spies = (['getMany', 'getAllKeys', 'setMany'] as const).map(method =>
    jest.spyOn(keyValueStore, method).mockClear(),
  );
  await runOperation();
  const transferredValues = await Promise.all(
    spies.flatMap(({ mock }) => [
      mock.calls,
      ...mock.results.map(result => result.value),
    ]),
  );
  return Buffer.byteLength(JSON.stringify(transferredValues));
}

function measureLaunch(device: TestDevice): Promise<number> {
  return measureStorageAccess(device, () => openStudyRecords(device));
}

async function measureAnswer(device: TestDevice): Promise<number> {
  const { startSession, recordAnswers } = await openStudyRecords(device);
  const { id } = await startSession.execute({
    mode: 'practice',
    questionIds: listQuestionIds('R8-2'),
  });
  return measureStorageAccess(device, () =>
    recordAnswers.execute(id, [createAnswerInput('R8-2-001', true)]),
  );
}

describe('with eight times the history', () => {
  let shortHistory: TestDevice;
  let longHistory: TestDevice;

  beforeAll(async () => {
    shortHistory = await createHistory(1);
    longHistory = await createHistory(8);
  });

  it('no stored value exceeds 256 KB', () => {
    const oversizedKeys = [...longHistory.keyValueStore.values]
      .filter(([, value]) => Buffer.byteLength(value) > 256 * 1024)
      .map(([key]) => key);

    expect(oversizedKeys).toEqual([]);
  });

  it('a launch reads no more bytes', async () => {
    expect(await measureLaunch(longHistory)).toBe(
      await measureLaunch(shortHistory),
    );
  });

  it('an answer reads and writes no more bytes', async () => {
    expect(await measureAnswer(longHistory)).toBe(
      await measureAnswer(shortHistory),
    );
  });
});
