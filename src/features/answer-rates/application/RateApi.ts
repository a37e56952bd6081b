import type { ApiSchemas } from '../../../shared/api/schemas';

export type AggregateRate = ApiSchemas['AggregateRate'];

export interface RateApi {
  /** Omits the questions that have no answers. */
  listRates(): Promise<AggregateRate[]>;
  getRate(questionId: string): Promise<AggregateRate>;
}
