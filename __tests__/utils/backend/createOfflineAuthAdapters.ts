import type { AuthAdapters } from '../../../src/features/auth';
import { InMemoryTokenStore } from './InMemoryTokenStore';

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('Simulated network failure'));
}

/** For tests without a server: every request to the provider fails. */
export function createOfflineAuthAdapters(): AuthAdapters {
  return {
    authorizationClient: {
      authorizeUser: rejectRequest,
      refreshTokens: rejectRequest,
      revokeToken: rejectRequest,
    },
    tokenStore: new InMemoryTokenStore(),
  };
}
