import type { Notice } from '@/domain/push/notice';
import type { NotificationTray } from '@/services/push/notificationTray';

/** The notification tray of a client in Node. */
export function memoryTray(): NotificationTray & { shown(): Notice[] } {
  let shown: Notice[] = [];
  return {
    shown: () => shown,
    permission: async () => 'granted',
    async ask() {},
    async askOnce() {},
    async show(notice) {
      shown = [...shown.filter(({ id }) => id !== notice.id), notice];
    },
    async dismiss(matches) {
      shown = shown.filter((notice) => !matches(notice));
    },
    onTap: () => () => {},
  };
}
