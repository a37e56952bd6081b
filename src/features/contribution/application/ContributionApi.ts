import type { ApiSchemas } from '../../../shared/api/schemas';

export type Contribution = ApiSchemas['AnswerContribution'];

export interface ContributionApi {
  /** `rejected` is a 4xx, which no retry can fix. `failed` is a 5xx or a network error. */
  sendContribution(
    contribution: Contribution,
  ): Promise<'accepted' | 'rejected' | 'failed'>;
}
