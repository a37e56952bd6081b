import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setUpSyncFixture } from '../../../__tests__/sync/support/setUpSyncFixture';
import {
  closeServer,
  listenOnLoopback,
} from '../../../__tests__/utils/backend/loopbackServer';
import { InvalidGrantError } from '../../../src/features/auth';
import { getDisplayName } from '../../../src/features/auth/domain/tokens';
import { CLIENT_ID } from '../../devConfig';
import { PHONE_REDIRECT_URI } from '../createProviderConfiguration';
import { OAuthClient } from '../OAuthClient';

const fixture = setUpSyncFixture();
let providerProcess: ChildProcess;
let issuer: string;

/** A browser with cookies that presses `buttonLabel` and stops at the phone's redirect. */
class ScriptedClient extends OAuthClient {
  buttonLabel = '土木 太郎でログイン';
  private readonly cookies = new Map<string, string>();

  constructor() {
    super({ issuer, clientId: CLIENT_ID, accountUrl: `${issuer}/account` });
  }

  authorizeUser() {
    return this.runCodeFlow(PHONE_REDIRECT_URI, url => this.openPage(url));
  }

  async signIn() {
    const {
      accessToken = '',
      refreshToken = '',
      idToken,
    } = (await this.authorizeUser()) ?? {};
    return { accessToken, refreshToken, idToken };
  }

  private async openPage(url: string, form?: URLSearchParams): Promise<URL> {
    if (url.startsWith(PHONE_REDIRECT_URI)) {
      return new URL(url);
    }
    const response = await fetch(new URL(url, issuer), {
      method: form ? 'POST' : 'GET',
      body: form,
      redirect: 'manual',
      headers: { Cookie: [...this.cookies.values()].join('; ') },
    });
    for (const header of response.headers.getSetCookie()) {
      this.cookies.set(header.split('=')[0], header.split(';')[0]);
    }
    const page = await response.text();
    const location = response.headers.get('Location');
    if (location) {
      return this.openPage(location);
    }
    // Between two accounts, the provider sends a form that submits itself.
    const action = page.match(
      `action="([^"]+)">(${this.buttonLabel}|\\s*<input)`,
    )?.[1];
    if (!action) {
      throw new Error(`${url} has no button "${this.buttonLabel}": ${page}`);
    }
    const inputs = [...page.matchAll(/name="(\w+)" value="([^"]+)"/g)];
    return this.openPage(
      action,
      new URLSearchParams(inputs.map(([, name, value]) => [name, value])),
    );
  }
}

async function findFreePort(): Promise<string> {
  const server = createServer();
  const { port } = new URL(await listenOnLoopback(server));
  await closeServer(server);
  return port;
}

beforeAll(async () => {
  providerProcess = fork(
    require.resolve('./runOidcProvider'),
    [await findFreePort()],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
  [issuer] = await once(providerProcess, 'message');
});

afterAll(() => providerProcess.kill());

test('the server accepts its access tokens, also after a refresh, but not its ID token', async () => {
  const { apiUrl } = await fixture.backend.startInstance({
    OIDC_ISSUER_URL: issuer,
  });
  const client = new ScriptedClient();
  const { accessToken, refreshToken, idToken } = await client.signIn();
  const refreshed = await client.refreshTokens(refreshToken);

  const responses = await Promise.all(
    [accessToken, refreshed.accessToken, idToken].map(token =>
      fetch(`${apiUrl}/v1/sync`, {
        headers: { Authorization: `Bearer ${token}` },
      }),
    ),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200, 401]);
});

test('both test logins can sign in from one browser', async () => {
  const client = new ScriptedClient();
  expect(getDisplayName(await client.signIn())).toBe('土木 太郎');

  client.buttonLabel = '現場 花子でログイン';

  expect(getDisplayName(await client.signIn())).toBe('現場 花子');
});

test('the cancel button cancels the sign-in', async () => {
  const client = new ScriptedClient();
  client.buttonLabel = 'キャンセル';

  expect(await client.authorizeUser()).toBeUndefined();
});

test('a revoked refresh token is an invalid grant', async () => {
  const client = new ScriptedClient();
  const { refreshToken } = await client.signIn();

  await client.revokeToken(refreshToken);

  await expect(client.refreshTokens(refreshToken)).rejects.toThrow(
    InvalidGrantError,
  );
});

test('serves an account page', async () => {
  const response = await fetch(`${issuer}/account`);

  expect(await response.text()).toContain('<h1>アカウントの管理</h1>');
});
