import type { Unsubscribe } from '../../../shared/application/ports';
import type { Entitlement, PlanKind } from '../domain/Entitlement';

export interface Product {
  kind: PlanKind;
  /** As the store formats it, with the currency. */
  displayPrice: string;
}

export type PurchaseOutcome =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store. Every method rejects on a store error. */
export interface BillingService {
  /** The store's page where the user manages or cancels a subscription. */
  readonly managementUrl: string;
  getProducts(): Promise<Product[]>;
  purchase(kind: PlanKind): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports a change outside `purchase`: a renewal, a refund or a pending payment that completes. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
