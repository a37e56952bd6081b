import { PersistedStore } from '../../../shared/application/PersistedStore';
import type {
  ReadableStore,
  Unsubscribe,
} from '../../../shared/application/ports';
import { SerialQueue } from '../../../shared/application/SerialQueue';
import { combineSubscriptions, Store } from '../../../shared/application/Store';
import { getSyncFailure, SyncError } from '../domain/SyncError';
import type { SyncState } from '../domain/syncStatus';
import type { SyncApi, SyncDependencies } from './ports';
import { subscribeToLocalWrites } from './subscribeToLocalWrites';
import { subscribeToRemoteChanges } from './subscribeToRemoteChanges';
import { subscribeToRetries } from './subscribeToRetries';
import { SyncRecordsUseCase } from './SyncRecordsUseCase';

/** Decides when to sync. Syncs, deletions and account switches run one at a time. */
export class SyncService {
  private readonly queue = new SerialQueue();
  private readonly stateStore = new Store<SyncState>({ isSyncing: false });
  private abortController = new AbortController();
  private queuedSync: Promise<void> | undefined;

  private constructor(
    private readonly dependencies: SyncDependencies,
    readonly signInPrompt: PersistedStore<{ isDismissed: boolean }>,
  ) {}

  static async open(dependencies: SyncDependencies): Promise<SyncService> {
    const signInPrompt = await PersistedStore.open(
      dependencies.device.keyValueStore,
      'signInPrompt',
      { isDismissed: false },
    );
    const service = new SyncService(dependencies, signInPrompt);
    await service.activateAccount();
    return service;
  }

  get state(): ReadableStore<SyncState> {
    return this.stateStore;
  }

  /** Syncs now, and automatically until the returned function is called. */
  start(): Unsubscribe {
    const { auth, device } = this.dependencies;
    let stopTriggers: Unsubscribe | undefined;
    const restartTriggers = () => {
      stopTriggers?.();
      stopTriggers = this.startTriggers();
      this.requestSync();
    };
    restartTriggers();
    return combineSubscriptions([
      // Entering the background syncs too, so that the last answer is not left behind.
      device.foreground.subscribe(restartTriggers),
      device.connectivity.subscribe(() => {
        this.abortSyncs();
        restartTriggers();
      }),
      auth.account.subscribe(() => {
        this.abortSyncs();
        this.changeState({ failure: undefined });
        restartTriggers();
      }),
      () => {
        stopTriggers?.();
        this.abortSyncs();
      },
    ]);
  }

  /** Resolves after a sync that starts after this call. Waiting callers share one sync. */
  syncRecords(): Promise<void> {
    const { signal } = this.abortController;
    this.queuedSync ??= this.queue.runTask(() => {
      this.queuedSync = undefined;
      return this.runSync(signal);
    });
    return this.queuedSync;
  }

  /** With an account, erases the local records only after the server has deleted its own. */
  deleteStudyData(): Promise<void> {
    const { auth, studyRecords } = this.dependencies;
    return this.queue.runTask(async () => {
      if (auth.account.getState().status === 'guest') {
        return studyRecords.replica.eraseRecords({});
      }
      const api = await this.openApi();
      const generation = await api.deleteRecords();
      const { lastSyncAt } = this.stateStore.getState();
      await studyRecords.replica.eraseRecords({ generation, lastSyncAt });
      this.changeState({ failure: undefined });
    });
  }

  /** For a deleted account: the device becomes a guest without records. */
  resetToGuest(): Promise<void> {
    const { auth, studyRecords } = this.dependencies;
    return this.queue.runTask(async () => {
      await studyRecords.replica.eraseRecords({});
      await auth.forgetAccount();
      await this.activateAccount();
    });
  }

  private readonly requestSync = (): void => {
    if (this.dependencies.auth.account.getState().status === 'signedIn') {
      // `state` reports the failure.
      this.syncRecords().catch(() => undefined);
    }
  };

  /** The triggers run only while the app is signed in, online and in the foreground. */
  private startTriggers(): Unsubscribe | undefined {
    const { dependencies, requestSync } = this;
    const { auth, device, studyRecords } = dependencies;
    const account = auth.account.getState();
    if (
      account.status !== 'signedIn' ||
      !device.connectivity.getState() ||
      !device.foreground.getState()
    ) {
      return undefined;
    }
    return combineSubscriptions([
      subscribeToLocalWrites(studyRecords, requestSync),
      subscribeToRemoteChanges(dependencies, account.key, requestSync),
      subscribeToRetries(this.stateStore, device.getRandom, requestSync),
    ]);
  }

  private abortSyncs(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.queuedSync = undefined;
  }

  private async runSync(signal: AbortSignal): Promise<void> {
    const { device, studyRecords } = this.dependencies;
    this.changeState({ isSyncing: true });
    try {
      const lastSyncAt = await new SyncRecordsUseCase(
        await this.openApi(signal),
        studyRecords.replica,
        device.clock,
      ).execute();
      this.changeState({ isSyncing: false, failure: undefined, lastSyncAt });
    } catch (error) {
      const failure = signal.aborted ? undefined : getSyncFailure(error);
      this.changeState({ isSyncing: false, failure });
      throw error;
    }
  }

  /** The API is bound to the owner of the active records, whoever signs in later. */
  private async openApi(signal?: AbortSignal): Promise<SyncApi> {
    const { device, createApi } = this.dependencies;
    const account = await this.activateAccount();
    if (account.status !== 'signedIn') {
      throw new SyncError('signedOut', `account.status is ${account.status}`);
    }
    if (!device.connectivity.getState()) {
      throw new SyncError('offline', 'device.connectivity is false');
    }
    return createApi(account.key, signal);
  }

  /** Switches to the records of the current account, and returns that account. */
  private async activateAccount() {
    const { auth, studyRecords } = this.dependencies;
    const { replica } = studyRecords;
    const account = auth.account.getState();
    const accountKey = account.status === 'guest' ? undefined : account.key;
    if (accountKey !== replica.getAccountKey()) {
      await replica.activateAccount(accountKey);
    }
    const { lastSyncAt } = await replica.readCheckpoint();
    this.changeState({ lastSyncAt });
    return account;
  }

  private changeState(changes: Partial<SyncState>): void {
    this.stateStore.setState({ ...this.stateStore.getState(), ...changes });
  }
}
