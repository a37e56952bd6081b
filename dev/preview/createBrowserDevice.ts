import * as indexedDb from 'idb-keyval';
import { version } from '../../package.json';
import type { Device, KeyValueStore } from '../../src/shared/application/ports';
import { Store } from '../../src/shared/application/Store';
import { createForegroundStore } from '../../src/shared/infrastructure/createForegroundStore';
import { SystemClock } from '../../src/shared/infrastructure/SystemClock';
import { UuidIdGenerator } from '../../src/shared/infrastructure/UuidIdGenerator';

const indexedDbStore: KeyValueStore = {
  async getMany(keys) {
    const values = await indexedDb.getMany<string>(keys);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => indexedDb.setMany(Object.entries(entries)),
  removeMany: keys => indexedDb.delMany(keys),
  getAllKeys: () => indexedDb.keys<string>(),
};

export function createBrowserDevice(): Device {
  const connectivity = new Store(navigator.onLine);
  window.addEventListener('online', () => connectivity.setState(true));
  window.addEventListener('offline', () => connectivity.setState(false));
  return {
    appVersion: version,
    clock: new SystemClock(),
    idGenerator: new UuidIdGenerator(),
    getRandom: Math.random,
    keyValueStore: indexedDbStore,
    connectivity,
    foreground: createForegroundStore(),
  };
}
