import type { PlanKind } from '../../../src/features/billing';
import { createTestDevice } from '../../utils/createTestDevice';
import { TestPhone } from '../../utils/TestPhone';
import { ScenarioServer, type DeviceName } from './ScenarioServer';

/** The devices and the server that the steps of one scenario share. */
class Scenario {
  private readonly devices = new Map<DeviceName, TestPhone>();
  private activeDeviceName: DeviceName = 'phone';
  private runningServer: ScenarioServer | undefined;

  /** The device that launched last. Testing Library delivers events to no other. */
  get activeDevice(): TestPhone {
    return this.getDevice(this.activeDeviceName);
  }

  get server(): ScenarioServer {
    if (!this.runningServer) {
      throw new Error('The scenario lacks the step "the server is running"');
    }
    return this.runningServer;
  }

  getDevice(deviceName: DeviceName): TestPhone {
    const device = this.devices.get(deviceName);
    if (!device) {
      throw new Error(`The app is not installed on deviceName "${deviceName}"`);
    }
    return device;
  }

  async startServer(): Promise<void> {
    this.runningServer = await ScenarioServer.start();
  }

  /** Without a running server, the device is offline. */
  async installApp(deviceName: DeviceName, plan?: PlanKind): Promise<void> {
    const device = createTestDevice();
    // The app compares its timestamps with the server's `deletedAt`, which is the real time.
    device.clock.time = Date.now();
    const connection = this.runningServer?.createConnection(deviceName);
    this.devices.set(
      deviceName,
      await TestPhone.create({ device, plan, ...connection }),
    );
  }

  launchApp(deviceName: DeviceName): Promise<void> {
    this.activeDeviceName = deviceName;
    return this.activeDevice.launchApp();
  }

  async releaseResources(): Promise<void> {
    this.devices.forEach(device => device.quitApp());
    this.devices.clear();
    await this.runningServer?.close();
    this.runningServer = undefined;
  }
}

export const scenario = new Scenario();
