import { isAxiosError, type AxiosInstance } from 'axios';
import type {
  Contribution,
  ContributionApi,
} from '../application/ContributionApi';

export class AxiosContributionApi implements ContributionApi {
  constructor(private readonly httpClient: AxiosInstance) {}

  async sendContribution(contribution: Contribution) {
    try {
      await this.httpClient.post('/v1/answers', contribution);
      return 'accepted' as const;
    } catch (error) {
      const status = isAxiosError(error) ? error.response?.status : undefined;
      const isClientError =
        status !== undefined && status >= 400 && status < 500;
      return isClientError ? 'rejected' : 'failed';
    }
  }
}
