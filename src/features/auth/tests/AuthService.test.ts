import { waitFor } from '@testing-library/react-native';
import { AuthService, InvalidGrantError, SignedOutError } from '..';
import { createTestDevice } from '../../../../__tests__/utils/createTestDevice';
import {
  ACCOUNT_KEY,
  createMockAuthAdapters,
  createTokenResponse,
  TOKEN_LIFETIME_MS,
} from './authFixtures';

async function openAsGuest() {
  const device = createTestDevice();
  const adapters = createMockAuthAdapters();
  const reopenService = () => AuthService.open(device, adapters);
  return { ...adapters, device, auth: await reopenService(), reopenService };
}

async function openSignedIn() {
  const context = await openAsGuest();
  const response = createTokenResponse();
  context.authorizationClient.authorizeUser.mockResolvedValueOnce(response);
  await context.auth.signIn();
  return { ...context, response };
}

describe('sign-in', () => {
  test('survives a relaunch', async () => {
    const { reopenService, response } = await openSignedIn();

    const auth = await reopenService();

    expect(auth.account.getState()).toEqual({
      status: 'signedIn',
      key: ACCOUNT_KEY,
      displayName: '土木 太郎',
    });
    expect(await auth.getAccessToken(ACCOUNT_KEY)).toBe(response.accessToken);
  });

  test('stores no token outside the keychain', async () => {
    const { device, response } = await openSignedIn();

    const storedText = [...device.keyValueStore.values].join();

    expect(storedText).not.toContain(response.accessToken);
    expect(storedText).not.toContain(response.refreshToken);
  });

  test('changes nothing when it is cancelled', async () => {
    const { auth, authorizationClient } = await openAsGuest();
    authorizationClient.authorizeUser.mockResolvedValueOnce(undefined);

    expect(await auth.signIn()).toBe(false);
    expect(auth.account.getState().status).toBe('guest');
  });

  test('fails when the keychain cannot store the tokens', async () => {
    const { auth, tokenStore } = await openAsGuest();
    tokenStore.isAvailable = false;

    await expect(auth.signIn()).rejects.toThrow('keychain');
    expect(auth.account.getState().status).toBe('guest');
  });
});

describe('sign-out', () => {
  test('revokes and removes the tokens', async () => {
    const { auth, authorizationClient, tokenStore, response } =
      await openSignedIn();

    await auth.signOut();

    await expect(auth.getAccessToken(ACCOUNT_KEY)).rejects.toThrow(
      SignedOutError,
    );
    expect(tokenStore.tokens).toBeUndefined();
    expect(authorizationClient.revokeToken).toHaveBeenCalledWith(
      response.refreshToken,
    );
  });

  test('succeeds without the network and the keychain', async () => {
    const { auth, authorizationClient, tokenStore, reopenService } =
      await openSignedIn();
    authorizationClient.revokeToken.mockRejectedValue(new Error('Offline'));
    tokenStore.isAvailable = false;

    await auth.signOut();

    expect((await reopenService()).account.getState().status).toBe('signedOut');
  });

  test('removes the tokens of a refresh that was in flight', async () => {
    const { auth, authorizationClient, tokenStore, response } =
      await openSignedIn();
    authorizationClient.refreshTokens.mockImplementationOnce(async () => {
      await auth.signOut();
      return createTokenResponse();
    });

    await auth.getAccessToken(ACCOUNT_KEY, response.accessToken);

    await waitFor(() => expect(tokenStore.tokens).toBeUndefined());
  });
});

describe('keychain', () => {
  test("a reinstall starts as a guest and removes the previous install's tokens", async () => {
    const { authorizationClient, tokenStore } = await openSignedIn();

    const auth = await AuthService.open(createTestDevice(), {
      authorizationClient,
      tokenStore,
    });

    expect(auth.account.getState()).toEqual({ status: 'guest' });
    await waitFor(() => expect(tokenStore.tokens).toBeUndefined());
  });

  test('a read failure neither blocks the launch nor signs the user out', async () => {
    const { tokenStore, reopenService, response } = await openSignedIn();
    tokenStore.isAvailable = false;

    const auth = await reopenService();
    await expect(auth.getAccessToken(ACCOUNT_KEY)).rejects.toThrow('keychain');

    tokenStore.isAvailable = true;
    expect(await auth.getAccessToken(ACCOUNT_KEY)).toBe(response.accessToken);
  });

  test.each([
    ['missing tokens', undefined],
    [
      "another account's tokens",
      { ...createTokenResponse('hanako'), receivedAt: 0 },
    ],
  ])('%s sign the user out', async (_name, tokens) => {
    const { tokenStore, reopenService } = await openSignedIn();
    tokenStore.tokens = tokens;
    const auth = await reopenService();

    await expect(auth.getAccessToken(ACCOUNT_KEY)).rejects.toThrow(
      SignedOutError,
    );
    expect(auth.account.getState().status).toBe('signedOut');
  });
});

describe('refresh', () => {
  test.each([
    { elapsedRatio: 0.5, refreshCount: 0 },
    { elapsedRatio: 0.95, refreshCount: 1 },
  ])(
    'runs $refreshCount times after $elapsedRatio of the lifetime, despite clock skew',
    async ({ elapsedRatio, refreshCount }) => {
      const { auth, authorizationClient, device } = await openSignedIn();
      device.clock.advanceTime(TOKEN_LIFETIME_MS * elapsedRatio);

      await auth.getAccessToken(ACCOUNT_KEY);

      expect(authorizationClient.refreshTokens).toHaveBeenCalledTimes(
        refreshCount,
      );
    },
  );

  test('is shared by concurrent callers', async () => {
    const { auth, authorizationClient, tokenStore, response } =
      await openSignedIn();

    const accessTokens = await Promise.all([
      auth.getAccessToken(ACCOUNT_KEY, response.accessToken),
      auth.getAccessToken(ACCOUNT_KEY, response.accessToken),
    ]);

    expect(authorizationClient.refreshTokens).toHaveBeenCalledTimes(1);
    expect(accessTokens).toEqual(Array(2).fill(tokenStore.tokens?.accessToken));
  });

  test('keeps the previous refresh token when the response has none', async () => {
    const { auth, authorizationClient, tokenStore, response } =
      await openSignedIn();
    const { accessToken } = createTokenResponse();
    authorizationClient.refreshTokens.mockResolvedValueOnce({ accessToken });

    await auth.getAccessToken(ACCOUNT_KEY, response.accessToken);

    expect(tokenStore.tokens).toMatchObject({
      accessToken,
      refreshToken: response.refreshToken,
    });
  });

  test('uses the new tokens when the keychain cannot store them', async () => {
    const { auth, tokenStore, response } = await openSignedIn();
    tokenStore.isAvailable = false;

    const accessToken = await auth.getAccessToken(
      ACCOUNT_KEY,
      response.accessToken,
    );

    expect(accessToken).not.toBe(response.accessToken);
    expect(await auth.getAccessToken(ACCOUNT_KEY)).toBe(accessToken);
  });

  test.each([
    {
      cause: 'a network failure',
      error: new Error('Offline'),
      status: 'signedIn',
    },
    {
      cause: 'invalid_grant',
      error: new InvalidGrantError(),
      status: 'signedOut',
    },
  ])('leaves the account $status after $cause', async ({ error, status }) => {
    const { auth, authorizationClient, response } = await openSignedIn();
    authorizationClient.refreshTokens.mockRejectedValueOnce(error);

    await expect(
      auth.getAccessToken(ACCOUNT_KEY, response.accessToken),
    ).rejects.toThrow();

    expect(auth.account.getState().status).toBe(status);
  });
});
