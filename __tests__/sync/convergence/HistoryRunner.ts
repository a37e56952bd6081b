import { setTimeout as sleep } from 'node:timers/promises';
import type { FaultProxy } from '../../utils/backend/FaultProxy';
import type { SyncClient } from '../support/SyncClient';
import { applyEdit } from './applyEdit';
import { EditLog } from './EditLog';
import type { Edit, Step } from './history';

// Keeps `deletedAt` apart from the timestamps of the edits before and after it.
const DELETION_GAP_MS = 2;

const INJECTED_FAILURE_PATTERN =
  /"offline"|Network Error|Simulated write failure/;

function ignoreInjectedFailure(error: Error): void {
  if (!INJECTED_FAILURE_PATTERN.test(error.message)) {
    throw error;
  }
}

/** Runs steps on real clients, and mirrors them in `editLog`. The arrays share one index. */
export class HistoryRunner {
  readonly editLog = new EditLog();

  constructor(
    private readonly clients: SyncClient[],
    private readonly proxies: FaultProxy[],
    private readonly clockSkewsMs: number[],
  ) {}

  async runStep(step: Step): Promise<void> {
    await this.dispatchStep(step).catch(ignoreInjectedFailure);
    for (const proxy of this.proxies) {
      proxy.interceptor = undefined;
    }
  }

  /** Brings every client online and syncs each once, without faults. */
  async syncAllClients(): Promise<void> {
    for (const [clientIndex, client] of this.clients.entries()) {
      client.device.connectivity.setState(true);
      await this.syncClient(clientIndex);
    }
  }

  private async dispatchStep(step: Step): Promise<unknown> {
    if (step.type === 'syncConcurrently') {
      return Promise.all(
        this.clients.map((_, index) =>
          this.syncClient(index).catch(ignoreInjectedFailure),
        ),
      );
    }
    const { clientIndex } = step;
    const client = this.clients[clientIndex];
    const { connectivity, keyValueStore } = client.device;
    switch (step.type) {
      case 'sync':
        this.proxies[clientIndex].interceptOnce(step.method, async () => {
          if (step.inFlightEdit) {
            await this.runEdit({ ...step.inFlightEdit, clientIndex });
          }
          return step.fault;
        });
        return this.syncClient(clientIndex);
      case 'delete':
        return this.runDeletion(step);
      case 'toggleConnectivity':
        return connectivity.setState(!connectivity.getState());
      case 'restart':
        return client.launchApp();
      case 'crashDuringSync':
        keyValueStore.remainingWriteCount = step.writeCount;
        return this.syncClient(clientIndex).finally(() => {
          keyValueStore.remainingWriteCount = Infinity;
          return client.launchApp();
        });
      default:
        return this.runEdit(step);
    }
  }

  private async runEdit(edit: Edit): Promise<void> {
    const { clientIndex } = edit;
    const client = this.clients[clientIndex];
    client.device.clock.time = Date.now() + this.clockSkewsMs[clientIndex];
    for (const storedEdit of await applyEdit(client, edit)) {
      this.editLog.recordEdit(clientIndex, storedEdit);
    }
  }

  private async runDeletion({
    clientIndex,
    fault,
  }: Extract<Step, { type: 'delete' }>): Promise<void> {
    this.proxies[clientIndex].interceptOnce('DELETE', () => {
      if (fault !== 'dropRequest') {
        this.editLog.recordServerDeletion();
      }
      return fault;
    });
    await sleep(DELETION_GAP_MS);
    await this.clients[clientIndex].sync
      .deleteStudyData()
      .finally(() => sleep(DELETION_GAP_MS));
    this.editLog.recordCompletion(clientIndex);
  }

  private async syncClient(clientIndex: number): Promise<void> {
    await this.clients[clientIndex].syncRecords();
    this.editLog.recordCompletion(clientIndex);
  }
}
