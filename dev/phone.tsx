// The entry of debug builds: the real native adapters, the local servers and the fake store.
import '../global.css';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createPhoneDependencies } from '../src/app/bootstrap/createPhoneDependencies';
import { SystemClock } from '../src/shared/infrastructure/SystemClock';
import { DevApp, type DevDependencies } from './DevApp';
import { createDevConfig } from './devConfig';
import { FakeBilling } from './FakeBilling';

async function createDependencies(): Promise<DevDependencies> {
  const billingService = await FakeBilling.open(
    createAsyncStorage('dobotore-dev'),
    new SystemClock(),
  );
  return {
    ...createPhoneDependencies(createDevConfig(), billingService),
    billingService,
  };
}

const dependenciesPromise = createDependencies();

function PhoneDevApp() {
  return <DevApp dependenciesPromise={dependenciesPromise} />;
}

AppRegistry.registerComponent(appName, () => PhoneDevApp);
