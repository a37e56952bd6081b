import { DeviceEventEmitter } from 'react-native';
import { ManualClock } from '../../../../../__tests__/utils/createTestDevice';
import type {
  PurchaseResult,
  Spec,
  StoreTransaction,
} from '../../infrastructure/NativeStoreBilling';
import { StoreBillingService } from '../../infrastructure/StoreBillingService';
import { createTransaction } from './storeFixtures';

const LIFETIME = { pro: true, kind: 'lifetime' };
const STORE_ERROR = new Error('store unavailable');
const UPDATE_EVENT = 'transactionsUpdated';

interface StoreState {
  ownedTransactions?: StoreTransaction[];
  purchaseStatus?: PurchaseResult['status'];
  purchasedTransactions?: StoreTransaction[];
}

function createService({
  ownedTransactions = [],
  purchaseStatus = 'completed',
  purchasedTransactions = [],
}: StoreState = {}) {
  const nativeModule = {
    getDisplayPrice: async (_productId, productType) =>
      productType === 'oneTime' ? '¥2,000' : '¥400',
    purchaseProduct: jest.fn(async () => ({
      status: purchaseStatus,
      transactions: purchasedTransactions,
    })),
    getTransactions: jest.fn(async () => ownedTransactions),
    finishTransaction: jest.fn(async () => {}),
    syncTransactions: jest.fn(async () => {}),
    onTransactionsUpdated: listener =>
      DeviceEventEmitter.addListener(UPDATE_EVENT, listener),
  } satisfies Spec;
  const service = new StoreBillingService(
    nativeModule,
    'android',
    new ManualClock(),
  );
  return { service, nativeModule };
}

describe('getProducts', () => {
  it('returns the store price of each plan', async () => {
    await expect(createService().service.getProducts()).resolves.toEqual([
      { kind: 'lifetime', displayPrice: '¥2,000' },
      { kind: 'monthly', displayPrice: '¥400' },
    ]);
  });
});

describe('purchase', () => {
  it('requests the store product of the plan', async () => {
    const { service, nativeModule } = createService({
      purchaseStatus: 'cancelled',
    });

    await service.purchase('monthly');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(
      'jp.dobotore.app.pro.monthly',
      'subscription',
    );
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['deferred', 'pending'],
  ] as const)('reports a %s purchase as %s', async (purchaseStatus, status) => {
    const { service } = createService({ purchaseStatus });

    await expect(service.purchase('lifetime')).resolves.toEqual({ status });
  });

  it('reports an unpaid Google Play purchase as pending to a monthly subscriber', async () => {
    const { service } = createService({
      ownedTransactions: [createTransaction('monthly')],
      purchasedTransactions: [
        createTransaction('lifetime', { state: 'pending' }),
      ],
    });

    await expect(service.purchase('lifetime')).resolves.toEqual({
      status: 'pending',
    });
  });

  it('grants a completed purchase when the following query fails', async () => {
    const { service, nativeModule } = createService({
      purchasedTransactions: [createTransaction('lifetime')],
    });
    nativeModule.getTransactions.mockRejectedValue(STORE_ERROR);

    await expect(service.purchase('lifetime')).resolves.toEqual({
      status: 'purchased',
      entitlement: LIFETIME,
    });
  });

  it('grants a product that the account already owns', async () => {
    const { service } = createService({
      purchaseStatus: 'alreadyOwned',
      ownedTransactions: [createTransaction('lifetime')],
    });

    await expect(service.purchase('lifetime')).resolves.toEqual({
      status: 'purchased',
      entitlement: LIFETIME,
    });
  });

  it('keeps lifetime after a monthly purchase', async () => {
    const { service } = createService({
      ownedTransactions: [createTransaction('lifetime')],
      purchasedTransactions: [createTransaction('monthly')],
    });

    await expect(service.purchase('monthly')).resolves.toMatchObject({
      entitlement: LIFETIME,
    });
  });

  it('rejects an unverified purchase', async () => {
    const { service } = createService({
      purchasedTransactions: [
        createTransaction('lifetime', { state: 'unverified' }),
      ],
    });

    await expect(service.purchase('lifetime')).rejects.toThrow('[unverified]');
  });

  it('finishes a transaction once when the query also returns it', async () => {
    const transaction = createTransaction('lifetime', { isFinished: false });
    const { service, nativeModule } = createService({
      ownedTransactions: [transaction],
      purchasedTransactions: [transaction],
    });

    await service.purchase('lifetime');

    expect(nativeModule.finishTransaction.mock.calls).toEqual([
      [transaction.id],
    ]);
  });
});

describe('getEntitlement', () => {
  it('finishes only unfinished purchased and revoked transactions', async () => {
    const states = [
      'purchased',
      'revoked',
      'pending',
      'suspended',
      'unverified',
    ] as const;
    const { service, nativeModule } = createService({
      ownedTransactions: [
        createTransaction('lifetime', { isFinished: true }),
        ...states.map(state =>
          createTransaction('monthly', { id: state, state, isFinished: false }),
        ),
      ],
    });

    await service.getEntitlement();

    expect(nativeModule.finishTransaction.mock.calls).toEqual([
      ['purchased'],
      ['revoked'],
    ]);
  });

  it('grants a purchase whose acknowledgement fails', async () => {
    const { service, nativeModule } = createService({
      ownedTransactions: [createTransaction('lifetime', { isFinished: false })],
    });
    nativeModule.finishTransaction.mockRejectedValue(STORE_ERROR);

    await expect(service.getEntitlement()).resolves.toEqual(LIFETIME);
  });

  it('rejects on a store error instead of reporting no entitlement', async () => {
    const { service, nativeModule } = createService();
    nativeModule.getTransactions.mockRejectedValue(STORE_ERROR);

    await expect(service.getEntitlement()).rejects.toBe(STORE_ERROR);
  });

  it('does not request the sync that prompts for a password', async () => {
    const { service, nativeModule } = createService();

    await service.getEntitlement();

    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns the entitlement that the sync recovers', async () => {
    const ownedTransactions: StoreTransaction[] = [];
    const { service, nativeModule } = createService({ ownedTransactions });
    nativeModule.syncTransactions.mockImplementation(async () => {
      ownedTransactions.push(createTransaction('lifetime'));
    });

    await expect(service.restore()).resolves.toEqual(LIFETIME);
  });
});

describe('subscribeToUpdates', () => {
  it('reports updates until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createService().service.subscribeToUpdates(listener);

    DeviceEventEmitter.emit(UPDATE_EVENT);
    unsubscribe();
    DeviceEventEmitter.emit(UPDATE_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
