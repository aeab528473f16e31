import { delay } from 'es-toolkit';
import type { Push } from '@/domain/push/notice';
import { SECOND } from '@/domain/time';
import type { NotificationTray } from '@/services/push/notificationTray';
import type { ConnectPushService } from '@/services/push/pushService';
import { PORTS } from '../addresses';

/** Fetches a device's pushes by long polling, so it hears only while the app is running. */
export function localPushService(host: string, tray: NotificationTray): ConnectPushService {
  return (getIdToken) => {
    async function post<Answer>(path: string, body: object, signal?: AbortSignal): Promise<Answer> {
      const response = await fetch(`http://${host}:${PORTS.standIns}/push/${path}`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await getIdToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(body),
        signal,
      });
      if (!response.ok) throw new Error(`The push stand-in answered ${response.status}.`);
      return response.json();
    }

    async function poll(listener: (push: Push) => void, signal: AbortSignal) {
      let received: string[] = [];
      while (!signal.aborted) {
        try {
          const waiting = await post<{ id: string; push: Push }[]>('next', { received }, signal);
          received = waiting.map(({ id }) => id);
          waiting.forEach(({ push }) => listener(push));
        } catch {
          await delay(SECOND);
        }
      }
    }

    return {
      register: () => post('register', {}),
      onMessage(listener) {
        const polling = new AbortController();
        void poll(listener, polling.signal);
        return () => polling.abort();
      },
      schedule: tray.show,
    };
  };
}
