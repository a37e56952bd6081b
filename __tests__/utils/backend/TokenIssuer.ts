import { SignJWT } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { API_AUDIENCE } from '../../../dev/auth/createProviderConfiguration';
import { CLIENT_ID } from '../../../dev/devConfig';
import {
  InvalidGrantError,
  type AuthorizationClient,
  type TokenResponse,
} from '../../../src/features/auth';
import { InMemoryTokenStore } from './InMemoryTokenStore';
import { closeServer, listenOnLoopback } from './loopbackServer';

const SIGNING_ALGORITHM = 'ES256';

export interface TestAuthAdapters {
  /** Assign `userName` to choose who signs in next. */
  authorizationClient: AuthorizationClient & { userName: string };
  tokenStore: InMemoryTokenStore;
}

/**
 * Signs JWTs for any user name, and publishes its key by OpenID Connect discovery, so the server's
 * real verification runs. A refresh token can be used once.
 */
export class TokenIssuer {
  url = '';
  /** These apply to the tokens that are issued from now on. */
  audience = API_AUDIENCE;
  lifetimeSec = 3600;

  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly userNamesByRefreshToken = new Map<string, string>();
  private readonly server = createServer((request, response) => {
    const body =
      request.url === '/jwks'
        ? { keys: [this.keyPair.publicKey.export({ format: 'jwk' })] }
        : { issuer: this.url, jwks_uri: `${this.url}/jwks` };
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(body));
  });

  static async start(): Promise<TokenIssuer> {
    const issuer = new TokenIssuer();
    issuer.url = await listenOnLoopback(issuer.server);
    return issuer;
  }

  /** The adapters of one device. Reuse them to relaunch the app with its keychain. */
  createAuthAdapters(userName: string): TestAuthAdapters {
    const authorizationClient: TestAuthAdapters['authorizationClient'] = {
      userName,
      authorizeUser: () => this.issueTokens(authorizationClient.userName),
      refreshTokens: refreshToken => this.redeemRefreshToken(refreshToken),
      revokeToken: async refreshToken => {
        this.userNamesByRefreshToken.delete(refreshToken);
      },
    };
    return { authorizationClient, tokenStore: new InMemoryTokenStore() };
  }

  revokeAllRefreshTokens(): void {
    this.userNamesByRefreshToken.clear();
  }

  close(): Promise<void> {
    return closeServer(this.server);
  }

  private async redeemRefreshToken(
    refreshToken: string,
  ): Promise<TokenResponse> {
    const userName = this.userNamesByRefreshToken.get(refreshToken);
    if (userName === undefined) {
      throw new InvalidGrantError();
    }
    this.userNamesByRefreshToken.delete(refreshToken);
    return this.issueTokens(userName);
  }

  private async issueTokens(userName: string): Promise<TokenResponse> {
    const refreshToken = randomUUID();
    this.userNamesByRefreshToken.set(refreshToken, userName);
    return {
      accessToken: await this.signToken(userName, this.audience),
      idToken: await this.signToken(userName, CLIENT_ID),
      refreshToken,
    };
  }

  private signToken(userName: string, audience: string): Promise<string> {
    const issuedAt = Math.floor(Date.now() / 1000);
    return new SignJWT({ name: userName })
      .setProtectedHeader({ alg: SIGNING_ALGORITHM })
      .setJti(randomUUID())
      .setIssuer(this.url)
      .setSubject(userName)
      .setAudience(audience)
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + this.lifetimeSec)
      .sign(this.keyPair.privateKey);
  }
}
