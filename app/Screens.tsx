import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { UiProvider } from '@/components/ui';
import type { SessionState } from '@/features/session/sessionHost';
import { useClient } from '@/hooks/useClient';
import { SessionContext } from '@/hooks/useSession';
import { createQueryClient } from '@/lib/queryClient';
import { SessionFailure } from './SessionFailure';
import { SignedInNavigator } from './signed-in/SignedInNavigator';
import { SignedOutNavigator } from './signed-out/SignedOutNavigator';

export function Screens({ state }: { state: SessionState }) {
  const { reportError } = useClient();
  const [queryClient] = useState(() => createQueryClient(reportError));

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={state.kind === 'signedIn' ? state.session : null}>
        <UiProvider>
          {state.kind === 'signedOut' && <SignedOutNavigator />}
          {state.kind === 'signedIn' && <SignedInNavigator />}
          {state.kind === 'failed' && (
            <SessionFailure identity={state.identity} error={state.error} />
          )}
        </UiProvider>
      </SessionContext>
    </QueryClientProvider>
  );
}
