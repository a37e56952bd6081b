import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts its children in an interruptible render after the first one, which reduces tap latency. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
