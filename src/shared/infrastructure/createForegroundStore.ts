import { AppState } from 'react-native';
import type { ReadableStore } from '../application/ports';
import { Store } from '../application/Store';

export function createForegroundStore(): ReadableStore<boolean> {
  const store = new Store(AppState.currentState !== 'background');
  // iOS reports "inactive" under system sheets, where the app is still visible.
  AppState.addEventListener('change', status =>
    store.setState(status !== 'background'),
  );
  return store;
}
