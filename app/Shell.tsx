import { ErrorBoundary, ThemeProvider } from '@/components/ui';
import { selectAppearance } from '@/features/preferences/slice';
import { useClient } from '@/hooks/useClient';
import { useLiveState } from '@/hooks/useLiveState';
import { useObservable } from '@/hooks/useObservable';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Screens } from './Screens';

export function Shell() {
  const { sessions, reportError } = useClient();
  const state = useObservable(sessions);
  const appearance = useLiveState(selectAppearance);

  useEffect(() => {
    if (state.kind !== 'starting') hide();
  }, [state.kind]);

  // The key drops every screen, dialog and cached answer of the member before.
  const key = state.kind === 'signedIn' ? state.session.deviceId : state.kind;
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary key={key} onError={reportError}>
        <Screens state={state} />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
