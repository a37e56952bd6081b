import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getVersion } from 'react-native-device-info';
import type { Device } from '../application/ports';
import { Store } from '../application/Store';
import { createForegroundStore } from './createForegroundStore';
import { SystemClock } from './SystemClock';
import { UuidIdGenerator } from './UuidIdGenerator';

export function createPhoneDevice(): Device {
  // The default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const connectivity = new Store(true);
  NetInfo.addEventListener(state =>
    connectivity.setState(state.isConnected !== false),
  );

  return {
    appVersion: getVersion(),
    clock: new SystemClock(),
    idGenerator: new UuidIdGenerator(),
    getRandom: Math.random,
    keyValueStore: createAsyncStorage('dobotore'),
    connectivity,
    foreground: createForegroundStore(),
  };
}
