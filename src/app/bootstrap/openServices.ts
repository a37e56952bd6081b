import glossaryTerms from '../../../content/glossary.json';
import { RateCache } from '../../features/answer-rates';
import { AxiosRateApi } from '../../features/answer-rates/infrastructure/AxiosRateApi';
import { AuthService } from '../../features/auth';
import { ProAccess } from '../../features/billing';
import { ContactService } from '../../features/contact';
import { AxiosContactApi } from '../../features/contact/infrastructure/AxiosContactApi';
import { ContributionService } from '../../features/contribution';
import { AxiosContributionApi } from '../../features/contribution/infrastructure/AxiosContributionApi';
import { Glossary } from '../../features/glossary';
import { Reminders } from '../../features/mission';
import { openPreferenceStore } from '../../features/preferences';
import { QuestionBank } from '../../features/question-bank';
import { Simulator } from '../../features/simulator';
import { StudyRecords } from '../../features/study-records';
import { createSyncService } from '../../features/sync/infrastructure/createSyncService';
import type { Unsubscribe } from '../../shared/application/ports';
import { combineSubscriptions } from '../../shared/application/Store';
import { createAnonymousHttpClient } from '../../shared/infrastructure/createAnonymousHttpClient';
import type { AppDependencies } from '../AppDependencies';

export type Services = Awaited<ReturnType<typeof openServices>>;

/** Reads the stored data and makes no network request. Rejects if any read fails. */
export async function openServices(dependencies: AppDependencies) {
  const { config, device, visualEffects } = dependencies;
  const bank = new QuestionBank(dependencies.bankSource);
  const httpClient = createAnonymousHttpClient(config.apiUrl);

  const [
    preferences,
    studyRecords,
    auth,
    proAccess,
    reminders,
    rateCache,
    contribution,
    contact,
  ] = await Promise.all([
    openPreferenceStore(device.keyValueStore),
    StudyRecords.open(device, bank),
    AuthService.open(device, dependencies.authAdapters),
    ProAccess.open(device, dependencies.billingService),
    Reminders.open(device, dependencies.reminderScheduler),
    RateCache.open(device, new AxiosRateApi(httpClient, config.ratesUrl)),
    ContributionService.open(device, new AxiosContributionApi(httpClient)),
    ContactService.open(device, new AxiosContactApi(httpClient)),
  ]);

  return {
    config,
    device,
    visualEffects,
    bank,
    preferences,
    studyRecords,
    auth,
    proAccess,
    reminders,
    rateCache,
    contribution,
    contact,
    glossary: new Glossary(glossaryTerms),
    simulator: new Simulator(studyRecords, bank, device.clock),
    sync: await createSyncService({
      device,
      apiUrl: config.apiUrl,
      auth,
      studyRecords,
    }),
  };
}

export function startServices(services: Services): Unsubscribe {
  return combineSubscriptions([
    services.proAccess.start(),
    services.sync.start(),
    services.rateCache.start(),
    services.contribution.start(),
  ]);
}
