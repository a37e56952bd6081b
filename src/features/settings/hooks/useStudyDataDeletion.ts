import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../../shared/ui';
import { useContribution } from '../../contribution';
import {
  getSyncFailure,
  useSync,
  useSyncStatus,
  type SyncFailure,
} from '../../sync';

function getFailureMessage(failure: SyncFailure): string {
  switch (failure) {
    case 'signedOut':
    case 'unauthorized':
      return 'クラウドの記録も削除するため、ログインが必要です。ログインしてから、もう一度お試しください。';
    case 'offline':
      return 'クラウドの記録も削除するため、通信が必要です。電波の届く場所でお試しください。';
    case 'storageFailed':
      return 'この端末の記録を削除できませんでした。端末の空き容量を確認して、もう一度お試しください。';
    default:
      return 'サーバーから応答がなく、削除を確認できませんでした。しばらくしてから、もう一度お試しください。';
  }
}

/** Deletes the study data and the unsent contributions, then runs `onDeleted`. */
export function useStudyDataDeletion(onDeleted: () => void | Promise<void>) {
  const sync = useSync();
  const status = useSyncStatus();
  const contribution = useContribution();
  const { showError } = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      await sync.deleteStudyData();
      await contribution.clearQueue();
      await onDeleted();
    },
    // The user may have closed the sheet that shows `failureMessage`.
    onError: () => showError('削除を完了できませんでした。'),
  });
  const isBlocked = status === 'signedOut' || status === 'offline';
  const failure = isBlocked ? status : error && getSyncFailure(error);
  return {
    deleteStudyData: () => mutate(),
    isDeleting: isPending,
    isBlocked,
    failureMessage: failure ? getFailureMessage(failure) : undefined,
  };
}
