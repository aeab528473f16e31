import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { NOTICE_KIND_NAMES, NOTICE_KINDS } from '@/domain/push/notice';
import type { NotificationTray } from './notificationTray';

const HAS_ASKED = 'notifications.hasAsked';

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
function createChannels() {
  const importance = Notifications.AndroidImportance.HIGH;
  return Promise.all(
    NOTICE_KINDS.map((kind) =>
      Notifications.setNotificationChannelAsync(kind, {
        name: NOTICE_KIND_NAMES[kind],
        importance,
      }),
    ),
  );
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
  async show({ kind, id, title, body, link }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: { channelId: kind },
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
