import { uniq } from 'es-toolkit/array/uniq';
import { hasMedia, type Annotation, type Answering, type Composed } from '@/domain/chat/content';
import { messageIdFor } from '@/domain/chat/ids';
import type { BareMessage, MessageKey } from '@/domain/chat/message';
import type { OutgoingMessage } from '@/domain/chat/outgoing';
import { captionSchema, emojiSchema, messageTextSchema, pollSchema } from '@/domain/chat/schemas';
import { Refusal } from '@/domain/refusal';
import { patchSettings } from '@/services/chat/local/chats';
import type { Media } from '../../media/startMedia';
import type { SessionCore } from '../../session/core';
import type { Change } from '../chatStore';
import type { Drafts } from '../drafts';
import type { Sending } from '../types';
import type { Chats } from '../views/chats';
import type { Outbox } from './outbox';

interface Parts {
  core: SessionCore;
  media: Media;
  chats: Chats;
  outbox: Outbox;
  drafts: Drafts;
}

/** A caller may hand in a whole message or status; only what points at it is sent. */
function referencesIn({ replyTo, replyToStatus }: Answering): Answering {
  return {
    ...(replyTo && { replyTo: { id: replyTo.id, senderId: replyTo.senderId } }),
    ...(replyToStatus && { replyToStatus: { id: replyToStatus.id, kind: replyToStatus.kind } }),
  };
}

export function createSending({ core, media, chats, outbox, drafts }: Parts): Sending {
  const { uid, clock, randomId } = core;

  /** Even by a slow clock, a new message is its chat's newest. */
  function guessSentAt(conversationId: string): number {
    const unsent = outbox.messages().filter((each) => each.conversationId === conversationId);
    const latest = Math.max(
      chats.watch(conversationId).get()?.activeAt ?? 0,
      unsent.at(-1)?.sentAt ?? 0,
    );
    return Math.max(clock.now(), latest + 1);
  }

  function compose(conversationId: string, content: Composed): OutgoingMessage {
    const sentAt = guessSentAt(conversationId);
    const stage = hasMedia(content) ? 'uploading' : 'ready';
    return {
      type: 'message',
      conversationId,
      id: messageIdFor(uid, randomId()),
      senderId: uid,
      sentAt,
      content,
      stage,
    };
  }

  function composeForward(conversationId: string, { content }: BareMessage): OutgoingMessage {
    if (content.kind === 'text')
      return compose(conversationId, { kind: 'text', text: content.text, isForwarded: true });
    if (!hasMedia(content))
      throw new Refusal('invalid-argument', "This message can't be forwarded.");
    const { albumId, replyTo, replyToStatus, isEdited, ...file } = content;
    const copy = compose(conversationId, { ...file, mediaKey: media.newKey(), isForwarded: true });
    return { ...copy, copyOf: { kind: file.kind, mediaKey: file.mediaKey } };
  }

  function annotate({ conversationId }: MessageKey, annotation: Annotation, change?: Change) {
    return outbox.add({ type: 'annotation', conversationId, id: randomId(), annotation }, change);
  }

  return {
    async sendText(conversationId, typed, answering = {}) {
      const text = messageTextSchema.validateSync(typed);
      const message = compose(conversationId, { kind: 'text', text, ...referencesIn(answering) });
      // A reply to a status is not typed in the chat's own composer.
      await outbox.add(message, answering.replyToStatus ? {} : drafts.clear(conversationId));
    },

    async sendMedia(conversationId, files, { caption, ...answering } = {}) {
      const lead = { text: captionSchema.validateSync(caption), ...referencesIn(answering) };
      const album = files.length > 1 && { albumId: randomId() };
      const kept = await Promise.all(files.map((file) => media.keep(file)));
      const contents = kept.map((file, index) => ({
        ...file,
        ...album,
        ...(index === 0 ? lead : { text: '' }),
      }));
      await Promise.all(contents.map((content) => outbox.add(compose(conversationId, content))));
    },

    async sendPoll(conversationId, poll) {
      const fields = pollSchema.validateSync(poll, { stripUnknown: true });
      await outbox.add(compose(conversationId, { ...fields, kind: 'poll' }));
    },

    async forward(message, conversationIds) {
      await Promise.all(uniq(conversationIds).map((id) => outbox.add(composeForward(id, message))));
    },

    react: async (message, emoji) =>
      annotate(message, {
        kind: 'reaction',
        targetId: message.id,
        emoji: emojiSchema.validateSync(emoji),
      }),

    vote: (message, choices) =>
      annotate(message, { kind: 'vote', targetId: message.id, choices: uniq(choices) }),

    deleteForMe({ conversationId, id }) {
      const annotation: Annotation = { kind: 'hide', targetId: id };
      return annotate({ conversationId, id }, annotation, {
        arrivals: [{ type: 'annotation', conversationId, userId: uid, annotation, updatedAt: 0 }],
      });
    },

    changeSettings: (conversationId, change) =>
      outbox.add(
        { type: 'settings', conversationId, id: randomId(), change },
        { write: (sql) => patchSettings(sql, conversationId, change) },
      ),
  };
}
