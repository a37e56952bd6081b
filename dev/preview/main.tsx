// The entry of the browser preview: a stand-in for each native adapter.
import { createRoot } from 'react-dom/client';
import { createBrowserAuthAdapters } from '../auth/createBrowserAuthAdapters';
import { DevApp, type DevDependencies } from '../DevApp';
import { createDevConfig, getDevPorts } from '../devConfig';
import { FakeBilling } from '../FakeBilling';
import { InMemoryReminderScheduler } from '../InMemoryReminderScheduler';
import { createBrowserDevice } from './createBrowserDevice';
import { cssVisualEffects } from './cssVisualEffects';
import { previewBankSource } from './previewBankSource';

async function createDependencies(): Promise<DevDependencies> {
  const config = createDevConfig(
    Number(window.location.port) - getDevPorts().preview,
  );
  const device = createBrowserDevice();
  return {
    config,
    device,
    bankSource: previewBankSource,
    authAdapters: createBrowserAuthAdapters(config.oidc),
    billingService: await FakeBilling.open(device.keyValueStore, device.clock),
    reminderScheduler: new InMemoryReminderScheduler(),
    visualEffects: cssVisualEffects,
  };
}

createRoot(document.getElementById('root')!).render(
  <DevApp dependenciesPromise={createDependencies()} />,
);
