import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function watchNetwork(listener: (hasNetwork: boolean) => void): void {
  // By default NetInfo asks a third party whether the internet is there. Firestore tells us that.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS tells of no change that happens in the background.
  AppState.addEventListener('change', (state) => state === 'active' && void refresh());
}

export function watchForeground(listener: (isForeground: boolean) => void): void {
  listener(AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => listener(state === 'active'));
}
