import { Screen, ScrollBody, TabHeader } from '../../../shared/ui';
import { useIsPro } from '../../billing';
import { AnalysisReport } from '../components/AnalysisReport';
import { LockedAnalysis } from '../components/LockedAnalysis';

export function AnalysisScreen() {
  const isPro = useIsPro();
  return (
    <Screen
      header={<TabHeader title="分析" subtitle="合格までの距離と、次の一手" />}
    >
      <ScrollBody>{isPro ? <AnalysisReport /> : <LockedAnalysis />}</ScrollBody>
    </Screen>
  );
}
