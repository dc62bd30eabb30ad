import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** Shown until `children` are ready. It should take their space. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` at low priority, so that the views around them show first. */
export function Deferred({ fallback = null, children }: Props): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
