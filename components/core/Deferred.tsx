import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a later, interruptible render. For the lower part of a long screen. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
