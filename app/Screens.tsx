import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorState, Screen, UiProvider } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import type { SessionState } from '@/features/session/sessionHost';
import { useClient } from '@/hooks/useClient';
import { SessionContext } from '@/hooks/useSession';
import { createQueryClient } from '@/lib/queryClient';
import { SignedInNavigator } from './signed-in/SignedInNavigator';
import { SignedOutNavigator } from './signed-out/SignedOutNavigator';

export function Screens({ state }: { state: SessionState }) {
  const { sessions, reportError } = useClient();
  const [queryClient] = useState(() => createQueryClient(reportError));

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={state.kind === 'signedIn' ? state.session : null}>
        <UiProvider>
          {state.kind === 'signedOut' && <SignedOutNavigator />}
          {state.kind === 'signedIn' && <SignedInNavigator />}
          {state.kind === 'failed' && (
            <Screen>
              <ErrorState
                message={describeError(state.error)}
                onRetry={() => void sessions.open(state.identity)}
              />
            </Screen>
          )}
        </UiProvider>
      </SessionContext>
    </QueryClientProvider>
  );
}
