import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { Configuration } from 'oidc-provider';
import { CLIENT_ID } from '../devConfig';
import { findTestLogin } from './testLogins';

export const API_AUDIENCE = 'dobotore-api';
export const PHONE_REDIRECT_URI = 'jp.dobotore.app:/oauthredirect';

const SHORT_LIFETIME_SEC = 15 * 60;
const LONG_LIFETIME_SEC = 30 * 24 * 60 * 60;

export function createProviderConfiguration(
  previewOrigin: string,
): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [PHONE_REDIRECT_URI, `${previewOrigin}/callback.html`],
      },
    ],
    clientBasedCORS: (_context, origin) => origin === previewOrigin,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    claims: { openid: ['sub'], profile: ['name'] },
    findAccount: (_context, subject) => {
      const login = findTestLogin(subject);
      return (
        login && {
          accountId: subject,
          claims: () => ({ sub: subject, name: login.name }),
        }
      );
    },
    // The defaults issue a lasting refresh token only after prompt=consent.
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    features: {
      devInteractions: { enabled: false },
      revocation: { enabled: true },
      resourceIndicators: {
        defaultResource: () => `urn:${API_AUDIENCE}`,
        useGrantedResource: () => true,
        getResourceServerInfo: () => ({
          scope: '',
          audience: API_AUDIENCE,
          accessTokenFormat: 'jwt',
        }),
      },
    },
    ttl: {
      AccessToken: SHORT_LIFETIME_SEC,
      IdToken: SHORT_LIFETIME_SEC,
      Interaction: SHORT_LIFETIME_SEC,
      Session: SHORT_LIFETIME_SEC,
      Grant: LONG_LIFETIME_SEC,
      RefreshToken: LONG_LIFETIME_SEC,
    },
  };
}
