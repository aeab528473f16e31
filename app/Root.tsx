import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Client } from '@/features/startClient';
import { ClientContext } from '@/hooks/useClient';
import { Shell } from './Shell';
import { StartFailure } from './StartFailure';

export function Root({ starting }: { starting: Promise<Client> }) {
  // Not Suspense: React holds back what follows a fallback for 300 ms.
  const [client, setClient] = useState<Client>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    // Left unhandled on this branch, a failure reaches the crash reports.
    void starting.then(setClient);
    starting.catch(() => setHasFailed(true));
  }, [starting]);

  if (!client) return hasFailed ? <StartFailure /> : null;

  return (
    <ClientContext value={client}>
      <Provider store={client.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <Shell />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ClientContext>
  );
}
