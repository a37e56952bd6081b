import type { TokenResponse, Tokens } from '../domain/tokens';

export const OIDC_SCOPES = ['openid', 'profile', 'offline_access'];

/** The provider answered `invalid_grant`: the refresh token is expired or revoked. */
export class InvalidGrantError extends Error {
  constructor() {
    super('The provider rejected refreshToken with invalid_grant');
  }
}

export interface AuthorizationClient {
  /** Runs the authorization code flow. Resolves to undefined if the user cancels. */
  authorizeUser(): Promise<TokenResponse | undefined>;
  /** Rejects with `InvalidGrantError` if `refreshToken` is no longer valid. */
  refreshTokens(refreshToken: string): Promise<TokenResponse>;
  revokeToken(refreshToken: string): Promise<void>;
}

export interface TokenStore {
  readTokens(): Promise<Tokens | undefined>;
  writeTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface AuthAdapters {
  authorizationClient: AuthorizationClient;
  tokenStore: TokenStore;
}
