import {
  MAX_KEYS_PER_CALL,
  type KeyValueStore,
} from '../../../../shared/application/ports';
import { splitIntoBatches } from '../../../../shared/domain/collections';

// Small enough that parsing one batch of chunks does not block a frame.
const READ_BATCH_SIZE = 100;

/** Cached JSON values under one key prefix. */
export class JsonStore {
  private readonly cache = new Map<string, unknown>();
  private storedKeys: Set<string> | undefined;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** Returns the values in the order of `keys`, with undefined for a missing key. */
  async readValues<Value>(
    keys: readonly string[],
  ): Promise<(Value | undefined)[]> {
    const uncachedKeys = keys.filter(key => !this.cache.has(key));
    for (const batch of splitIntoBatches(uncachedKeys, READ_BATCH_SIZE)) {
      const jsonByKey = await this.keyValueStore.getMany(
        batch.map(key => this.prefix + key),
      );
      for (const key of batch) {
        const json = jsonByKey[this.prefix + key];
        // A write that finished during the read has cached a newer value.
        if (!this.cache.has(key)) {
          this.cache.set(key, json === null ? undefined : JSON.parse(json));
        }
      }
    }
    return keys.map(key => this.cache.get(key) as Value | undefined);
  }

  /** Stores every value or none. */
  async writeValues(values: ReadonlyMap<string, unknown>): Promise<void> {
    const entries = Array.from(values, ([key, value]) => [
      this.prefix + key,
      JSON.stringify(value),
    ]);
    await this.keyValueStore.setMany(Object.fromEntries(entries));
    values.forEach((value, key) => {
      this.cache.set(key, value);
      this.storedKeys?.add(key);
    });
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      await this.keyValueStore.removeMany(batch.map(key => this.prefix + key));
      for (const key of batch) {
        this.cache.delete(key);
        this.storedKeys?.delete(key);
      }
    }
  }

  /** Must not overlap a write, which the first listing could miss. */
  async listKeys(keyPrefix: string): Promise<string[]> {
    if (!this.storedKeys) {
      const allKeys = await this.keyValueStore.getAllKeys();
      this.storedKeys = new Set(
        allKeys
          .filter(key => key.startsWith(this.prefix))
          .map(key => key.slice(this.prefix.length)),
      );
    }
    return [...this.storedKeys].filter(key => key.startsWith(keyPrefix));
  }
}
