import type { NotificationTray } from '@/services/push/notificationTray';

const permissions = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;
const tapListeners = new Set<(link: string) => void>();

/** A page cannot list its own notifications, so they are kept here, where tests look too. */
const shown = new Map<string, Notification>();
Object.assign(window, { shownNotifications: shown });

async function ask() {
  await Notification.requestPermission();
}

export const browserTray: NotificationTray = {
  permission: async () => permissions[Notification.permission],
  ask,
  askOnce: ask,
  async show({ id, title, body, link }) {
    if (Notification.permission !== 'granted') return;
    const notification = new Notification(title, { tag: id, body, data: link });
    shown.set(id, notification);
    notification.addEventListener('click', () => {
      window.focus();
      void browserTray.dismiss((notice) => notice.id === id);
      tapListeners.forEach((listener) => listener(link));
    });
  },
  async dismiss(matches) {
    for (const [id, notification] of shown) {
      if (!matches({ id, link: notification.data })) continue;
      notification.close();
      shown.delete(id);
    }
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
