import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { NOTICE_KIND_NAMES, NOTICE_KINDS } from '@/domain/push/notice';
import type { NotificationTray } from './notificationTray';

const HAS_ASKED = 'notifications.hasAsked';

const RINGING_CHANNEL = 'ringing';

/** Bundled by the plugin in app.json. */
const RING_SOUND = 'ring.wav';

// A notice reaches the tray only once the app has decided that it should show.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function noticeIn({ request }: Notifications.Notification) {
  return { id: request.identifier, link: String(request.content.data?.link ?? '') };
}

/** Android lets a member tune each kind, and shows no prompt until there is a channel. */
async function createChannels(): Promise<void> {
  const { HIGH, MAX } = Notifications.AndroidImportance;
  for (const kind of NOTICE_KINDS) {
    const name = NOTICE_KIND_NAMES[kind];
    await Notifications.setNotificationChannelAsync(kind, { name, importance: HIGH });
  }
  await Notifications.setNotificationChannelAsync(RINGING_CHANNEL, {
    name: 'Incoming calls',
    importance: MAX,
    sound: RING_SOUND,
    vibrationPattern: [0, 1000, 1000, 1000],
  });
}

async function ask(): Promise<void> {
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(HAS_ASKED, 'yes');
}

export const phoneTray: NotificationTray = {
  async permission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },
  ask,
  async askOnce() {
    await createChannels();
    if (!(await AsyncStorage.getItem(HAS_ASKED))) await ask();
  },
  async show({ kind, id, title, body, link, rings }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: rings ? RING_SOUND : true, data: { link } },
      trigger: { channelId: rings ? RINGING_CHANNEL : kind },
    });
  },
  async dismiss(matches) {
    const shown = (await Notifications.getPresentedNotificationsAsync()).map(noticeIn);
    await Promise.all(
      shown.filter(matches).map(({ id }) => Notifications.dismissNotificationAsync(id)),
    );
  },
  onTap(listener) {
    function answer(tap: Notifications.NotificationResponse | null) {
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      listener(noticeIn(tap.notification).link);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    answer(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
