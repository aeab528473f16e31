import { noop, once } from 'es-toolkit';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { oneAtATime } from '@/utils/oneAtATime';

const inTurn = oneAtATime();
const untilStopped = () => new Promise<void>(noop);

const startService = () =>
  BackgroundService.start(untilStopped, {
    taskName: 'call',
    taskTitle: 'Morrow',
    taskDesc: 'Call in progress',
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    foregroundServiceType: ['microphone'],
  });

/**
 * In the background, Android silences an app's microphone and stops its timers unless a foreground
 * service runs. On iOS the `audio` background mode does the same job.
 */
export function stayRunning(): () => void {
  if (Platform.OS !== 'android') return noop;
  const start = once(() => inTurn(startService).catch(console.error));
  // Android crashes an app that starts a microphone service from the background.
  const startInFront = (state: AppStateStatus) => state === 'active' && void start();
  const watching = AppState.addEventListener('change', startInFront);
  startInFront(AppState.currentState);

  return () => {
    watching.remove();
    inTurn(() => BackgroundService.stop()).catch(console.error);
  };
}
