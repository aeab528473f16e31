import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Client } from '@/features/startClient';
import { ClientContext } from '@/hooks/useClient';
import { Shell } from './Shell';

export function Root({ starting }: { starting: Promise<Client> }) {
  // Not Suspense: React holds back what follows a fallback for 300 ms.
  const [client, setClient] = useState<Client>();
  useEffect(() => void starting.then(setClient), [starting]);
  if (!client) return null;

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
