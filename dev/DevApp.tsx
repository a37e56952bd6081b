import { Suspense, use } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { App } from '../src/app/App';
import type { AppDependencies } from '../src/app/AppDependencies';
import { BillingPanel } from './BillingPanel';
import type { FakeBilling } from './FakeBilling';

export interface DevDependencies extends AppDependencies {
  billingService: FakeBilling;
}

interface DevAppProps {
  dependenciesPromise: Promise<DevDependencies>;
}

function DevLayout({ dependenciesPromise }: DevAppProps) {
  const dependencies = use(dependenciesPromise);
  return (
    <View
      className="flex-1 bg-muted"
      style={{ paddingBottom: initialWindowMetrics?.insets.bottom }}
    >
      <App dependencies={dependencies} />
      <BillingPanel billing={dependencies.billingService} />
    </View>
  );
}

export function DevApp(props: DevAppProps) {
  return (
    <Suspense>
      <DevLayout {...props} />
    </Suspense>
  );
}
