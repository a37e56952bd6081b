import { createTestDevice } from '../../../../__tests__/utils/createTestDevice';
import { sumBy } from '../../../shared/domain/collections';
import type { AggregateRate } from '../application/RateApi';
import { RateCache } from '../application/RateCache';

export const LISTED_ID = 'R8-2-001';
export const LISTED_COUNTS = [31, 268, 70, 43];
export const REFRESHED_COUNTS = [50, 400, 25, 25];

export function createRate(
  questionId: string,
  choiceCounts: number[],
): AggregateRate {
  const total = sumBy(choiceCounts, count => count);
  return { questionId, total, correct: 0, choiceCounts };
}

/** The list has `LISTED_COUNTS` for `LISTED_ID`. A request for one question gets `REFRESHED_COUNTS`. */
export async function openRateCache(device = createTestDevice()) {
  const api = {
    listRates: jest.fn(async () => [createRate(LISTED_ID, LISTED_COUNTS)]),
    getRate: jest.fn(async (questionId: string) =>
      createRate(questionId, REFRESHED_COUNTS),
    ),
  };
  return { device, api, cache: await RateCache.open(device, api) };
}
