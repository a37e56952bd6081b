import type { Unsubscribe } from '../../../shared/application/ports';
import { BackoffTimer } from './BackoffTimer';
import type { SyncDependencies } from './ports';

/** Keeps a change stream open, and calls `listener` when the server may have new records. */
export function subscribeToRemoteChanges(
  { auth, device, openChangeStream }: SyncDependencies,
  accountKey: string,
  listener: () => void,
): Unsubscribe {
  const backoff = new BackoffTimer(device.getRandom);
  let closeStream: Unsubscribe | undefined;
  let isSubscribed = true;

  async function openStream(rejectedToken?: string) {
    const token = await auth.getAccessToken(accountKey, rejectedToken);
    if (isSubscribed) {
      closeStream = openChangeStream(token, {
        onEvent: () => {
          backoff.resetBackoff();
          listener();
        },
        onClose: isTokenRejected =>
          scheduleReconnect(isTokenRejected ? token : undefined),
      });
    }
  }

  function attemptConnection(rejectedToken?: string) {
    openStream(rejectedToken).catch(() => scheduleReconnect(rejectedToken));
  }

  function scheduleReconnect(rejectedToken?: string) {
    if (isSubscribed) {
      backoff.scheduleRetry(() => attemptConnection(rejectedToken));
    }
  }

  attemptConnection();
  return () => {
    isSubscribed = false;
    backoff.resetBackoff();
    closeStream?.();
  };
}
