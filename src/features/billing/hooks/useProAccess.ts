import { useSyncExternalStore } from 'react';
import { createServiceContext } from '../../../shared/context/createServiceContext';
import type { ProAccess } from '../application/ProAccess';

export const [ProAccessProvider, useProAccess] =
  createServiceContext<ProAccess>('ProAccess');

export function useIsPro(): boolean {
  const { status } = useProAccess();
  return useSyncExternalStore(status.subscribe, () => status.getState().isPro);
}
