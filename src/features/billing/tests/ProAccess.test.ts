import { createTestDevice } from '../../../../__tests__/utils/createTestDevice';
import { InMemoryKeyValueStore } from '../../../../__tests__/utils/InMemoryKeyValueStore';
import { BILLING_PERIOD_MS, FakeBilling } from '../../../../dev/FakeBilling';
import { MS_PER_DAY } from '../../../shared/domain/time';
import { ProAccess } from '../application/ProAccess';
import { NO_ENTITLEMENT, type PlanKind } from '../domain/Entitlement';

async function openProAccess(plan?: PlanKind) {
  const device = createTestDevice();
  const billing = await FakeBilling.open(
    new InMemoryKeyValueStore(),
    device.clock,
  );
  const proAccess = await ProAccess.open(device, billing);
  if (plan) {
    await proAccess.purchasePlan(plan);
  }
  return { device, billing, proAccess };
}

async function startProAccess(plan?: PlanKind) {
  const fixture = await openProAccess(plan);
  fixture.proAccess.start();
  await jest.advanceTimersByTimeAsync(0);
  return fixture;
}

function isPro(proAccess: ProAccess): boolean {
  return proAccess.status.getState().isPro;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ProAccess while the store fails', () => {
  it('keeps a monthly plan until the millisecond of expiresAt', async () => {
    const { device, billing, proAccess } = await openProAccess('monthly');
    await billing.setBehavior('error');

    device.clock.advanceTime(BILLING_PERIOD_MS - 1);
    await proAccess.refreshEntitlement();
    expect(isPro(proAccess)).toBe(true);

    device.clock.advanceTime(1);
    await proAccess.refreshEntitlement();
    expect(isPro(proAccess)).toBe(false);
  });

  it('keeps a cached lifetime plan after a relaunch years later', async () => {
    const { device, billing } = await openProAccess('lifetime');
    await billing.setBehavior('error');
    device.clock.advanceTime(3650 * MS_PER_DAY);

    const relaunched = await ProAccess.open(device, billing);
    await relaunched.refreshEntitlement();

    expect(isPro(relaunched)).toBe(true);
  });

  it('opens locked when the cached monthly plan is past expiresAt', async () => {
    const { device, billing } = await openProAccess('monthly');
    await billing.setBehavior('error');
    device.clock.advanceTime(BILLING_PERIOD_MS);

    expect(isPro(await ProAccess.open(device, billing))).toBe(false);
  });

  it('keeps the plan after a failed restore or upgrade', async () => {
    const { billing, proAccess } = await openProAccess('monthly');
    await billing.setBehavior('error');

    await expect(proAccess.restorePurchases()).rejects.toThrow('store error');
    await expect(proAccess.purchasePlan('lifetime')).rejects.toThrow(
      'store error',
    );

    expect(isPro(proAccess)).toBe(true);
  });
});

describe('a purchase', () => {
  it('is not overwritten by a slower query that started before it', async () => {
    const { billing, proAccess } = await openProAccess();
    jest
      .spyOn(billing, 'getEntitlement')
      .mockReturnValueOnce(
        new Promise(resolve => setTimeout(() => resolve(NO_ENTITLEMENT), 1000)),
      );

    await Promise.all([
      proAccess.refreshEntitlement(),
      proAccess.purchasePlan('lifetime'),
      jest.advanceTimersByTimeAsync(1000),
    ]);

    expect(isPro(proAccess)).toBe(true);
  });

  it('grants Pro even if the cache cannot be written', async () => {
    const { device, proAccess } = await openProAccess();
    device.keyValueStore.remainingWriteCount = 0;

    await proAccess.purchasePlan('lifetime');

    expect(isPro(proAccess)).toBe(true);
  });
});

describe('a started ProAccess', () => {
  it('locks within a minute of expiresAt while the app stays open', async () => {
    const { device, proAccess } = await startProAccess('monthly');

    device.clock.advanceTime(BILLING_PERIOD_MS);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(isPro(proAccess)).toBe(false);
  });

  it('locks on return to the foreground after expiresAt', async () => {
    const { device, proAccess } = await startProAccess('monthly');

    device.foreground.setState(false);
    device.clock.advanceTime(BILLING_PERIOD_MS);
    device.foreground.setState(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(isPro(proAccess)).toBe(false);
  });

  it('never locks a plan that the store renewed without sending an update', async () => {
    const { device, billing, proAccess } = await startProAccess('monthly');
    const proValues: boolean[] = [];
    proAccess.status.subscribe(() => proValues.push(isPro(proAccess)));
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue({
      pro: true,
      kind: 'monthly',
      expiresAt: '2027-03-09T03:00:00.000Z',
    });

    device.clock.advanceTime(BILLING_PERIOD_MS);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(proValues).toEqual([true]);
  });

  it('removes a refunded plan from its status and its cache', async () => {
    const { device, billing, proAccess } = await startProAccess('lifetime');

    await billing.resetStore();
    await jest.advanceTimersByTimeAsync(0);

    expect(isPro(proAccess)).toBe(false);
    expect(isPro(await ProAccess.open(device, billing))).toBe(false);
  });
});
