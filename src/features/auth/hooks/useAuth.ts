import { createServiceContext } from '../../../shared/context/createServiceContext';
import { useStore } from '../../../shared/hooks/useStore';
import type { AuthService } from '../application/AuthService';
import type { Account } from '../domain/Account';

export const [AuthProvider, useAuth] =
  createServiceContext<AuthService>('Auth');

export function useAccount(): Account {
  return useStore(useAuth().account);
}
