import axios from 'axios';
import fc from 'fast-check';
import type { ApiSchemas } from '../../../src/shared/api/schemas';
import { isLater } from '../../../src/shared/domain/time';
import { setUpSyncFixture } from '../support/setUpSyncFixture';
import type { SyncClient } from '../support/SyncClient';
import { listStateEdits, toAnswerEdit } from './applyEdit';
import type { EditLog, StoredEdit } from './EditLog';
import { historyArbitrary } from './history';
import { HistoryRunner } from './HistoryRunner';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 30);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 120_000 + HISTORY_COUNT * 5000;

const fixture = setUpSyncFixture();

async function fetchDeletedAt({ authAdapters }: SyncClient) {
  const { data } = await axios.get<ApiSchemas['SyncPullResponse']>(
    `${fixture.backend.apiUrl}/v1/sync`,
    {
      headers: {
        Authorization: `Bearer ${authAdapters.tokenStore.tokens?.accessToken}`,
      },
    },
  );
  return data.deletedAt;
}

/** An answer must be stored itself; a bookmark or a swipe may be superseded. */
function isCoveredBy(edit: StoredEdit, stored: StoredEdit): boolean {
  return (
    stored.type === edit.type &&
    stored.questionId === edit.questionId &&
    (edit.type === 'answer'
      ? stored.value === edit.value
      : !isLater(edit.timestamp, stored.timestamp))
  );
}

async function assertConverged(clients: SyncClient[], editLog: EditLog) {
  const newDevice = await fixture.createClient();
  await newDevice.syncRecords();
  const expected = await newDevice.readRecords();
  for (const client of clients) {
    expect(await client.readRecords()).toEqual(expected);
  }

  const states = Object.values(expected.states);
  for (const { questionId, attempts } of states) {
    expect(
      expected.answers.filter(answer => answer.questionId === questionId),
    ).toHaveLength(attempts);
  }

  const deletedAt = await fetchDeletedAt(newDevice);
  const storedEdits = [
    ...expected.answers.map(toAnswerEdit),
    ...states.flatMap(listStateEdits),
  ];
  for (const edit of editLog.listRequiredEdits(deletedAt)) {
    const matchCount = storedEdits.filter(stored =>
      isCoveredBy(edit, stored),
    ).length;
    expect({ edit, matchCount }).toEqual({ edit, matchCount: 1 });
  }
  expect(editLog.listPermittedEdits(deletedAt)).toEqual(
    expect.arrayContaining(storedEdits),
  );
}

test(
  'three clients converge, with no edit lost, doubled or restored after a deletion',
  async () => {
    const property = fc
      .asyncProperty(historyArbitrary, async ({ clockSkewsMs, steps }) => {
        const proxies = await Promise.all(
          clockSkewsMs.map(() => fixture.startProxy()),
        );
        const clients = await Promise.all(
          proxies.map(proxy => fixture.createClient(proxy.url)),
        );
        const runner = new HistoryRunner(clients, proxies, clockSkewsMs);
        await runner.syncAllClients();

        for (const step of steps) {
          await runner.runStep(step);
        }

        // The first round uploads every edit, and the second delivers it.
        await runner.syncAllClients();
        await runner.syncAllClients();
        await assertConverged(clients, runner.editLog);
      })
      .afterEach(() => fixture.resetDevices());

    await fc.assert(property, {
      seed: SEED,
      numRuns: HISTORY_COUNT,
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);
