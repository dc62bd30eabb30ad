import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function RecoveryView({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState
      title="This screen ran into a problem"
      description="Your work is safe, and the rest of Laras still plays."
    >
      <Button variant="primary" label="Try again" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}

/** Contains a render error to one screen. The store, and so the draft, lives above it. */
export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={RecoveryView}>{children}</ErrorBoundary>;
}
