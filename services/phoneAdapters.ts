import { openSettings } from 'expo-linking';
import { authPersistence } from '@/lib/authPersistence';
import { phoneAccountAdapters } from './account/phone';
import type { Adapters } from './adapters';
import { expoCipher } from './futurelock/expoCipher';
import { phoneDatePicker } from './futurelock/phoneDatePicker';
import { PhoneClipEncoder } from './ludo/PhoneClipEncoder';
import { phoneMedia } from './media/phoneMedia';
import { shareText } from './people/shareText';
import { phoneTray } from './push/phoneTray';
import { watchScreenReader } from './status/screenReader';

/** The adapters that a phone provides by itself. */
export const phoneAdapters = {
  ...phoneAccountAdapters,
  ...phoneMedia,
  authPersistence,
  shareText,
  datePicker: phoneDatePicker,
  cipher: expoCipher,
  watchScreenReader,
  notificationTray: phoneTray,
  ClipEncoder: PhoneClipEncoder,
  openSystemSettings: openSettings,
} satisfies Partial<Adapters>;
