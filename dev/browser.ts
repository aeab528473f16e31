import './browser.css';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { Refusal } from '@/domain/refusal';
import type { Adapters } from '@/services/adapters';
import { expoCipher } from '@/services/futurelock/expoCipher';
import { LOOPBACK } from './addresses';
import { createCallTransport } from './call/browser';
import { browserDatePicker } from './futurelock/browserDatePicker';
import { BrowserClipEncoder } from './ludo/BrowserClipEncoder';
import { browserMedia } from './media/browser';
import { shareText } from './people/shareText';
import { browserTray } from './push/browserTray';
import { localPushService } from './push/localPushService';
import { sharedStandIns } from './standIns';
import { watchScreenReader } from './status/screenReader';

export const adapters: Adapters = {
  ...sharedStandIns(LOOPBACK),
  ...browserMedia,
  deviceName: 'Browser',
  secrets: AsyncStorage,
  authPersistence: browserLocalPersistence,
  notificationTray: browserTray,
  connectPushService: localPushService(LOOPBACK, browserTray),
  callTransport: createCallTransport(),
  shareText,
  datePicker: browserDatePicker,
  cipher: expoCipher,
  watchScreenReader,
  ClipEncoder: BrowserClipEncoder,
  async openSystemSettings() {
    throw new Refusal('failed-precondition', "Allow it in the browser's settings for this site.");
  },
};
