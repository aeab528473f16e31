import type { Push } from '@/domain/push/notice';

export interface Delivery {
  /** What the device's `PushService.register` gave. */
  address: string;
  push: Push;
}

/** The server's half of push. An address that no longer leads anywhere is no failure. */
export interface PushSender {
  send(deliveries: Delivery[]): Promise<void>;
}
