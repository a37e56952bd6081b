import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts its children in an interruptible render after the first one, so a tap answers sooner. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
