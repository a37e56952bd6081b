import { setImmediate as flushPromises } from 'node:timers/promises';
import { bank } from '../../../../__tests__/utils/studyFixtures';
import { MS_PER_DAY } from '../../../shared/domain/time';
import {
  createRate,
  LISTED_COUNTS,
  LISTED_ID,
  openRateCache,
  REFRESHED_COUNTS,
} from './rateFixtures';

describe('RateCache', () => {
  it('takes a question that the list omits to have no answers', async () => {
    const { cache } = await openRateCache();
    expect(cache.findRate('R8-2-002')).toBeUndefined();

    await cache.refreshList();

    expect(cache.findRate('R8-2-002')?.choiceCounts).toEqual([0, 0, 0, 0]);
  });

  it.each([
    ['just under 24 hours later', 0, MS_PER_DAY - 1],
    ['24 hours later', 1, MS_PER_DAY],
    ['with the clock set back a year', 1, -365 * MS_PER_DAY],
  ])(
    'at a launch %s makes %i list requests',
    async (_description, requestCount, elapsedMs) => {
      const { cache, device } = await openRateCache();
      await cache.refreshList();

      device.clock.advanceTime(elapsedMs);
      const relaunched = await openRateCache(device);
      await relaunched.cache.refreshList();

      expect(relaunched.api.listRates).toHaveBeenCalledTimes(requestCount);
    },
  );

  it('makes no request while offline', async () => {
    const { cache, api, device } = await openRateCache();
    device.connectivity.setState(false);

    await cache.refreshList();

    expect(api.listRates).not.toHaveBeenCalled();
  });

  it.each(['connectivity', 'foreground'] as const)(
    'repeats a failed list request when %s returns',
    async storeName => {
      const { cache, api, device } = await openRateCache();
      api.listRates.mockRejectedValueOnce(new Error('Simulated timeout'));
      cache.start();
      await flushPromises();
      expect(cache.findRate(LISTED_ID)).toBeUndefined();

      device[storeName].setState(false);
      device[storeName].setState(true);
      await flushPromises();

      expect(cache.findRate(LISTED_ID)?.choiceCounts).toEqual(LISTED_COUNTS);
    },
  );

  it('stores the rate of one question beside the others', async () => {
    const { cache, device } = await openRateCache();
    await cache.refreshList();

    await cache.refreshRate('R8-2-002');

    const relaunched = await openRateCache(device);
    expect(
      [LISTED_ID, 'R8-2-002'].map(
        questionId => relaunched.cache.findRate(questionId)?.choiceCounts,
      ),
    ).toEqual([LISTED_COUNTS, REFRESHED_COUNTS]);
  });

  it('stores a rate for every bundled question within the value size limit', async () => {
    const { cache, api } = await openRateCache();
    const choiceCounts = Array(4).fill(9_999_999);
    api.listRates.mockResolvedValue(
      bank.questions.map(({ id }) => createRate(id, choiceCounts)),
    );

    await cache.refreshList();

    expect(cache.findRate('R3-1-061')?.choiceCounts).toEqual(choiceCounts);
  });
});
