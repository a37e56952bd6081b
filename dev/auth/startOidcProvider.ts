import { once } from 'node:events';
import type Provider from 'oidc-provider';
import type { InteractionResults } from 'oidc-provider';
import { CLIENT_ID } from '../devConfig';
import { createProviderConfiguration } from './createProviderConfiguration';
import { renderAccountPage, renderLoginPage } from './pages';
import { findTestLogin } from './testLogins';

/** `/interaction/<uid>` shows the login page, which posts to `/interaction/<uid>/<choice>`. */
const INTERACTION_PATH_PATTERN = /^\/interaction\/[\w-]+(?:\/(\w+))?$/;

interface OidcProviderOptions {
  port: number;
  previewOrigin: string;
}

interface RunningOidcProvider {
  issuer: string;
  close(): Promise<void>;
}

/** `choice` is the subject of a test login; anything else cancels. */
async function createInteractionResult(
  provider: Provider,
  choice: string,
): Promise<InteractionResults> {
  if (!findTestLogin(choice)) {
    return { error: 'access_denied' };
  }
  const grant = new provider.Grant({ accountId: choice, clientId: CLIENT_ID });
  grant.addOIDCScope('openid profile offline_access');
  return {
    login: { accountId: choice },
    consent: { grantId: await grant.save() },
  };
}

function registerPages(provider: Provider): void {
  provider.use(async (context, next) => {
    const [interactionPath, choice] =
      INTERACTION_PATH_PATTERN.exec(context.path) ?? [];
    if (context.path === '/account') {
      context.body = renderAccountPage();
    } else if (!interactionPath) {
      await next();
    } else if (context.method === 'POST' && choice) {
      const result = await createInteractionResult(provider, choice);
      context.status = 303;
      context.redirect(
        await provider.interactionResult(context.req, context.res, result),
      );
    } else {
      context.body = renderLoginPage(interactionPath);
    }
  });
}

/** Starts a local OpenID Connect provider. Its keys and grants last until it stops. */
export async function startOidcProvider({
  port,
  previewOrigin,
}: OidcProviderOptions): Promise<RunningOidcProvider> {
  // The package is an ES module, and this project's scripts are CommonJS.
  const { default: OidcProvider } = await import('oidc-provider');
  const issuer = `http://localhost:${port}`;
  const provider = new OidcProvider(
    issuer,
    createProviderConfiguration(previewOrigin),
  );
  registerPages(provider);

  const server = provider.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    issuer,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
