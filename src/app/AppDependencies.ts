import type { AuthAdapters } from '../features/auth';
import type { BillingService } from '../features/billing';
import type { ReminderScheduler } from '../features/mission';
import type { BankSource } from '../features/question-bank';
import type { AppConfig } from '../shared/application/AppConfig';
import type { Device } from '../shared/application/ports';
import type { VisualEffects } from '../shared/context/visualEffects';

/** Everything that differs between a release build, the dev entries and tests. */
export interface AppDependencies {
  config: AppConfig;
  device: Device;
  bankSource: BankSource;
  authAdapters: AuthAdapters;
  billingService: BillingService;
  reminderScheduler: ReminderScheduler;
  visualEffects: VisualEffects;
}
