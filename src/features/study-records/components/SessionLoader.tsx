import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { useAppNavigation } from '../../../shared/navigation';
import { queryKeys } from '../../../shared/queryKeys';
import {
  EmptyState,
  LoadingState,
  ReadErrorState,
  Screen,
  ScrollBody,
  StackHeader,
} from '../../../shared/ui';
import type { SessionDetail } from '../application/StudyRecords';
import { useStudyRecords, useStudyValue } from '../hooks/useStudyRecords';

interface SessionLoaderProps {
  sessionId: string;
  children: (detail: SessionDetail) => ReactNode;
}

/** Reads a session once per mount, and shows the loading, error and missing states as a screen. */
export function SessionLoader({ sessionId, children }: SessionLoaderProps) {
  const navigation = useAppNavigation();
  const studyRecords = useStudyRecords();
  const datasetId = useStudyValue(snapshot => snapshot.datasetId);
  // Keeps this read apart from another screen's, which predates the answers given since.
  const mountId = useId();
  const { data, status, refetch } = useQuery({
    queryKey: queryKeys.studyRecords(datasetId, 'session', sessionId, mountId),
    queryFn: () => studyRecords.findSessionDetail(sessionId),
  });

  if (data) {
    return children(data);
  }
  return (
    <Screen header={<StackHeader title="" />}>
      <ScrollBody>
        {status === 'pending' && <LoadingState />}
        {status === 'error' && <ReadErrorState onRetry={refetch} />}
        {status === 'success' && (
          <EmptyState
            expression="worried"
            title="この演習は見つかりません"
            message="学習データが削除された可能性があります。"
            action={{ label: '最初の画面に戻る', onPress: navigation.popToTop }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
