import { PersistedStore } from '../../../shared/application/PersistedStore';
import type {
  Device,
  ReadableStore,
  Unsubscribe,
} from '../../../shared/application/ports';
import {
  combineSubscriptions,
  subscribeToActivation,
} from '../../../shared/application/Store';
import { MS_PER_DAY } from '../../../shared/domain/time';
import type { RateApi } from './RateApi';

interface CachedRate {
  choiceCounts: number[];
  fetchTime: number;
}

interface CacheState {
  /** When the list of all rates was last fetched. */
  listFetchTime?: number;
  ratesByQuestionId: Record<string, CachedRate | undefined>;
}

/** Keeps every question's rate on the device. An entry is refreshed after 24 hours, and never evicted. */
export class RateCache {
  readonly changes: ReadableStore<unknown>;

  private constructor(
    private readonly store: PersistedStore<CacheState>,
    private readonly api: RateApi,
    private readonly device: Device,
  ) {
    this.changes = store;
  }

  static async open(device: Device, api: RateApi): Promise<RateCache> {
    const store = await PersistedStore.open<CacheState>(
      device.keyValueStore,
      'answerRates',
      { ratesByQuestionId: {} },
    );
    return new RateCache(store, api, device);
  }

  /** Refreshes the list now, on reconnect and on return to the foreground. */
  start(): Unsubscribe {
    // After a failure the cached rates stay in use until the next attempt.
    const refreshList = () => void this.refreshList().catch(() => undefined);
    refreshList();
    return combineSubscriptions([
      subscribeToActivation(this.device.connectivity, refreshList),
      subscribeToActivation(this.device.foreground, refreshList),
    ]);
  }

  findRate(questionId: string): CachedRate | undefined {
    const { listFetchTime, ratesByQuestionId } = this.store.getState();
    const rate = ratesByQuestionId[questionId];
    if (rate || listFetchTime === undefined) {
      return rate;
    }
    return { choiceCounts: [0, 0, 0, 0], fetchTime: listFetchTime };
  }

  isFresh(fetchTime: number | undefined): boolean {
    return (
      fetchTime !== undefined &&
      Math.abs(this.device.clock.getTime() - fetchTime) < MS_PER_DAY
    );
  }

  /** One request for all questions, so that requests do not reveal which ones a user reviews. */
  async refreshList(): Promise<void> {
    if (
      !this.device.connectivity.getState() ||
      this.isFresh(this.store.getState().listFetchTime)
    ) {
      return;
    }
    const rates = await this.api.listRates();
    const fetchTime = this.device.clock.getTime();
    await this.store.updateState(() => ({
      listFetchTime: fetchTime,
      ratesByQuestionId: Object.fromEntries(
        rates.map(({ questionId, choiceCounts }) => [
          questionId,
          { choiceCounts, fetchTime },
        ]),
      ),
    }));
  }

  async refreshRate(questionId: string): Promise<CachedRate> {
    const { choiceCounts } = await this.api.getRate(questionId);
    const rate = { choiceCounts, fetchTime: this.device.clock.getTime() };
    await this.store.updateState(state => ({
      ...state,
      ratesByQuestionId: { ...state.ratesByQuestionId, [questionId]: rate },
    }));
    return rate;
  }
}
