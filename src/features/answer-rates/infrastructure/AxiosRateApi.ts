import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from '../../../shared/api/schemas';
import type { AggregateRate, RateApi } from '../application/RateApi';

export class AxiosRateApi implements RateApi {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly listUrl = '/v1/rates',
  ) {}

  async listRates(): Promise<AggregateRate[]> {
    const response = await this.httpClient.get<ApiSchemas['AggregateRateList']>(
      this.listUrl,
    );
    return response.data.rates;
  }

  async getRate(questionId: string): Promise<AggregateRate> {
    const response = await this.httpClient.get<AggregateRate>(
      `/v1/rates/${questionId}`,
    );
    return response.data;
  }
}
