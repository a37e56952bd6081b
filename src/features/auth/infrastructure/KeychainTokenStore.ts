import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../application/AuthAdapters';
import type { Tokens } from '../domain/tokens';

const SERVICE = 'jp.dobotore.app.tokens';

export class KeychainTokenStore implements TokenStore {
  async readTokens(): Promise<Tokens | undefined> {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : undefined;
  }

  async writeTokens(tokens: Tokens): Promise<void> {
    const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      // A sync can finish after the screen locks. Backups must not carry the tokens.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service "${SERVICE}"`);
    }
  }

  async clearTokens(): Promise<void> {
    await resetGenericPassword({ service: SERVICE });
  }
}
