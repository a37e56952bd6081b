import type { PropsWithChildren } from 'react';
import { RateCacheProvider } from '../../features/answer-rates';
import { AuthProvider } from '../../features/auth';
import { ProAccessProvider } from '../../features/billing';
import { ContactProvider } from '../../features/contact';
import { ContributionProvider } from '../../features/contribution';
import { GlossaryProvider } from '../../features/glossary';
import { RemindersProvider } from '../../features/mission';
import { PreferencesProvider } from '../../features/preferences';
import { QuestionBankProvider } from '../../features/question-bank';
import { SimulatorProvider } from '../../features/simulator';
import { StudyRecordsProvider } from '../../features/study-records';
import { SyncProvider } from '../../features/sync';
import { AppConfigProvider } from '../../shared/context/appConfig';
import { DeviceProvider } from '../../shared/context/device';
import { VisualEffectsProvider } from '../../shared/context/visualEffects';
import type { Services } from '../bootstrap/openServices';

type ProvidersProps = PropsWithChildren<{ services: Services }>;

function PlatformProviders({ services, children }: ProvidersProps) {
  return (
    <AppConfigProvider service={services.config}>
      <DeviceProvider service={services.device}>
        <VisualEffectsProvider service={services.visualEffects}>
          <ProAccessProvider service={services.proAccess}>
            <RemindersProvider service={services.reminders}>
              {children}
            </RemindersProvider>
          </ProAccessProvider>
        </VisualEffectsProvider>
      </DeviceProvider>
    </AppConfigProvider>
  );
}

function StudyProviders({ services, children }: ProvidersProps) {
  return (
    <PreferencesProvider service={services.preferences}>
      <QuestionBankProvider service={services.bank}>
        <GlossaryProvider service={services.glossary}>
          <StudyRecordsProvider service={services.studyRecords}>
            <SimulatorProvider service={services.simulator}>
              {children}
            </SimulatorProvider>
          </StudyRecordsProvider>
        </GlossaryProvider>
      </QuestionBankProvider>
    </PreferencesProvider>
  );
}

function NetworkProviders({ services, children }: ProvidersProps) {
  return (
    <AuthProvider service={services.auth}>
      <SyncProvider service={services.sync}>
        <RateCacheProvider service={services.rateCache}>
          <ContributionProvider service={services.contribution}>
            <ContactProvider service={services.contact}>
              {children}
            </ContactProvider>
          </ContributionProvider>
        </RateCacheProvider>
      </SyncProvider>
    </AuthProvider>
  );
}

export function ServiceProviders({ services, children }: ProvidersProps) {
  return (
    <PlatformProviders services={services}>
      <StudyProviders services={services}>
        <NetworkProviders services={services}>{children}</NetworkProviders>
      </StudyProviders>
    </PlatformProviders>
  );
}
