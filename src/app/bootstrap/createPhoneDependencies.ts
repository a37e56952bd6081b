import { bundledBankSource } from '../../../content/generated';
import { createPhoneAuthAdapters } from '../../features/auth/infrastructure/createPhoneAuthAdapters';
import type { BillingService } from '../../features/billing';
import { NotifeeReminderScheduler } from '../../features/mission/infrastructure/NotifeeReminderScheduler';
import type { AppConfig } from '../../shared/application/AppConfig';
import { createPhoneDevice } from '../../shared/infrastructure/createPhoneDevice';
import { nativeVisualEffects } from '../../shared/infrastructure/nativeVisualEffects';
import type { AppDependencies } from '../AppDependencies';

export function createPhoneDependencies(
  config: AppConfig,
  billingService: BillingService,
): AppDependencies {
  return {
    config,
    device: createPhoneDevice(),
    bankSource: bundledBankSource,
    authAdapters: createPhoneAuthAdapters(config.oidc),
    billingService,
    reminderScheduler: new NotifeeReminderScheduler(),
    visualEffects: nativeVisualEffects,
  };
}
