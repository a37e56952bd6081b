import { sumBy } from '../../../shared/domain/collections';
import { getPercent } from '../../../shared/domain/formatting';

const MIN_SAMPLE_SIZE = 20;

export interface RateSummary {
  sampleSize: number;
  correctPercent: number | undefined;
  choiceCounts: readonly number[];
}

/**
 * Undefined below the minimum sample size. The percent comes from `correctIndexes` and not from
 * the server's `correct`, so it stays right when an answer key is corrected.
 */
export function summarizeRate(
  choiceCounts: readonly number[],
  correctIndexes: readonly number[],
): RateSummary | undefined {
  const sampleSize = sumBy(choiceCounts, count => count);
  if (sampleSize < MIN_SAMPLE_SIZE) {
    return undefined;
  }
  const correctCount = sumBy(correctIndexes, index => choiceCounts[index]);
  return {
    sampleSize,
    correctPercent: getPercent(correctCount, sampleSize),
    choiceCounts,
  };
}
