import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts its children in a later, interruptible render. For content that starts out of view. */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
