import { MS_PER_DAY, toTimestamp } from '../../../shared/domain/time';
import {
  NO_ENTITLEMENT,
  type Entitlement,
  type PlanKind,
} from '../domain/Entitlement';
import type { ProductType, StoreTransaction } from './NativeStoreBilling';

/** The ids are the same in App Store Connect and the Play Console. */
export const STORE_PRODUCTS: Record<
  PlanKind,
  { id: string; type: ProductType }
> = {
  lifetime: { id: 'jp.dobotore.app.pro.lifetime', type: 'oneTime' },
  monthly: { id: 'jp.dobotore.app.pro.monthly', type: 'subscription' },
};

// Google Play lists only active subscriptions, and gives the client no expiry.
const PLAY_SUBSCRIPTION_VALIDITY_MS = 7 * MS_PER_DAY;

function getExpirationTime(
  { expirationTime, gracePeriodExpirationTime = 0 }: StoreTransaction,
  queryTime: number,
): number {
  return expirationTime === undefined
    ? queryTime + PLAY_SUBSCRIPTION_VALIDITY_MS
    : Math.max(expirationTime, gracePeriodExpirationTime);
}

/** The entitlement that `transactions`, read from the store at `queryTime`, grant. */
export function deriveEntitlement(
  transactions: readonly StoreTransaction[],
  queryTime: number,
): Entitlement {
  const listPurchases = (kind: PlanKind) =>
    transactions.filter(
      ({ productId, state }) =>
        productId === STORE_PRODUCTS[kind].id && state === 'purchased',
    );

  if (listPurchases('lifetime').length > 0) {
    return { pro: true, kind: 'lifetime' };
  }
  const expirationTime = Math.max(
    ...listPurchases('monthly').map(transaction =>
      getExpirationTime(transaction, queryTime),
    ),
  );
  return expirationTime > queryTime
    ? { pro: true, kind: 'monthly', expiresAt: toTimestamp(expirationTime) }
    : NO_ENTITLEMENT;
}
