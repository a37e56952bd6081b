import axios from 'axios';
import type { SyncDependencies } from '../application/ports';
import { SyncService } from '../application/SyncService';
import { AxiosSyncApi } from './AxiosSyncApi';
import { openWebSocketChangeStream } from './openWebSocketChangeStream';

// Long enough for a full batch over a weak mobile connection.
const REQUEST_TIMEOUT_MS = 30_000;

interface SyncServiceOptions
  extends Pick<SyncDependencies, 'device' | 'auth' | 'studyRecords'> {
  apiUrl: string;
}

export function createSyncService({
  device,
  apiUrl,
  auth,
  studyRecords,
}: SyncServiceOptions): Promise<SyncService> {
  return SyncService.open({
    device,
    auth,
    studyRecords,
    createApi: (accountKey, signal) =>
      new AxiosSyncApi(
        axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, signal }),
        rejectedToken => auth.getAccessToken(accountKey, rejectedToken),
      ),
    openChangeStream: (token, handlers) =>
      openWebSocketChangeStream(apiUrl, token, handlers),
  });
}
