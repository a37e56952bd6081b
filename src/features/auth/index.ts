export {
  InvalidGrantError,
  OIDC_SCOPES,
  type AuthAdapters,
  type AuthorizationClient,
  type TokenStore,
} from './application/AuthAdapters';
export { AuthService, SignedOutError } from './application/AuthService';
export type { Account } from './domain/Account';
export type { TokenResponse, Tokens } from './domain/tokens';
export { AuthProvider, useAccount, useAuth } from './hooks/useAuth';
export { useSignIn } from './hooks/useSignIn';
