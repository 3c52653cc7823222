import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a later, interruptible render. For content that the first frame can omit. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
