import type { Notice } from '@/domain/push/notice';

/** `blocked` can be changed only in the system's settings. */
type NotificationPermission = 'granted' | 'askable' | 'blocked';

/** The system's list of Morrow's notifications, and the permission to add to it. */
export interface NotificationTray {
  permission(): Promise<NotificationPermission>;
  ask(): Promise<void>;
  /** Asks unless this install has asked before. */
  askOnce(): Promise<void>;
  show(notice: Notice): Promise<void>;
  dismiss(matches: (notice: Pick<Notice, 'id' | 'link'>) => boolean): Promise<void>;
  /** Tells of each tap once, also of the one that started the app. */
  onTap(listener: (link: string) => void): () => void;
}
