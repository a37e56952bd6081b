import { PersistedStore } from '../../../shared/application/PersistedStore';
import type {
  Clock,
  Device,
  ReadableStore,
} from '../../../shared/application/ports';
import { SerialQueue } from '../../../shared/application/SerialQueue';
import type { Account } from '../domain/Account';
import {
  getAccountKey,
  getDisplayName,
  isRefreshDue,
  type TokenResponse,
  type Tokens,
} from '../domain/tokens';
import { InvalidGrantError, type AuthAdapters } from './AuthAdapters';

export class SignedOutError extends Error {
  constructor() {
    super('The account of accountKey is not signed in');
  }
}

function ignoreError(): void {}

/**
 * Sign-in and access tokens. The account is stored with the app's data and the tokens are read on
 * first use, so the app opens without the keychain.
 */
export class AuthService {
  /** Serialises token access, so concurrent callers share one refresh. */
  private readonly queue = new SerialQueue();
  private tokens: Tokens | undefined;

  private constructor(
    private readonly accountStore: PersistedStore<Account>,
    private readonly adapters: AuthAdapters,
    private readonly clock: Clock,
  ) {}

  static async open(
    device: Device,
    adapters: AuthAdapters,
  ): Promise<AuthService> {
    const accountStore = await PersistedStore.open<Account>(
      device.keyValueStore,
      'account',
      { status: 'guest' },
    );
    const service = new AuthService(accountStore, adapters, device.clock);
    // The iOS keychain survives a reinstall, and may hold a previous install's tokens.
    if (accountStore.getState().status !== 'signedIn') {
      service.discardTokens();
    }
    return service;
  }

  get account(): ReadableStore<Account> {
    return this.accountStore;
  }

  /** Resolves to false if the user cancels. */
  async signIn(): Promise<boolean> {
    const response = await this.adapters.authorizationClient.authorizeUser();
    if (!response) {
      return false;
    }
    const account: Account = {
      status: 'signedIn',
      key: getAccountKey(response.accessToken),
      displayName: getDisplayName(response),
    };
    const tokens = this.createTokens(response);
    await this.queue.runTask(async () => {
      await this.adapters.tokenStore.writeTokens(tokens);
      await this.accountStore.updateState(() => account);
      this.tokens = tokens;
    });
    return true;
  }

  /** Waits for neither the network nor the keychain. */
  async signOut(): Promise<void> {
    await this.accountStore.updateState(account =>
      account.status === 'signedIn'
        ? { ...account, status: 'signedOut' }
        : account,
    );
    this.discardTokens();
  }

  /** Signs out and becomes a guest again. */
  async forgetAccount(): Promise<void> {
    await this.accountStore.updateState(() => ({ status: 'guest' }));
    this.discardTokens();
  }

  /**
   * Returns an access token of `accountKey`, refreshed if it is about to expire or equals
   * `rejectedToken`. Rejects with `SignedOutError` if that account is not signed in; any other
   * error is temporary.
   */
  getAccessToken(accountKey: string, rejectedToken?: string): Promise<string> {
    return this.queue.runTask(async () => {
      const tokens = await this.loadTokens(accountKey);
      const shouldRefresh =
        tokens.accessToken === rejectedToken ||
        isRefreshDue(tokens, this.clock.getTime());
      return shouldRefresh
        ? this.refreshAccessToken(tokens)
        : tokens.accessToken;
    });
  }

  private async loadTokens(accountKey: string): Promise<Tokens> {
    const account = this.accountStore.getState();
    if (account.status !== 'signedIn' || account.key !== accountKey) {
      throw new SignedOutError();
    }
    this.tokens ??= await this.adapters.tokenStore.readTokens();
    // An interrupted sign-in can leave another account's tokens in the keychain.
    return this.tokens && getAccountKey(this.tokens.accessToken) === accountKey
      ? this.tokens
      : this.forceSignOut();
  }

  private async refreshAccessToken({ refreshToken }: Tokens): Promise<string> {
    if (!refreshToken) {
      return this.forceSignOut();
    }
    const { authorizationClient, tokenStore } = this.adapters;
    const response = await authorizationClient
      .refreshTokens(refreshToken)
      .catch(error =>
        error instanceof InvalidGrantError
          ? this.forceSignOut()
          : Promise.reject(error),
      );
    this.tokens = this.createTokens(response, refreshToken);
    // The previous refresh token may be spent, so the new one is used even if it cannot be stored.
    await tokenStore.writeTokens(this.tokens).catch(ignoreError);
    return response.accessToken;
  }

  private createTokens(
    response: TokenResponse,
    previousRefreshToken?: string,
  ): Tokens {
    return {
      accessToken: response.accessToken,
      refreshToken: response.refreshToken ?? previousRefreshToken,
      receivedAt: this.clock.getTime(),
    };
  }

  private async forceSignOut(): Promise<never> {
    await this.signOut();
    throw new SignedOutError();
  }

  /** Best effort: tokens that remain are never used, and the next launch tries again. */
  private discardTokens(): void {
    const { authorizationClient, tokenStore } = this.adapters;
    this.queue
      .runTask(async () => {
        if (this.accountStore.getState().status === 'signedIn') {
          return;
        }
        const refreshToken = this.tokens?.refreshToken;
        this.tokens = undefined;
        if (refreshToken) {
          authorizationClient.revokeToken(refreshToken).catch(ignoreError);
        }
        await tokenStore.clearTokens();
      })
      .catch(ignoreError);
  }
}
