import type { PropsWithChildren, ReactNode } from 'react';

export function LibraryProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
