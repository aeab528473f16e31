import { hasMedia } from '@/domain/chat/content';
import type { OutgoingMessage } from '@/domain/chat/outgoing';
import { Refusal } from '@/domain/refusal';
import { requireOnline } from '../../device/requireOnline';
import type { Media } from '../../media/startMedia';
import type { SessionCore } from '../../session/core';
import { createLanes } from '../work/lanes';
import type { Outbox } from './outbox';

/** Uploads each chat's files in order, in lanes of their own, so that they hold no text back. */
export function startUploading(core: SessionCore, media: Media, outbox: Outbox): void {
  async function transfer({ content, copyOf }: OutgoingMessage, signal: AbortSignal) {
    if (!hasMedia(content)) return 'ready';
    try {
      await (copyOf
        ? media.copy(copyOf, content.mediaKey, { signal })
        : media.upload(content, { signal }));
      return 'ready';
    } catch (error) {
      if (signal.aborted || (error instanceof Refusal && error.code !== 'unavailable'))
        return 'failed';
      throw error;
    }
  }

  async function upload(message: OutgoingMessage) {
    requireOnline(core);
    const cancel = new AbortController();
    const stopWatching = outbox.subscribe(() => {
      if (outbox.findMessage(message.id)?.stage !== 'uploading') cancel.abort();
    });
    const stage = await transfer(message, cancel.signal).finally(stopWatching);
    if (!cancel.signal.aborted) await outbox.advance(message, stage);
  }

  const nextIn = (id: string) =>
    outbox
      .messages()
      .find(({ conversationId, stage }) => conversationId === id && stage === 'uploading');
  outbox.feed(createLanes(core, nextIn, upload));
}
