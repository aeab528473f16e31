import { Timestamp } from 'firebase-admin/firestore';
import { sealEnvelope } from '@/functions/src/futurelock/envelope';
import { readKeyring } from '@/functions/src/futurelock/keyring';
import { SECRET_TEXT } from './futurelock';

export const termsOf = (number, opensAt) => ({
  id: `sender${number}_a`,
  senderId: `sender${number}`,
  recipientId: `recipient${number}`,
  opensAt,
});

/** A locked FutureLock and its seal, for `writeAll`: far quicker than sealing thousands one by one. */
export function lockDocuments(terms) {
  const { id, senderId, recipientId, opensAt } = terms;
  const times = {
    createdAt: Timestamp.fromMillis(0),
    opensAt: Timestamp.fromMillis(opensAt),
    openedAt: null,
  };
  const envelope = sealEnvelope(readKeyring(), terms, { text: SECRET_TEXT, attachment: null });
  return [
    [`futureLocks/${id}`, { senderId, recipientId, revision: 'a', state: 'locked', ...times }],
    [
      `futureLockSeals/${id}`,
      { envelope, mediaKey: null, blockedSince: null, isWithheld: false, noticeOverdueAt: null },
    ],
  ];
}

export const profileDocuments = ({ senderId, recipientId }) =>
  [senderId, recipientId].map((uid) => [
    `profiles/${uid}`,
    { username: uid, displayName: uid, avatarUrl: null, deletedAt: null },
  ]);

export async function countReleased(db) {
  return (await db.collection('futureLocks').where('state', '==', 'openable').get()).size;
}
