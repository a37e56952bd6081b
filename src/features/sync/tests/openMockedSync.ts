import { SyncService } from '..';
import { createTestDevice } from '../../../../__tests__/utils/createTestDevice';
import { openStudyRecords } from '../../../../__tests__/utils/studyFixtures';
import { AuthService } from '../../auth';
import { createMockAuthAdapters } from '../../auth/tests/authFixtures';
import type {
  ChangeStreamHandlers,
  PulledPage,
  SyncApi,
} from '../application/ports';

export const EMPTY_PAGE: PulledPage = {
  cursor: 'cursor',
  hasMore: false,
  generation: 0,
  answerRecords: [],
  questionStates: [],
  sessions: [],
  dailyMissions: [],
};

interface MockStream extends ChangeStreamHandlers {
  accessToken: string;
  isOpen: boolean;
}

export type MockedSync = Awaited<ReturnType<typeof openMockedSync>>;

/** A guest's real services over mocked network ports. `__tests__/sync` uses the real server. */
export async function openMockedSync(device = createTestDevice()) {
  const authAdapters = createMockAuthAdapters();
  const auth = await AuthService.open(device, authAdapters);
  const studyRecords = await openStudyRecords(device);
  const api = jest.mocked<SyncApi>({
    pullPage: jest.fn(async () => EMPTY_PAGE),
    pushRecords: jest.fn(async () => undefined),
    deleteRecords: jest.fn(async () => 1),
  });
  const streams: MockStream[] = [];
  const sync = await SyncService.open({
    device,
    auth,
    studyRecords,
    createApi: () => api,
    openChangeStream: (accessToken, handlers) => {
      const stream = { ...handlers, accessToken, isOpen: true };
      streams.push(stream);
      return () => {
        stream.isOpen = false;
      };
    },
  });
  return { ...authAdapters, device, auth, studyRecords, sync, api, streams };
}
