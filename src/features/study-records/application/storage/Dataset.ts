import type { KeyValueStore } from '../../../../shared/application/ports';
import { JsonStore } from './JsonStore';
import { loadSnapshot, type StudySnapshot } from './snapshot';
import { StudyTransaction } from './StudyTransaction';

export type TransactionBody<Result> = (
  transaction: StudyTransaction,
) => Promise<Result>;

function createStore(
  keyValueStore: KeyValueStore,
  datasetId: string,
): JsonStore {
  return new JsonStore(keyValueStore, `study/${datasetId}/`);
}

/** The study records of one account, or of the guest. */
export class Dataset {
  private constructor(
    readonly store: JsonStore,
    public snapshot: StudySnapshot,
  ) {}

  static async open(
    keyValueStore: KeyValueStore,
    datasetId: string,
  ): Promise<Dataset> {
    const store = createStore(keyValueStore, datasetId);
    return new Dataset(store, await loadSnapshot(store, datasetId));
  }

  static async remove(
    keyValueStore: KeyValueStore,
    datasetId: string,
  ): Promise<void> {
    const store = createStore(keyValueStore, datasetId);
    await store.removeValues(await store.listKeys(''));
  }

  /** The caller runs one transaction at a time. */
  async runTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
    const transaction = new StudyTransaction(this.store, this.snapshot);
    const result = await body(transaction);
    await transaction.commit();
    this.snapshot = transaction.snapshot;
    return result;
  }
}
