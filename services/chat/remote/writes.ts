import {
  deleteField,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  type DocumentData,
  type Transaction,
} from 'firebase/firestore';
import type { Annotation, Composed } from '@/domain/chat/content';
import type { ChatSettings } from '@/domain/chat/conversation';
import type { BareMessage, MessageKey } from '@/domain/chat/message';
import type { Marks, Receipt } from '@/domain/chat/receipts';
import type { Remote } from '../../remote';
import { messageRef, ownReceiptRef, ownSettingsRef } from './references';
import { fromReceipt } from './toArrival';
import { unlessRefused } from './unlessRefused';

// Each of these gives false if the server refused it.

async function isAccepted(remote: Remote, write: Promise<unknown>): Promise<boolean> {
  return (await unlessRefused(remote, write)) !== null;
}

export function writeMessage(
  remote: Remote,
  key: MessageKey,
  to: string[],
  body: Composed | Annotation,
) {
  const envelope = {
    conversationId: key.conversationId,
    senderId: remote.uid,
    to,
    sentAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    deletedForAll: false,
  };
  return isAccepted(remote, setDoc(messageRef(remote, key), { ...body, ...envelope }));
}

export function writeSettings(
  remote: Remote,
  conversationId: string,
  change: Partial<ChatSettings>,
) {
  const { mutedUntil, ...flags } = change;
  const fields = {
    ...flags,
    ...(mutedUntil !== undefined && { mutedUntil: Timestamp.fromMillis(mutedUntil) }),
    to: [remote.uid],
    updatedAt: serverTimestamp(),
  };
  return isAccepted(
    remote,
    setDoc(ownSettingsRef(remote, conversationId), fields, { merge: true }),
  );
}

function movesFrom(stored: Marks, { deliveredUpTo, readUpTo, messageId }: Receipt) {
  const now = serverTimestamp();
  const delivery = deliveredUpTo > stored.deliveredUpTo && {
    deliveredUpTo: Timestamp.fromMillis(deliveredUpTo),
    deliveredAt: now,
    messageId,
  };
  const reading = readUpTo > stored.readUpTo && {
    readUpTo: Timestamp.fromMillis(readUpTo),
    readAt: now,
  };
  return (delivery || reading) && { ...delivery, ...reading, updatedAt: now };
}

/**
 * The feed keeps the device up to date with its receipt, so it is written without being read. If
 * another of the member's devices has just moved it, the rules refuse that, and it is read first.
 */
export async function writeReceipt(remote: Remote, conversationId: string, receipt: Receipt) {
  const ref = ownReceiptRef(remote, conversationId);

  function move(findStored: (transaction: Transaction) => Promise<Marks>) {
    const write = runTransaction(remote.firestore, async (transaction) => {
      const moves = movesFrom(await findStored(transaction), receipt);
      if (moves) transaction.update(ref, moves);
    });
    return isAccepted(remote, write);
  }

  async function read(transaction: Transaction) {
    const snapshot = await transaction.get(ref);
    return snapshot.exists() ? fromReceipt(snapshot, remote.uid) : receipt;
  }

  return (await move(async () => receipt.reported)) || move(read);
}

/** Unlike a plain write, a transaction fails when the network does, instead of waiting for it. */
function revise(remote: Remote, key: MessageKey, fields: DocumentData) {
  const write = runTransaction(
    remote.firestore,
    async (transaction) =>
      transaction.update(messageRef(remote, key), { ...fields, updatedAt: serverTimestamp() }),
    { maxAttempts: 1 },
  );
  return isAccepted(remote, write);
}

export function writeEdit(remote: Remote, key: MessageKey, text: string) {
  return revise(remote, key, { text, isEdited: true });
}

export function writeDeletion(remote: Remote, message: BareMessage) {
  const fields = [...Object.keys(message.content), 'isEdited'];
  const erased = Object.fromEntries(fields.map((field) => [field, deleteField()]));
  return revise(remote, message, { ...erased, kind: 'deleted', deletedForAll: true });
}
