import type { NotificationTray } from './notificationTray';
import type { ConnectPushService } from './pushService';

export interface PushAdapters {
  notificationTray: NotificationTray;
  /** Without it, Settings says that notifications are not set up. */
  connectPushService?: ConnectPushService;
}
