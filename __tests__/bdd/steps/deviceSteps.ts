import type { StepDefinitions } from 'jest-cucumber';
import type { PlanKind } from '../../../src/features/billing';
import { pressButton } from '../../utils/userActions';
import { scenario } from '../support/scenario';
import type { DeviceName } from '../support/ScenarioServer';

export const defineDeviceSteps: StepDefinitions = ({ given, when, then }) => {
  given('the server is running', () => scenario.startServer());

  given(
    /^I am a (?:free|(lifetime|monthly) Pro) user on a new (phone|tablet)$/,
    async (plan: PlanKind | undefined, deviceName: DeviceName) => {
      await scenario.installApp(deviceName, plan);
      await scenario.launchApp(deviceName);
    },
  );

  when('I quit the app', () => scenario.activeDevice.quitApp());

  when(/^I relaunch the app on the (phone|tablet)$/, (deviceName: DeviceName) =>
    scenario.launchApp(deviceName),
  );

  when(/^I turn airplane mode (on|off)$/, (state: string) =>
    scenario.activeDevice.setOnline(state === 'off'),
  );

  when(
    /^the app returns after (\d+) minutes in the background$/,
    async (durationMin: string) => {
      const { activeDevice } = scenario;
      await activeDevice.setForeground(false);
      activeDevice.device.clock.advanceTime(Number(durationMin) * 60_000);
      await activeDevice.setForeground(true);
    },
  );

  when(/^I tap "(.+)"$/, (name: string) =>
    pressButton(scenario.activeDevice, name),
  );

  then(/^I see "(.+)"$/, async (text: string) => {
    expect(await scenario.activeDevice.screen.findByText(text)).toBeVisible();
  });
};
