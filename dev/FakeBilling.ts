import {
  NO_ENTITLEMENT,
  type BillingService,
  type Entitlement,
  type PlanKind,
  type Product,
  type PurchaseOutcome,
} from '../src/features/billing';
import { PersistedStore } from '../src/shared/application/PersistedStore';
import type {
  Clock,
  KeyValueStore,
  Unsubscribe,
} from '../src/shared/application/ports';
import { MS_PER_DAY, toTimestamp } from '../src/shared/domain/time';

export const BILLING_PERIOD_MS = 30 * MS_PER_DAY;

/** How a purchase ends. With `error`, every other store call fails too. */
export type StoreBehavior = 'success' | 'cancel' | 'error' | 'pending';

interface StoreState {
  behavior: StoreBehavior;
  clockOffsetMs: number;
  purchase?: { kind: PlanKind; time: number };
  pendingKind?: PlanKind;
}

const INITIAL_STATE: StoreState = { behavior: 'success', clockOffsetMs: 0 };

/** A store that charges nothing. Its monthly plan does not renew. */
export class FakeBilling implements BillingService {
  readonly managementUrl = 'https://example.com/subscriptions';

  private constructor(
    readonly state: PersistedStore<StoreState>,
    private readonly deviceClock: Clock,
  ) {}

  static async open(
    keyValueStore: KeyValueStore,
    deviceClock: Clock,
  ): Promise<FakeBilling> {
    const state = await PersistedStore.open(
      keyValueStore,
      'fakeBilling',
      INITIAL_STATE,
    );
    return new FakeBilling(state, deviceClock);
  }

  async getProducts(): Promise<Product[]> {
    this.assertAvailable();
    return [
      { kind: 'lifetime', displayPrice: '￥1,800' },
      { kind: 'monthly', displayPrice: '￥480' },
    ];
  }

  async purchase(kind: PlanKind): Promise<PurchaseOutcome> {
    this.assertAvailable();
    switch (this.state.getState().behavior) {
      case 'cancel':
        return { status: 'cancelled' };
      case 'pending':
        await this.changeState({ pendingKind: kind });
        return { status: 'pending' };
      default:
        await this.grantPlan(kind);
        return {
          status: 'purchased',
          entitlement: await this.getEntitlement(),
        };
    }
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    this.assertAvailable();
    const { purchase } = this.state.getState();
    if (purchase?.kind !== 'monthly') {
      return purchase ? { pro: true, kind: 'lifetime' } : NO_ENTITLEMENT;
    }
    const expiryTime = purchase.time + BILLING_PERIOD_MS;
    return {
      pro: this.getStoreTime() < expiryTime,
      kind: 'monthly',
      expiresAt: toTimestamp(expiryTime),
    };
  }

  subscribeToUpdates(listener: () => void): Unsubscribe {
    return this.state.subscribe(listener);
  }

  setBehavior(behavior: StoreBehavior): Promise<void> {
    return this.changeState({ behavior });
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.changeState({
      clockOffsetMs: this.state.getState().clockOffsetMs + durationMs,
    });
  }

  async approvePendingPurchase(): Promise<void> {
    const { pendingKind } = this.state.getState();
    if (pendingKind) {
      await this.grantPlan(pendingKind);
    }
  }

  resetStore(): Promise<void> {
    return this.state.updateState(() => INITIAL_STATE);
  }

  private grantPlan(kind: PlanKind): Promise<void> {
    return this.changeState({
      purchase: { kind, time: this.getStoreTime() },
      pendingKind: undefined,
    });
  }

  private getStoreTime(): number {
    return this.deviceClock.getTime() + this.state.getState().clockOffsetMs;
  }

  private changeState(changes: Partial<StoreState>): Promise<void> {
    return this.state.updateState(state => ({ ...state, ...changes }));
  }

  private assertAvailable(): void {
    if (this.state.getState().behavior === 'error') {
      throw new Error('Simulated store error');
    }
  }
}
