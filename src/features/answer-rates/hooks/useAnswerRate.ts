import { useQuery } from '@tanstack/react-query';
import { createServiceContext } from '../../../shared/context/createServiceContext';
import { useDevice } from '../../../shared/context/device';
import { useStore } from '../../../shared/hooks/useStore';
import { queryKeys } from '../../../shared/queryKeys';
import type { RateCache } from '../application/RateCache';
import { summarizeRate, type RateSummary } from '../domain/summarizeRate';

const [RateCacheProvider, useRateCache] =
  createServiceContext<RateCache>('RateCache');

export { RateCacheProvider };

type AnswerRate =
  | { status: 'loading' | 'unavailable' | 'insufficient' }
  | { status: 'available'; summary: RateSummary };

/** Answers from the cache at once, and refreshes a missing or expired entry in the background. */
export function useAnswerRate(
  questionId: string,
  correctIndexes: readonly number[],
): AnswerRate {
  const cache = useRateCache();
  const isOnline = useStore(useDevice().connectivity);
  useStore(cache.changes);
  const rate = cache.findRate(questionId);
  const query = useQuery({
    queryKey: queryKeys.answerRate(questionId),
    queryFn: () => cache.refreshRate(questionId),
    enabled: isOnline && !cache.isFresh(rate?.fetchTime),
  });

  if (!rate) {
    return { status: query.isFetching ? 'loading' : 'unavailable' };
  }
  const summary = summarizeRate(rate.choiceCounts, correctIndexes);
  return summary
    ? { status: 'available', summary }
    : { status: 'insufficient' };
}
