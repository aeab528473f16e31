import type { PropsWithChildren } from 'react';
import { ErrorBoundary as Boundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from './ErrorState';

function Fallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <ErrorState
      title="Something went wrong"
      message="Morrow couldn't show this screen. If it happens again, close the app and reopen it."
      className="flex-1 justify-center bg-page"
      onRetry={resetErrorBoundary}
    />
  );
}

export function ErrorBoundary({
  onError,
  children,
}: PropsWithChildren<{ onError: (error: unknown) => void }>) {
  return (
    <Boundary FallbackComponent={Fallback} onError={(error) => onError(error)}>
      {children}
    </Boundary>
  );
}
