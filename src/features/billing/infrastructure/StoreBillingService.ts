import type { Clock, Unsubscribe } from '../../../shared/application/ports';
import type {
  BillingService,
  Product,
  PurchaseOutcome,
} from '../application/BillingService';
import type { Entitlement, PlanKind } from '../domain/Entitlement';
import type { Spec, StoreTransaction } from './NativeStoreBilling';
import { deriveEntitlement, STORE_PRODUCTS } from './storeEntitlement';

const MANAGEMENT_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: `https://play.google.com/store/account/subscriptions?sku=${STORE_PRODUCTS.monthly.id}&package=jp.dobotore.app`,
};

export class StoreBillingService implements BillingService {
  readonly managementUrl: string;

  constructor(
    private readonly nativeModule: Spec,
    platform: 'ios' | 'android',
    private readonly clock: Clock,
  ) {
    this.managementUrl = MANAGEMENT_URLS[platform];
  }

  getProducts(): Promise<Product[]> {
    return Promise.all([
      this.getProduct('lifetime'),
      this.getProduct('monthly'),
    ]);
  }

  async purchase(kind: PlanKind): Promise<PurchaseOutcome> {
    const { id, type } = STORE_PRODUCTS[kind];
    const result = await this.nativeModule.purchaseProduct(id, type);
    if (result.status === 'cancelled') {
      return { status: 'cancelled' };
    }
    if (result.status === 'deferred') {
      return { status: 'pending' };
    }

    // A failed query must not hide a purchase that the user has just paid for.
    const ownedTransactions = await this.nativeModule
      .getTransactions()
      .catch(() => []);
    const transactions = [...result.transactions, ...ownedTransactions];
    const productTransactions = transactions.filter(
      ({ productId }) => productId === id,
    );
    if (deriveEntitlement(productTransactions, this.clock.getTime()).pro) {
      return {
        status: 'purchased',
        entitlement: this.processTransactions(transactions),
      };
    }
    const states = productTransactions.map(({ state }) => state);
    if (states.includes('pending')) {
      return { status: 'pending' };
    }
    throw new Error(
      `Purchase of ${id} granted no entitlement: status ${result.status}, transaction states [${states}].`,
    );
  }

  async restore(): Promise<Entitlement> {
    await this.nativeModule.syncTransactions();
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    return this.processTransactions(await this.nativeModule.getTransactions());
  }

  subscribeToUpdates(listener: () => void): Unsubscribe {
    const subscription = this.nativeModule.onTransactionsUpdated(listener);
    return () => subscription.remove();
  }

  private async getProduct(kind: PlanKind): Promise<Product> {
    const { id, type } = STORE_PRODUCTS[kind];
    const displayPrice = await this.nativeModule.getDisplayPrice(id, type);
    return { kind, displayPrice };
  }

  private processTransactions(transactions: StoreTransaction[]): Entitlement {
    const unfinishedIds = transactions
      .filter(({ state }) => state === 'purchased' || state === 'revoked')
      .filter(({ isFinished }) => !isFinished)
      .map(({ id }) => id);
    // Google Play refunds a purchase that stays unacknowledged for three days.
    // After a failure the transaction is still unfinished, so the next query retries.
    void Promise.allSettled(
      [...new Set(unfinishedIds)].map(id =>
        this.nativeModule.finishTransaction(id),
      ),
    );
    return deriveEntitlement(transactions, this.clock.getTime());
  }
}
