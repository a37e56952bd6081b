import { authorize, refresh } from 'react-native-app-auth';
import { InvalidGrantError } from '..';
import { AppAuthAuthorizationClient } from '../infrastructure/AppAuthAuthorizationClient';

jest.mock('react-native-app-auth', () => ({
  authorize: jest.fn(),
  refresh: jest.fn(),
}));

const client = new AppAuthAuthorizationClient({
  issuer: 'https://issuer.example',
  clientId: 'dobotore-app',
  accountUrl: 'https://issuer.example/account',
});

function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

test.each([
  ['authentication_error', 'User cancelled flow'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  [
    'authentication_failed',
    '操作を完了できませんでした。（org.openid.appauth.generalエラー-3）',
  ],
  ['access_denied', 'The user declined'],
])('treats %s "%s" as a cancel', async (code, message) => {
  jest
    .mocked(authorize)
    .mockRejectedValueOnce(createNativeError(code, message));

  expect(await client.authorizeUser()).toBeUndefined();
});

test('reports any other authorization failure', async () => {
  const error = createNativeError(
    'authentication_failed',
    '(org.openid.appauth.general error -5.)',
  );
  jest.mocked(authorize).mockRejectedValueOnce(error);

  await expect(client.authorizeUser()).rejects.toBe(error);
});

test.each(['', null])(
  'treats refreshToken %p as absent',
  async refreshToken => {
    jest.mocked(refresh).mockResolvedValueOnce({
      accessToken: 'access',
      accessTokenExpirationDate: '',
      idToken: '',
      refreshToken,
      tokenType: 'Bearer',
    });

    const response = await client.refreshTokens('refresh');

    expect(response).toMatchObject({
      accessToken: 'access',
      refreshToken: undefined,
    });
  },
);

test.each([
  { code: 'invalid_grant', isInvalidGrant: true },
  { code: 'token_refresh_failed', isInvalidGrant: false },
  { code: 'service_configuration_fetch_error', isInvalidGrant: false },
])(
  'maps $code to InvalidGrantError: $isInvalidGrant',
  async ({ code, isInvalidGrant }) => {
    jest.mocked(refresh).mockRejectedValueOnce(createNativeError(code, ''));

    const error = await client.refreshTokens('refresh').catch(reason => reason);

    expect(error instanceof InvalidGrantError).toBe(isInvalidGrant);
  },
);
