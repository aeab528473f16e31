import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { PushSender } from '@/functions/src/push/pushSender';

const pushes = () => getFirestore().collection('devPushes');

/** The pushes that a device has not fetched yet, oldest first. */
export const mailboxOf = (address: string) =>
  pushes().where('address', '==', address).orderBy('sentAt');

export const storedPushes: PushSender = {
  async send(deliveries) {
    const batch = getFirestore().batch();
    for (const delivery of deliveries) {
      batch.create(pushes().doc(), { ...delivery, sentAt: FieldValue.serverTimestamp() });
    }
    await batch.commit();
  },
};
