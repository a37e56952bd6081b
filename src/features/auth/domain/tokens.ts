import { jwtDecode } from 'jwt-decode';

const REFRESH_LIFETIME_RATIO = 0.9;

export interface TokenResponse {
  accessToken: string;
  /** Absent when the provider issues none, or keeps the previous one valid. */
  refreshToken?: string;
  idToken?: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
  /** Device time in milliseconds. */
  receivedAt: number;
}

interface ProfileClaims {
  name?: string;
  email?: string;
  preferred_username?: string;
}

/** Reads the claims by which the server identifies the user. */
export function getAccountKey(accessToken: string): string {
  const { iss, sub } = jwtDecode(accessToken);
  if (!iss || !sub) {
    throw new Error('accessToken must have the "iss" and "sub" claims');
  }
  return `${iss}#${sub}`;
}

export function getDisplayName(response: TokenResponse): string | undefined {
  const claims = jwtDecode<ProfileClaims>(
    response.idToken || response.accessToken,
  );
  return claims.name ?? claims.email ?? claims.preferred_username;
}

/** Counts the lifetime from `receivedAt`, so the result is independent of clock skew. */
export function isRefreshDue(tokens: Tokens, time: number): boolean {
  const { accessToken, receivedAt } = tokens;
  const { exp = Infinity, iat = receivedAt / 1000 } = jwtDecode(accessToken);
  return time - receivedAt >= (exp - iat) * 1000 * REFRESH_LIFETIME_RATIO;
}
