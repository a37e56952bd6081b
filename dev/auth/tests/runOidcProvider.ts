import { startOidcProvider } from '../startOidcProvider';

// Jest cannot load oidc-provider, an ES module, so the test forks this script with a port.
void startOidcProvider({
  port: Number(process.argv[2]),
  previewOrigin: 'http://localhost:5173',
}).then(({ issuer }) => process.send?.(issuer));
