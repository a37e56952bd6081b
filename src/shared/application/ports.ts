export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** IANA name of the device's current time zone. */
  getTimeZone(): string;
}

export interface IdGenerator {
  /** UUIDv4. */
  createRandomId(): string;
  /** UUIDv5: the same `name` always gives the same id. */
  createNameBasedId(name: string): string;
}

/** Upper bound on the keys of one `KeyValueStore` call (SQLite's variable limit). */
export const MAX_KEYS_PER_CALL = 998;

export interface KeyValueStore {
  /** A missing key maps to null. A failed read rejects. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Stores every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export type Unsubscribe = () => void;

export interface ReadableStore<State> {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** The device facilities that every feature may use. */
export interface Device {
  appVersion: string;
  clock: Clock;
  idGenerator: IdGenerator;
  getRandom: RandomSource;
  keyValueStore: KeyValueStore;
  /** True while the device has a network connection. */
  connectivity: ReadableStore<boolean>;
  /** True while the app is in the foreground. */
  foreground: ReadableStore<boolean>;
}
