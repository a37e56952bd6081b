import type { OidcConfig } from '../../../shared/application/AppConfig';
import type { AuthAdapters } from '../application/AuthAdapters';
import { AppAuthAuthorizationClient } from './AppAuthAuthorizationClient';
import { KeychainTokenStore } from './KeychainTokenStore';

export function createPhoneAuthAdapters(oidc: OidcConfig): AuthAdapters {
  return {
    authorizationClient: new AppAuthAuthorizationClient(oidc),
    tokenStore: new KeychainTokenStore(),
  };
}
