import { PersistedStore } from '../../../shared/application/PersistedStore';
import type {
  Device,
  ReadableStore,
  Unsubscribe,
} from '../../../shared/application/ports';
import { SerialQueue } from '../../../shared/application/SerialQueue';
import { subscribeToActivation } from '../../../shared/application/Store';
import type { Contribution, ContributionApi } from './ContributionApi';

const MAX_QUEUE_LENGTH = 500;

type Answer = Pick<Contribution, 'questionId' | 'chosenIndex' | 'correct'>;

interface ContributionState {
  contributeAnonymous: boolean;
  installId: string;
  /** Oldest first. Always empty while `contributeAnonymous` is false. */
  queue: Omit<Contribution, 'installId'>[];
}

/** Sends answers anonymously for the everyone's-rate, while the user has opted in. */
export class ContributionService {
  readonly settings: ReadableStore<{ contributeAnonymous: boolean }>;
  private readonly sender = new SerialQueue();

  private constructor(
    private readonly store: PersistedStore<ContributionState>,
    private readonly api: ContributionApi,
    private readonly device: Device,
  ) {
    this.settings = store;
  }

  static async open(
    device: Device,
    api: ContributionApi,
  ): Promise<ContributionService> {
    const store = await PersistedStore.open<ContributionState>(
      device.keyValueStore,
      'contribution',
      {
        contributeAnonymous: false,
        installId: device.idGenerator.createRandomId(),
        queue: [],
      },
    );
    return new ContributionService(store, api, device);
  }

  /** Sends the queue now and on every reconnect. */
  start(): Unsubscribe {
    void this.sendQueue();
    return subscribeToActivation(this.device.connectivity, () => {
      void this.sendQueue();
    });
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    return this.store.updateState(state => ({
      ...state,
      contributeAnonymous: isEnabled,
      queue: isEnabled ? state.queue : [],
    }));
  }

  clearQueue(): Promise<void> {
    return this.store.updateState(state => ({ ...state, queue: [] }));
  }

  /** Resolves when the answer is queued, before it is sent. */
  async queueAnswer({
    questionId,
    chosenIndex,
    correct,
  }: Answer): Promise<void> {
    const { appVersion } = this.device;
    const item = { questionId, chosenIndex, correct, appVersion };
    await this.store.updateState(state =>
      state.contributeAnonymous
        ? { ...state, queue: [...state.queue, item].slice(-MAX_QUEUE_LENGTH) }
        : state,
    );
    void this.sendQueue();
  }

  /** Never rejects: what is not removed is sent again, and the server counts it once. */
  sendQueue(): Promise<void> {
    return this.sender
      .runTask(() => this.sendUntilFailure())
      .catch(() => undefined);
  }

  private async sendUntilFailure(): Promise<void> {
    while (
      this.device.connectivity.getState() &&
      this.store.getState().queue.length > 0
    ) {
      const { installId, queue } = this.store.getState();
      const outcome = await this.api.sendContribution({
        installId,
        ...queue[0],
      });
      if (outcome === 'failed') {
        return;
      }
      await this.store.updateState(state => ({
        ...state,
        queue: state.queue.filter(item => item !== queue[0]),
      }));
    }
  }
}
