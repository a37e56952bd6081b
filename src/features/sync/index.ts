export { SyncService } from './application/SyncService';
export { SignInPrompt } from './components/SignInPrompt';
export { SyncPausedBanner } from './components/SyncPausedBanner';
export { SyncStatusCard } from './components/SyncStatusCard';
export { getSyncFailure, type SyncFailure } from './domain/SyncError';
export { SyncProvider, useSync, useSyncStatus } from './hooks/useSync';
