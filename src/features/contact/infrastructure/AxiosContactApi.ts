import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from '../../../shared/api/schemas';
import type { ContactApi } from '../application/ContactService';

export class AxiosContactApi implements ContactApi {
  constructor(private readonly httpClient: AxiosInstance) {}

  async sendMessage(message: ApiSchemas['ContactMessage']): Promise<void> {
    await this.httpClient.post('/v1/contact', message);
  }
}
