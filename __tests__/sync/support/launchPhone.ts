import { TestPhone } from '../../utils/TestPhone';
import type { SyncClient } from './SyncClient';

/** Renders the whole app on the device of `client`, whose own services must not be used afterwards. */
export function launchPhone({
  device,
  authAdapters,
  apiUrl,
}: SyncClient): Promise<TestPhone> {
  return TestPhone.launch({ device, authAdapters, apiUrl });
}
