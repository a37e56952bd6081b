import { PersistedStore } from '../../../shared/application/PersistedStore';
import type { KeyValueStore } from '../../../shared/application/ports';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/Preferences';

export type PreferenceStore = PersistedStore<Preferences>;

export function openPreferenceStore(
  keyValueStore: KeyValueStore,
): Promise<PreferenceStore> {
  return PersistedStore.open(keyValueStore, 'preferences', DEFAULT_PREFERENCES);
}
