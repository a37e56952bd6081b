import { randomUUID } from 'node:crypto';
import { FaultProxy } from '../../utils/backend/FaultProxy';
import { TestBackend } from '../../utils/backend/TestBackend';
import { createTestDevice } from '../../utils/createTestDevice';
import { SyncClient } from './SyncClient';

class SyncFixture {
  backend!: TestBackend;
  /** A new user for each test. */
  userName = randomUUID();
  private clients: SyncClient[] = [];
  private proxies: FaultProxy[] = [];

  /** A new device whose clock is stopped at the real time, which the server's `deletedAt` uses. */
  async createGuest(apiUrl = this.backend.apiUrl): Promise<SyncClient> {
    const device = createTestDevice();
    device.clock.time = Date.now();
    const authAdapters = this.backend.createAuthAdapters(this.userName);
    const client = new SyncClient(device, authAdapters, apiUrl);
    this.clients.push(client);
    await client.launchApp();
    return client;
  }

  /** A new device that is signed in and has not synced. */
  async createClient(apiUrl?: string): Promise<SyncClient> {
    const client = await this.createGuest(apiUrl);
    await client.auth.signIn();
    return client;
  }

  async startProxy(targetUrl = this.backend.apiUrl): Promise<FaultProxy> {
    const proxy = await FaultProxy.start(targetUrl);
    this.proxies.push(proxy);
    return proxy;
  }

  /** Two signed-in devices. The phone's requests pass through `proxy`. */
  async createDevicePair() {
    const proxy = await this.startProxy();
    const phone = await this.createClient(proxy.url);
    return { phone, tablet: await this.createClient(), proxy };
  }

  async resetDevices(): Promise<void> {
    this.clients.splice(0).forEach(client => client.stopAutomaticSync());
    await Promise.all(this.proxies.splice(0).map(proxy => proxy.close()));
    this.userName = randomUUID();
  }
}

/** Registers the hooks that run one backend for the test file. */
export function setUpSyncFixture(): SyncFixture {
  const fixture = new SyncFixture();
  beforeAll(async () => {
    fixture.backend = await TestBackend.start();
  });
  afterEach(() => fixture.resetDevices());
  afterAll(() => fixture.backend?.close());
  return fixture;
}
