import './global.css';
import { AppRegistry, Platform } from 'react-native';
// metro.config.js resolves this name to release.config.json, after validating it.
import config from 'release-config';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createPhoneDependencies } from './src/app/bootstrap/createPhoneDependencies';
import NativeStoreBilling from './src/features/billing/infrastructure/NativeStoreBilling';
import { StoreBillingService } from './src/features/billing/infrastructure/StoreBillingService';
import { SystemClock } from './src/shared/infrastructure/SystemClock';

const billingService = new StoreBillingService(
  NativeStoreBilling,
  Platform.OS,
  new SystemClock(),
);
// Once per process: Android remounts the root component with each new activity.
const dependencies = createPhoneDependencies(config, billingService);

function ReleaseApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
