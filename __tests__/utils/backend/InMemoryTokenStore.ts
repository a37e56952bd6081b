import type { TokenStore, Tokens } from '../../../src/features/auth';

/** Stands in for the keychain, and fails on request. */
export class InMemoryTokenStore implements TokenStore {
  tokens: Tokens | undefined;
  isAvailable = true;

  async readTokens() {
    this.assertAvailable();
    return this.tokens;
  }

  async writeTokens(tokens: Tokens) {
    this.assertAvailable();
    this.tokens = tokens;
  }

  async clearTokens() {
    this.assertAvailable();
    this.tokens = undefined;
  }

  private assertAvailable(): void {
    if (!this.isAvailable) {
      throw new Error('Simulated keychain failure');
    }
  }
}
