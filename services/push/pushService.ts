import type { Notice, Push } from '@/domain/push/notice';

/** Carries the server's pushes to this device. */
export interface PushService {
  /** Gives the address at which the server's `PushSender` reaches this device. It can be repeated. */
  register(): Promise<string>;
  /** Hands over each push in order, those sent meanwhile too, until the returned function is called. */
  onMessage(listener: (push: Push) => void): () => void;
  /** Raises a notification, in place of any that has the same id. */
  schedule(notice: Notice): Promise<void>;
}

/** Opens the service for a member, whom their Firebase ID token proves to it. */
export type ConnectPushService = (getIdToken: () => Promise<string>) => PushService;
