import { randomBytes } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import type { Composed } from '@/domain/chat/content';
import { groupIdFor, messageIdFor } from '@/domain/chat/ids';
import { pairId } from '@/domain/ids';
import { messagesOf } from '@/functions/src/chat/documents';
import { createGroup } from '@/functions/src/chat/groups';
import type { Context } from '@/functions/src/core/server';

type Line = [senderId: string, content: string | Composed];

const randomId = () => randomBytes(16).toString('hex');

async function converse({ db }: Context, conversationId: string, to: string[], lines: Line[]) {
  const now = FieldValue.serverTimestamp();
  for (const [senderId, line] of lines) {
    const content: Composed = typeof line === 'string' ? { kind: 'text', text: line } : line;
    await messagesOf(db, conversationId)
      .doc(messageIdFor(senderId, randomId()))
      .create({
        ...content,
        conversationId,
        senderId,
        to,
        deletedForAll: false,
        sentAt: now,
        updatedAt: now,
      });
  }
}

export async function writeSampleChats(context: Context, ana: string, ben: string, chika: string) {
  await converse(
    context,
    pairId(ana, ben),
    [ana, ben],
    [
      [ben, 'Did you get the tickets?'],
      [ana, 'Two, in the third row 🎟️'],
      [ben, "You're a marvel. Dinner is on me."],
    ],
  );

  const conversationId = groupIdFor(randomId());
  await createGroup(
    { ...context, uid: ana },
    { conversationId, name: 'Sunday walkers', photoUrl: null, memberIds: [ben, chika] },
  );
  await converse(
    context,
    conversationId,
    [ana, ben, chika],
    [
      [ana, 'The forecast says sun, for once.'],
      [ben, "I'll bring the flask."],
      [
        chika,
        {
          kind: 'poll',
          text: 'Where to?',
          options: ['The lighthouse', 'The old quarry', 'Straight to the café'],
          allowsSeveral: false,
        },
      ],
    ],
  );
}
