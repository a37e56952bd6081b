import type { AppConfig } from '../src/shared/application/AppConfig';

export const CLIENT_ID = 'dobotore-app';

/** `offset` moves every port, so that the browser tests can run beside `npm run dev`. */
export function getDevPorts(offset = 0) {
  return {
    preview: 5173 + offset,
    api: 8080 + offset,
    oidc: 9400 + offset,
    smtp: 2525 + offset,
  };
}

export function createDevConfig(portOffset = 0): AppConfig {
  const ports = getDevPorts(portOffset);
  const issuer = `http://localhost:${ports.oidc}`;
  const unset = '（リリース設定で指定）';
  return {
    apiUrl: `http://localhost:${ports.api}`,
    oidc: { issuer, clientId: CLIENT_ID, accountUrl: `${issuer}/account` },
    seller: {
      name: unset,
      representative: unset,
      address: unset,
      phone: unset,
      email: unset,
    },
  };
}
