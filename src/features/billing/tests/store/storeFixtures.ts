import type { PlanKind } from '../../domain/Entitlement';
import type { StoreTransaction } from '../../infrastructure/NativeStoreBilling';
import { STORE_PRODUCTS } from '../../infrastructure/storeEntitlement';

export function createTransaction(
  kind: PlanKind,
  overrides: Partial<StoreTransaction> = {},
): StoreTransaction {
  return {
    id: `${kind}-transaction`,
    productId: STORE_PRODUCTS[kind].id,
    state: 'purchased',
    isFinished: true,
    ...overrides,
  };
}
