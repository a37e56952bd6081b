import { NO_ENTITLEMENT } from '../../domain/Entitlement';
import { deriveEntitlement } from '../../infrastructure/storeEntitlement';
import { createTransaction } from './storeFixtures';

const QUERY_TIME = Date.parse('2027-01-08T00:00:00Z');

function createAppStoreMonthly(expiration: string, graceExpiration?: string) {
  return createTransaction('monthly', {
    expirationTime: Date.parse(expiration),
    gracePeriodExpirationTime: graceExpiration
      ? Date.parse(graceExpiration)
      : undefined,
  });
}

describe('deriveEntitlement', () => {
  it('grants nothing without a transaction', () => {
    expect(deriveEntitlement([], QUERY_TIME)).toEqual(NO_ENTITLEMENT);
  });

  it('prefers lifetime, which has no expiry, to an active monthly plan', () => {
    const transactions = [
      createTransaction('monthly'),
      createTransaction('lifetime'),
    ];

    expect(deriveEntitlement(transactions, QUERY_TIME)).toStrictEqual({
      pro: true,
      kind: 'lifetime',
    });
  });

  it('expires a Google Play subscription seven days after the query', () => {
    const transactions = [createTransaction('monthly')];

    expect(deriveEntitlement(transactions, QUERY_TIME)).toEqual({
      pro: true,
      kind: 'monthly',
      expiresAt: '2027-01-15T00:00:00.000Z',
    });
  });

  it('expires an App Store subscription with its latest renewal', () => {
    const transactions = ['2026-12-10', '2027-02-10', '2027-01-10'].map(date =>
      createAppStoreMonthly(date),
    );

    expect(deriveEntitlement(transactions, QUERY_TIME).expiresAt).toBe(
      '2027-02-10T00:00:00.000Z',
    );
  });

  it('grants nothing at the expiration time', () => {
    const transactions = [createAppStoreMonthly('2027-01-08')];

    expect(deriveEntitlement(transactions, QUERY_TIME)).toEqual(NO_ENTITLEMENT);
  });

  it('extends an expired subscription to the end of its grace period', () => {
    const transactions = [createAppStoreMonthly('2027-01-05', '2027-01-21')];

    expect(deriveEntitlement(transactions, QUERY_TIME).expiresAt).toBe(
      '2027-01-21T00:00:00.000Z',
    );
  });

  it('grants nothing after the grace period', () => {
    const transactions = [createAppStoreMonthly('2026-12-20', '2027-01-05')];

    expect(deriveEntitlement(transactions, QUERY_TIME)).toEqual(NO_ENTITLEMENT);
  });

  it.each(['unverified', 'revoked', 'pending', 'suspended'] as const)(
    'ignores %s transactions',
    state => {
      const transactions = [
        createTransaction('lifetime', { state }),
        createTransaction('monthly', { state }),
      ];

      expect(deriveEntitlement(transactions, QUERY_TIME)).toEqual(
        NO_ENTITLEMENT,
      );
    },
  );

  it('ignores an unknown product', () => {
    const transactions = [
      createTransaction('lifetime', { productId: 'other' }),
    ];

    expect(deriveEntitlement(transactions, QUERY_TIME)).toEqual(NO_ENTITLEMENT);
  });
});
