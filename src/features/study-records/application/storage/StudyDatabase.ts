import { PersistedStore } from '../../../../shared/application/PersistedStore';
import type {
  Device,
  ReadableStore,
} from '../../../../shared/application/ports';
import { SerialQueue } from '../../../../shared/application/SerialQueue';
import { Store } from '../../../../shared/application/Store';
import { Dataset, type TransactionBody } from './Dataset';
import type { RecordKind, RecordTypes } from './layout';
import { readRecords, type StudySnapshot } from './snapshot';

interface Root {
  /** Part of every answer id. It is never sent, and is unrelated to the contribution's installId. */
  deviceId: string;
  activeDatasetId: string;
  /** Undefined for a guest. */
  activeAccountKey?: string;
  /** Dataset ids of the other accounts that have signed in, by account key. */
  inactiveDatasetIds: Record<string, string>;
  /** Replaced datasets whose keys may still be stored. */
  obsoleteDatasetIds: string[];
}

/** Serialises all access to the active dataset, and switches between datasets. */
export class StudyDatabase {
  private readonly queue = new SerialQueue();
  private readonly snapshotStore: Store<StudySnapshot>;

  private constructor(
    private readonly device: Device,
    private readonly root: PersistedStore<Root>,
    private dataset: Dataset,
  ) {
    this.snapshotStore = new Store(dataset.snapshot);
  }

  static async open(device: Device): Promise<StudyDatabase> {
    const initialRoot: Root = {
      deviceId: device.idGenerator.createRandomId(),
      activeDatasetId: device.idGenerator.createRandomId(),
      inactiveDatasetIds: {},
      obsoleteDatasetIds: [],
    };
    const root = await PersistedStore.open(
      device.keyValueStore,
      'study',
      initialRoot,
    );
    if (root.getState() === initialRoot) {
      // Stores the new ids before any record refers to them.
      await root.updateState(() => ({ ...initialRoot }));
    }
    const dataset = await Dataset.open(
      device.keyValueStore,
      root.getState().activeDatasetId,
    );
    const database = new StudyDatabase(device, root, dataset);
    await database.removeObsoleteDatasets();
    return database;
  }

  get snapshots(): ReadableStore<StudySnapshot> {
    return this.snapshotStore;
  }

  get deviceId(): string {
    return this.root.getState().deviceId;
  }

  /** The account that owns the active dataset; undefined for a guest. */
  get accountKey(): string | undefined {
    return this.root.getState().activeAccountKey;
  }

  runTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
    return this.queue.runTask(async () => {
      const result = await this.dataset.runTransaction(body);
      this.snapshotStore.setState(this.dataset.snapshot);
      return result;
    });
  }

  /** Reads every record of `kind` outside the queue, so a long history delays no answer. */
  async listRecords<Kind extends RecordKind>(
    kind: Kind,
  ): Promise<RecordTypes[Kind][]> {
    const { store, chunkKeys } = await this.queue.runTask(async () => ({
      store: this.dataset.store,
      chunkKeys: await this.dataset.store.listKeys(`${kind}/`),
    }));
    return readRecords(store, chunkKeys);
  }

  /**
   * The first account adopts the guest's records. Any other account has its own dataset.
   * Without `accountKey`, the active dataset becomes the guest's.
   */
  activateAccount(accountKey: string | undefined): Promise<void> {
    return this.queue.runTask(async () => {
      const { activeAccountKey, activeDatasetId, inactiveDatasetIds } =
        this.root.getState();
      if (activeAccountKey === undefined || accountKey === undefined) {
        await this.activateDataset(this.dataset, {
          activeAccountKey: accountKey,
        });
      } else if (activeAccountKey !== accountKey) {
        const { [accountKey]: datasetId, ...otherDatasetIds } =
          inactiveDatasetIds;
        await this.activateDataset(await this.openDataset(datasetId), {
          activeAccountKey: accountKey,
          inactiveDatasetIds: {
            ...otherDatasetIds,
            [activeAccountKey]: activeDatasetId,
          },
        });
      }
    });
  }

  /**
   * Replaces the active dataset with a new one that `fillDataset` prepares. One write switches
   * between them, so an interruption leaves either all of the old records or none.
   */
  replaceDataset(
    fillDataset: (next: Dataset, previous: Dataset) => Promise<void>,
  ): Promise<void> {
    return this.queue.runTask(async () => {
      const { activeDatasetId, obsoleteDatasetIds } = this.root.getState();
      const nextDataset = await this.openDataset();
      await fillDataset(nextDataset, this.dataset);
      await this.activateDataset(nextDataset, {
        obsoleteDatasetIds: [...obsoleteDatasetIds, activeDatasetId],
      });
      await this.removeObsoleteDatasets();
    });
  }

  private openDataset(
    datasetId = this.device.idGenerator.createRandomId(),
  ): Promise<Dataset> {
    return Dataset.open(this.device.keyValueStore, datasetId);
  }

  private async activateDataset(
    dataset: Dataset,
    rootChanges: Partial<Root>,
  ): Promise<void> {
    await this.root.updateState(root => ({
      ...root,
      ...rootChanges,
      activeDatasetId: dataset.snapshot.datasetId,
    }));
    this.dataset = dataset;
    this.snapshotStore.setState(dataset.snapshot);
  }

  private async removeObsoleteDatasets(): Promise<void> {
    for (const datasetId of this.root.getState().obsoleteDatasetIds) {
      await Dataset.remove(this.device.keyValueStore, datasetId);
      await this.root.updateState(root => ({
        ...root,
        obsoleteDatasetIds: root.obsoleteDatasetIds.filter(
          id => id !== datasetId,
        ),
      }));
    }
  }
}
