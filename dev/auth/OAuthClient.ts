import * as oauth from 'oauth4webapi';
import {
  InvalidGrantError,
  OIDC_SCOPES,
  type AuthorizationClient,
  type TokenResponse,
} from '../../src/features/auth';
import type { OidcConfig } from '../../src/shared/application/AppConfig';

// The local provider has no TLS.
const REQUEST_OPTIONS = { [oauth.allowInsecureRequests]: true };

function toTokenResponse(body: oauth.TokenEndpointResponse): TokenResponse {
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token,
    idToken: body.id_token,
  };
}

/** The authorization code flow with PKCE. A subclass supplies the user agent. */
export abstract class OAuthClient implements AuthorizationClient {
  private readonly client: oauth.Client;

  constructor(private readonly oidc: OidcConfig) {
    this.client = { client_id: oidc.clientId };
  }

  abstract authorizeUser(): Promise<TokenResponse | undefined>;

  async refreshTokens(refreshToken: string): Promise<TokenResponse> {
    const server = await this.discoverServer();
    const response = await oauth.refreshTokenGrantRequest(
      server,
      this.client,
      oauth.None(),
      refreshToken,
      REQUEST_OPTIONS,
    );
    try {
      return toTokenResponse(
        await oauth.processRefreshTokenResponse(server, this.client, response),
      );
    } catch (error) {
      const isInvalidGrant =
        error instanceof oauth.ResponseBodyError &&
        error.error === 'invalid_grant';
      throw isInvalidGrant ? new InvalidGrantError() : error;
    }
  }

  async revokeToken(refreshToken: string): Promise<void> {
    const response = await oauth.revocationRequest(
      await this.discoverServer(),
      this.client,
      oauth.None(),
      refreshToken,
      REQUEST_OPTIONS,
    );
    await oauth.processRevocationResponse(response);
  }

  /** `getCallbackUrl` shows the provider's page, and resolves to undefined on a cancel. */
  protected async runCodeFlow(
    redirectUri: string,
    getCallbackUrl: (authorizationUrl: string) => Promise<URL | undefined>,
  ): Promise<TokenResponse | undefined> {
    const server = await this.discoverServer();
    const codeVerifier = oauth.generateRandomCodeVerifier();
    const state = oauth.generateRandomState();
    const query = new URLSearchParams({
      client_id: this.oidc.clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope: OIDC_SCOPES.join(' '),
      prompt: 'login',
      state,
      code_challenge: await oauth.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });

    const callbackUrl = await getCallbackUrl(
      `${server.authorization_endpoint}?${query}`,
    );
    if (
      !callbackUrl ||
      callbackUrl.searchParams.get('error') === 'access_denied'
    ) {
      return undefined;
    }
    const response = await oauth.authorizationCodeGrantRequest(
      server,
      this.client,
      oauth.None(),
      oauth.validateAuthResponse(server, this.client, callbackUrl, state),
      redirectUri,
      codeVerifier,
      REQUEST_OPTIONS,
    );
    return toTokenResponse(
      await oauth.processAuthorizationCodeResponse(
        server,
        this.client,
        response,
      ),
    );
  }

  private async discoverServer(): Promise<oauth.AuthorizationServer> {
    const issuer = new URL(this.oidc.issuer);
    return oauth.processDiscoveryResponse(
      issuer,
      await oauth.discoveryRequest(issuer, REQUEST_OPTIONS),
    );
  }
}
