import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type ProductType = 'oneTime' | 'subscription';

/** A StoreKit transaction or a Play purchase. Times are milliseconds since the Unix epoch. */
export type StoreTransaction = {
  /** The transaction id on iOS, the purchase token on Android. */
  id: string;
  productId: string;
  /** `unverified` and `revoked` occur on iOS only, `pending` and `suspended` on Android only. */
  state: 'purchased' | 'unverified' | 'revoked' | 'pending' | 'suspended';
  /** Finished on iOS, acknowledged on Android. */
  isFinished: boolean;
  /** iOS subscriptions only. */
  expirationTime?: number;
  /** iOS subscriptions in their billing grace period only. */
  gracePeriodExpirationTime?: number;
};

export type PurchaseResult = {
  /** `deferred` occurs on iOS only, `alreadyOwned` on Android only. */
  status: 'completed' | 'cancelled' | 'deferred' | 'alreadyOwned';
  /** Empty unless `status` is `completed`. */
  transactions: StoreTransaction[];
};

/** Relays StoreKit 2 and Play Billing. Every method rejects on a store error. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string, productType: ProductType): Promise<string>;
  purchaseProduct(
    productId: string,
    productType: ProductType,
  ): Promise<PurchaseResult>;
  /** The account's current transactions, and every unfinished one. */
  getTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Calls `AppStore.sync()`, which prompts for the user's password. Does nothing on Android. */
  syncTransactions(): Promise<void>;
  /** Emitted when a transaction changes outside `purchaseProduct`. */
  readonly onTransactionsUpdated: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
