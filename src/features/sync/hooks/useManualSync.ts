import { useMutation } from '@tanstack/react-query';
import { useToast } from '../../../shared/ui';
import { useSync } from './useSync';

export function useManualSync() {
  const sync = useSync();
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync.syncRecords(),
    onSuccess: () => showToast({ message: '同期しました。' }),
    onError: () => showError('同期できませんでした。'),
  });
  return { startSync: () => mutate(), isSyncing: isPending };
}
