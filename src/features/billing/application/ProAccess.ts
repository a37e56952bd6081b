import { PersistedStore } from '../../../shared/application/PersistedStore';
import type { Device, Unsubscribe } from '../../../shared/application/ports';
import { SerialQueue } from '../../../shared/application/SerialQueue';
import {
  combineSubscriptions,
  Store,
  subscribeToActivation,
} from '../../../shared/application/Store';
import {
  isEntitlementActive,
  NO_ENTITLEMENT,
  type Entitlement,
  type PlanKind,
} from '../domain/Entitlement';
import type { BillingService, PurchaseOutcome } from './BillingService';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

interface ProStatus {
  isPro: boolean;
  entitlement: Entitlement;
}

/** Decides whether the user has Pro, from the store's entitlement or its cached copy. */
export class ProAccess {
  readonly status: Store<ProStatus>;
  // A query that started before a purchase must not overwrite its result.
  private readonly queue = new SerialQueue();

  private constructor(
    readonly billingService: BillingService,
    private readonly cache: PersistedStore<Entitlement>,
    private readonly device: Device,
  ) {
    this.status = new Store(this.getStatus(cache.getState()));
  }

  static async open(
    device: Device,
    billingService: BillingService,
  ): Promise<ProAccess> {
    const cache = await PersistedStore.open(
      device.keyValueStore,
      'entitlement',
      NO_ENTITLEMENT,
    );
    return new ProAccess(billingService, cache, device);
  }

  /** Refreshes now, on return to the foreground, on a store update and at expiry. */
  start(): Unsubscribe {
    const refreshEntitlement = () => void this.refreshEntitlement();
    const timer = setInterval(() => {
      const { isPro, entitlement } = this.status.getState();
      if (isPro && !this.getStatus(entitlement).isPro) {
        refreshEntitlement();
      }
    }, EXPIRY_CHECK_INTERVAL_MS);
    refreshEntitlement();
    return combineSubscriptions([
      () => clearInterval(timer),
      subscribeToActivation(this.device.foreground, refreshEntitlement),
      this.billingService.subscribeToUpdates(refreshEntitlement),
    ]);
  }

  /** A failed store query keeps the last entitlement, which then lasts until its `expiresAt`. */
  refreshEntitlement(): Promise<void> {
    return this.queue.runTask(async () => {
      const entitlement = await this.billingService
        .getEntitlement()
        .catch(() => this.status.getState().entitlement);
      await this.applyEntitlement(entitlement);
    });
  }

  purchasePlan(kind: PlanKind): Promise<PurchaseOutcome['status']> {
    return this.queue.runTask(async () => {
      const outcome = await this.billingService.purchase(kind);
      if (outcome.status === 'purchased') {
        await this.applyEntitlement(outcome.entitlement);
      }
      return outcome.status;
    });
  }

  restorePurchases(): Promise<ProStatus> {
    return this.queue.runTask(async () => {
      await this.applyEntitlement(await this.billingService.restore());
      return this.status.getState();
    });
  }

  private async applyEntitlement(entitlement: Entitlement): Promise<void> {
    // A full disk must not withhold a paid plan. The next refresh writes the cache again.
    await this.cache.updateState(() => entitlement).catch(() => undefined);
    this.status.setState(this.getStatus(entitlement));
  }

  private getStatus(entitlement: Entitlement): ProStatus {
    const time = this.device.clock.getTime();
    return { isPro: isEntitlementActive(entitlement, time), entitlement };
  }
}
