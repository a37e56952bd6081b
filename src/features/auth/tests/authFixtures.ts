import { UnsecuredJWT } from 'jose';
import { InMemoryTokenStore } from '../../../../__tests__/utils/backend/InMemoryTokenStore';
import type { AuthorizationClient, TokenResponse } from '..';

const ISSUER = 'https://issuer.example';

export const ACCOUNT_KEY = `${ISSUER}#taro`;
export const TOKEN_LIFETIME_MS = 600_000;

let tokenCount = 0;

/** The tokens are dated 1970, far from the clock of any test device. */
export function createTokenResponse(subject = 'taro'): TokenResponse {
  tokenCount += 1;
  const claims = {
    iss: ISSUER,
    sub: subject,
    iat: 0,
    exp: TOKEN_LIFETIME_MS / 1000,
  };
  return {
    accessToken: new UnsecuredJWT({ ...claims, jti: `${tokenCount}` }).encode(),
    idToken: new UnsecuredJWT({ ...claims, name: '土木 太郎' }).encode(),
    refreshToken: `refresh-${tokenCount}`,
  };
}

export function createMockAuthAdapters() {
  const authorizationClient = jest.mocked<AuthorizationClient>({
    authorizeUser: jest.fn(async () => createTokenResponse()),
    refreshTokens: jest.fn(async () => createTokenResponse()),
    revokeToken: jest.fn(async () => undefined),
  });
  return { authorizationClient, tokenStore: new InMemoryTokenStore() };
}
