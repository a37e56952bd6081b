import {
  MAX_KEYS_PER_CALL,
  type KeyValueStore,
} from '../../src/shared/application/ports';

const MAX_VALUE_BYTES = 256 * 1024;

function assertKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new Error(`keyCount ${keyCount} exceeds ${MAX_KEYS_PER_CALL}`);
  }
}

/** Enforces the limits of the phone's store, and fails on request. */
export class InMemoryKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>;
  shouldFailReads = false;
  /** The number of writes that succeed before every later one fails. */
  remainingWriteCount = Infinity;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  async getMany(keys: string[]) {
    this.assertReadable();
    assertKeyCount(keys.length);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async getAllKeys() {
    this.assertReadable();
    return [...this.values.keys()];
  }

  async setMany(entries: Record<string, string>) {
    this.countWrite();
    assertKeyCount(Object.keys(entries).length);
    const oversizedKey = Object.keys(entries).find(
      key => Buffer.byteLength(entries[key]) > MAX_VALUE_BYTES,
    );
    if (oversizedKey) {
      throw new Error(
        `Value of key "${oversizedKey}" exceeds ${MAX_VALUE_BYTES} bytes`,
      );
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    this.countWrite();
    assertKeyCount(keys.length);
    keys.forEach(key => this.values.delete(key));
  }

  private assertReadable(): void {
    if (this.shouldFailReads) {
      throw new Error('Simulated read failure');
    }
  }

  private countWrite(): void {
    if (this.remainingWriteCount <= 0) {
      throw new Error('Simulated write failure');
    }
    this.remainingWriteCount -= 1;
  }
}
