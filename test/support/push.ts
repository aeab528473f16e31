import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { mailboxOf } from '@/dev/push/mailbox';
import type { Notice } from '@/domain/push/notice';
import { db } from './admin';
import { eventually } from './eventually';

export function sampleNotice(fields = {}): Notice {
  return {
    kind: 'message',
    id: randomUUID(),
    title: 'Ana',
    body: 'Hello',
    link: 'discover',
    ...fields,
  };
}

/** Gives a member one more device, which never fetches its pushes, so a test can read them all. */
export async function pushInbox({ uid }) {
  const deviceId = randomUUID();
  const now = Timestamp.now();
  await db
    .doc(`devices/${deviceId}`)
    .set({ uid, name: 'Test phone', admittedAt: now, lastSeenAt: now, pushAddress: deviceId });

  const pushes = async () => (await mailboxOf(deviceId).get()).docs.map((each) => each.get('push'));

  /** What the device would show by now, after replacements and withdrawals. */
  async function notices() {
    const standing = new Map();
    for (const push of await pushes()) {
      if (push.kind === 'show') standing.set(push.notice.id, push.notice);
      else standing.delete(push.noticeId);
    }
    return [...standing.values()];
  }

  return { deviceId, pushes, notices };
}

/** The notifications that a browser is showing. */
export const shownNotices = (page) =>
  page.evaluate(() =>
    [...Reflect.get(window, 'shownNotifications').values()].map(({ title, body }) => ({
      title,
      body,
    })),
  );

export const tapNotice = (page, title) =>
  eventually(() =>
    page.evaluate((wanted) => {
      const all = [...Reflect.get(window, 'shownNotifications').values()];
      const notification = all.find((each) => each.title === wanted);
      if (!notification) throw new Error(`No notification is titled "${wanted}".`);
      notification.dispatchEvent(new Event('click'));
    }, title),
  );

/** Waits until a device of the member's can be reached, which is a moment after signing in. */
export const hasRegistered = ({ uid }) =>
  eventually(async () => {
    const { docs } = await db.collection('devices').where('uid', '==', uid).get();
    if (!docs.some((device) => device.get('pushAddress')))
      throw new Error('No device has registered.');
  });
