import {
  authorize,
  refresh,
  revoke,
  type AppAuthError,
  type AuthConfiguration,
  type RefreshResult,
} from 'react-native-app-auth';
import type { OidcConfig } from '../../../shared/application/AppConfig';
import {
  InvalidGrantError,
  OIDC_SCOPES,
  type AuthorizationClient,
} from '../application/AuthAdapters';
import type { TokenResponse } from '../domain/tokens';

const REDIRECT_URL = 'jp.dobotore.app:/oauthredirect';

// A cancel has no code of its own. Android reports "User cancelled flow"; iOS reports code -3 of
// AppAuth's general domain inside a localised sentence.
const CANCEL_MESSAGE_PATTERN =
  /cancelled flow|org\.openid\.appauth\.general\D*-3(?!\d)/i;

function isCancellation({ code, message }: AppAuthError): boolean {
  return code === 'access_denied' || CANCEL_MESSAGE_PATTERN.test(message);
}

function toTokenResponse(result: RefreshResult): TokenResponse {
  return {
    accessToken: result.accessToken,
    // An absent refresh token is "" on iOS and null on Android.
    refreshToken: result.refreshToken || undefined,
    idToken: result.idToken,
  };
}

export class AppAuthAuthorizationClient implements AuthorizationClient {
  private readonly configuration: AuthConfiguration;

  constructor(private readonly oidc: OidcConfig) {
    this.configuration = {
      issuer: oidc.issuer,
      clientId: oidc.clientId,
      redirectUrl: REDIRECT_URL,
      scopes: OIDC_SCOPES,
      dangerouslyAllowInsecureHttpRequests:
        oidc.issuer.startsWith('http://localhost:'),
    };
  }

  async authorizeUser(): Promise<TokenResponse | undefined> {
    const { audience } = this.oidc;
    try {
      return toTokenResponse(
        await authorize({
          ...this.configuration,
          // Without `prompt`, the browser's cookie would sign the previous account in again.
          additionalParameters: {
            prompt: 'login',
            ...(audience ? { audience } : {}),
          },
        }),
      );
    } catch (error) {
      if (isCancellation(error as AppAuthError)) {
        return undefined;
      }
      throw error;
    }
  }

  async refreshTokens(refreshToken: string): Promise<TokenResponse> {
    try {
      return toTokenResponse(
        await refresh(this.configuration, { refreshToken }),
      );
    } catch (error) {
      throw (error as AppAuthError).code === 'invalid_grant'
        ? new InvalidGrantError()
        : error;
    }
  }

  async revokeToken(refreshToken: string): Promise<void> {
    await revoke(this.configuration, {
      tokenToRevoke: refreshToken,
      sendClientId: true,
    });
  }
}
