import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {
  ErrorBoundary,
  ReadErrorState,
  Screen,
  ScrollBody,
  ToastProvider,
} from '../shared/ui';
import type { AppDependencies } from './AppDependencies';
import { useServices } from './bootstrap/useServices';
import { AppNavigation } from './navigation/AppNavigation';
import { createQueryClient } from './providers/createQueryClient';
import { ServiceProviders } from './providers/ServiceProviders';

interface AppProps {
  dependencies: AppDependencies;
}

function AppContent({ dependencies }: AppProps) {
  const { services, hasFailed, loadServices } = useServices(dependencies);
  if (!services) {
    return (
      <Screen>
        <ScrollBody>
          {hasFailed && <ReadErrorState onRetry={loadServices} />}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <ServiceProviders services={services}>
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
    </ServiceProviders>
  );
}

export function App({ dependencies }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <QueryClientProvider client={queryClient}>
          <ToastProvider>
            <AppContent dependencies={dependencies} />
          </ToastProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
