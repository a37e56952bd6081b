import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type { ApiSchemas } from '../../../shared/api/schemas';
import { SignedOutError } from '../../auth';
import type { RecordBatch } from '../../study-records';
import type { PulledPage, SyncApi } from '../application/ports';
import { SyncError, type SyncErrorCode } from '../domain/SyncError';

const ERROR_CODES_BY_STATUS: Partial<Record<number, SyncErrorCode>> = {
  401: 'unauthorized',
  409: 'generationMismatch',
  410: 'cursorExpired',
  413: 'payloadTooLarge',
  507: 'recordLimitExceeded',
};

// By default axios accepts any body, so a proxy's HTML page with status 200 would acknowledge a push.
const STRICT_JSON_CONFIG: AxiosRequestConfig = {
  responseType: 'text',
  validateStatus: status => status === 200,
  transformResponse: (text: string, _headers, status) =>
    status === 200 ? JSON.parse(text) : text,
};

function getErrorCode(error: unknown): SyncErrorCode {
  if (isAxiosError(error) && error.response) {
    return ERROR_CODES_BY_STATUS[error.response.status] ?? 'unavailable';
  }
  return error instanceof SignedOutError ? 'signedOut' : 'unavailable';
}

export class AxiosSyncApi implements SyncApi {
  constructor(
    private readonly client: AxiosInstance,
    private readonly getAccessToken: (
      rejectedToken?: string,
    ) => Promise<string>,
  ) {}

  pullPage(cursor?: string): Promise<PulledPage> {
    return this.sendRequest<ApiSchemas['SyncPullResponse']>({
      method: 'GET',
      params: { since: cursor },
    });
  }

  async pushRecords(generation: number, records: RecordBatch): Promise<void> {
    const data: ApiSchemas['SyncPushRequest'] = { generation, ...records };
    await this.sendRequest({ method: 'PUT', data });
  }

  async deleteRecords(): Promise<number> {
    const body = await this.sendRequest<ApiSchemas['SyncDeleteResponse']>({
      method: 'DELETE',
    });
    return body.generation;
  }

  /** After a 401, repeats the request once with a refreshed token. */
  private async sendRequest<Body>(
    config: AxiosRequestConfig,
    rejectedToken?: string,
  ): Promise<Body> {
    let token: string | undefined;
    try {
      token = await this.getAccessToken(rejectedToken);
      const response = await this.client.request<Body>({
        ...STRICT_JSON_CONFIG,
        ...config,
        url: '/v1/sync',
        headers: { Authorization: `Bearer ${token}` },
      });
      return response.data;
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unauthorized' && rejectedToken === undefined) {
        return this.sendRequest(config, token);
      }
      throw new SyncError(code, String(error));
    }
  }
}
