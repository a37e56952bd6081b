import { createServiceContext } from '../../../shared/context/createServiceContext';
import { useDevice } from '../../../shared/context/device';
import { useStore } from '../../../shared/hooks/useStore';
import { useAccount } from '../../auth';
import type { SyncService } from '../application/SyncService';
import { getSyncStatus, type SyncStatus } from '../domain/syncStatus';

export const [SyncProvider, useSync] =
  createServiceContext<SyncService>('Sync');

export function useSyncStatus(): SyncStatus {
  const account = useAccount();
  const isOnline = useStore(useDevice().connectivity);
  const state = useStore(useSync().state);
  return getSyncStatus(account, isOnline, state);
}
