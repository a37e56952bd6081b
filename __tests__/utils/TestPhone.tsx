import { act, render, type RenderResult } from '@testing-library/react-native';
import { Fragment } from 'react';
import { bundledBankSource } from '../../content/generated';
import { createDevConfig } from '../../dev/devConfig';
import { FakeBilling } from '../../dev/FakeBilling';
import { InMemoryReminderScheduler } from '../../dev/InMemoryReminderScheduler';
import { App } from '../../src/app/App';
import type { AppDependencies } from '../../src/app/AppDependencies';
import type { PlanKind } from '../../src/features/billing';
import { createOfflineAuthAdapters } from './backend/createOfflineAuthAdapters';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

// axios rejects this scheme before it opens a socket.
const NO_SERVER_URL = 'offline://api';

export interface TestPhoneOptions
  extends Partial<Pick<AppDependencies, 'authAdapters' | 'bankSource'>> {
  /** Without it, the phone is offline. */
  apiUrl?: string;
  device?: TestDevice;
  /** A plan that the user already owns. */
  plan?: PlanKind;
}

/** An installation of the whole app. Its storage, clock and store outlive a launch. */
export class TestPhone {
  readonly reminderScheduler = new InMemoryReminderScheduler();
  private runningApp: RenderResult | undefined;

  private constructor(
    readonly device: TestDevice,
    readonly billing: FakeBilling,
    private readonly options: TestPhoneOptions,
  ) {}

  static async create(options: TestPhoneOptions = {}): Promise<TestPhone> {
    const { device = createTestDevice(), apiUrl, plan } = options;
    device.connectivity.setState(apiUrl !== undefined);
    const billing = await FakeBilling.open(
      new InMemoryKeyValueStore(),
      device.clock,
    );
    if (plan) {
      await billing.purchase(plan);
    }
    return new TestPhone(device, billing, options);
  }

  /** Creates a phone and launches the app on it. */
  static async launch(options?: TestPhoneOptions): Promise<TestPhone> {
    const phone = await TestPhone.create(options);
    await phone.launchApp();
    return phone;
  }

  get screen(): RenderResult {
    if (!this.runningApp) {
      throw new Error('The app is not running; call launchApp first');
    }
    return this.runningApp;
  }

  /** Ends the running app, if any, and starts it again from its stored data. */
  async launchApp(): Promise<void> {
    this.quitApp();
    this.runningApp = render(<App dependencies={this.createDependencies()} />);
    await act(async () => {});
  }

  quitApp(): void {
    this.runningApp?.unmount();
    this.runningApp = undefined;
  }

  setForeground(isForeground: boolean): Promise<void> {
    return act(async () => this.device.foreground.setState(isForeground));
  }

  setOnline(isOnline: boolean): Promise<void> {
    return act(async () => this.device.connectivity.setState(isOnline));
  }

  private createDependencies(): AppDependencies {
    const { apiUrl = NO_SERVER_URL, authAdapters, bankSource } = this.options;
    return {
      config: { ...createDevConfig(), apiUrl },
      device: this.device,
      bankSource: bankSource ?? bundledBankSource,
      authAdapters: authAdapters ?? createOfflineAuthAdapters(),
      billingService: this.billing,
      reminderScheduler: this.reminderScheduler,
      visualEffects: { Blur: Fragment, Gradient: () => null },
    };
  }
}
