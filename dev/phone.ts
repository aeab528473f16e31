import Constants from 'expo-constants';
import type { Adapters } from '@/services/adapters';
import { phoneAdapters } from '@/services/phoneAdapters';
import { LOOPBACK } from './addresses';
import { createCallTransport } from './call/phone';
import { phoneMediaStore } from './media/phone';
import { localPushService } from './push/localPushService';
import { sharedStandIns } from './standIns';

// The computer that serves the bundle runs the emulators too.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK;

export const adapters: Adapters = {
  ...phoneAdapters,
  ...sharedStandIns(host),
  connectPushService: localPushService(host, phoneAdapters.notificationTray),
  callTransport: createCallTransport(),
  connectMediaStore: phoneMediaStore(host),
};
