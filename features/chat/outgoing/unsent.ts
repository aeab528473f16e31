import { hasMedia } from '@/domain/chat/content';
import type { MessageKey } from '@/domain/chat/message';
import { hasLeft } from '@/domain/chat/outgoing';
import { Refusal } from '@/domain/refusal';
import type { Media } from '../../media/startMedia';
import type { SessionCore } from '../../session/core';
import type { Outbox } from './outbox';

/** What a member can do about messages that have not gone out. */
export function manageUnsent({ reportError }: SessionCore, media: Media, outbox: Outbox) {
  return {
    unsentCount: {
      get: () => outbox.messages().filter(({ stage }) => stage !== 'written').length,
      subscribe: outbox.subscribe,
    },

    async retry({ id }: MessageKey) {
      const message = outbox.findMessage(id);
      if (message?.stage !== 'failed') return;
      await outbox.advance(message, hasMedia(message.content) ? 'uploading' : 'ready');
    },

    async discard({ id }: MessageKey) {
      const message = outbox.findMessage(id);
      if (!message) return;
      if (hasLeft(message)) throw new Refusal('failed-precondition', "It's already on its way.");
      outbox.mark(message, 'failed');
      await outbox.remove(message);

      // One that is ready may have been written before a restart, and then its file is in use.
      const erase = message.stage === 'ready' ? media.forget : media.remove;
      if (hasMedia(message.content)) erase(message.content).catch(reportError);
    },
  };
}
