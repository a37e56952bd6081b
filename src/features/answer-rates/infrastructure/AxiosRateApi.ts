import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from '../../../shared/api/schemas';
import type { AggregateRate, RateApi } from '../application/RateApi';

// A malformed rate would be cached, and break the question's explanation until it expires.
function validateRate(rate: AggregateRate): AggregateRate {
  if (!Array.isArray(rate.choiceCounts) || rate.choiceCounts.length !== 4) {
    throw new Error(
      'choiceCounts in the response must be an array of 4 counts',
    );
  }
  return rate;
}

export class AxiosRateApi implements RateApi {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly listUrl = '/v1/rates',
  ) {}

  async listRates(): Promise<AggregateRate[]> {
    const response = await this.httpClient.get<ApiSchemas['AggregateRateList']>(
      this.listUrl,
    );
    return response.data.rates.map(validateRate);
  }

  async getRate(questionId: string): Promise<AggregateRate> {
    const response = await this.httpClient.get<AggregateRate>(
      `/v1/rates/${questionId}`,
    );
    return validateRate(response.data);
  }
}
