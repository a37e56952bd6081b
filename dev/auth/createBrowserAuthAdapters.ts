import type { AuthAdapters, TokenStore } from '../../src/features/auth';
import type { OidcConfig } from '../../src/shared/application/AppConfig';
import { PopupAuthorizationClient } from './PopupAuthorizationClient';

const TOKENS_KEY = 'dobotore-preview-tokens';

const localStorageTokenStore: TokenStore = {
  async readTokens() {
    const json = localStorage.getItem(TOKENS_KEY);
    return json === null ? undefined : JSON.parse(json);
  },
  async writeTokens(tokens) {
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  },
  async clearTokens() {
    localStorage.removeItem(TOKENS_KEY);
  },
};

/** The preview's stand-ins for react-native-app-auth and the keychain. */
export function createBrowserAuthAdapters(oidc: OidcConfig): AuthAdapters {
  return {
    authorizationClient: new PopupAuthorizationClient(oidc),
    tokenStore: localStorageTokenStore,
  };
}
