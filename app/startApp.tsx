import '@/global.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { foregroundChanged, networkChanged } from '@/features/device/slice';
import { startClient, type Client } from '@/features/startClient';
import { sqlFiles } from '@/lib/sqlite';
import type { Adapters } from '@/services/adapters';
import { watchForeground, watchNetwork } from '@/services/deviceState';
import { randomId } from '@/services/random';
import { Root } from './Root';

async function startOnDevice(adapters: Adapters): Promise<Client> {
  const client = await startClient({
    name: 'morrow',
    storage: AsyncStorage,
    adapters,
    sqlFiles,
    randomId,
    requestFrame: (work) => requestAnimationFrame(work),
  });
  watchNetwork((hasNetwork) => client.store.dispatch(networkChanged(hasNetwork)));
  watchForeground((isForeground) => client.store.dispatch(foregroundChanged(isForeground)));
  return client;
}

/** Starts Morrow with what an entry hands in. The splash stays up until there is a screen to show. */
export function startApp(adapters: Adapters | Promise<Adapters>): Promise<Client> {
  void preventAutoHideAsync();
  const starting = Promise.resolve(adapters).then(startOnDevice);
  registerRootComponent(() => <Root starting={starting} />);
  return starting;
}
