import { intersection } from 'es-toolkit/array/intersection';
import { annotationIdFor, isGroupId } from '@/domain/chat/ids';
import {
  isReady,
  type Outgoing,
  type OutgoingAnnotation,
  type OutgoingMessage,
  type OutgoingSettings,
} from '@/domain/chat/outgoing';
import {
  fetchConversation,
  fetchMessage,
  fetchRecipients,
  fetchSettings,
} from '@/services/chat/remote/reads';
import { writeMessage, writeSettings } from '@/services/chat/remote/writes';
import { requireOnline } from '../../device/requireOnline';
import type { SessionCore } from '../../session/core';
import type { ChatStore } from '../chatStore';
import type { Chats } from '../views/chats';
import { createLanes } from '../work/lanes';
import type { Outbox } from './outbox';

/** Writes what is ready in the outbox, in order within each chat. What it leaves there is tried again. */
export function startCourier(
  core: SessionCore,
  store: ChatStore,
  chats: Chats,
  outbox: Outbox,
): void {
  async function membershipOf(conversationId: string) {
    const { memberIds = [], changedAt = 0 } = (await chats.find(conversationId)) ?? {};

    /** The rules refuse a write to yesterday's members, who by now may be the members again. */
    async function isOutdated() {
      const arrivals = await fetchConversation(core, conversationId);
      await store.commit({ arrivals });
      return arrivals.some(({ updatedAt }) => updatedAt > changedAt);
    }

    return { memberIds, isOutdated };
  }

  async function deliverMessage(message: OutgoingMessage) {
    outbox.mark(message, 'writing');
    const { memberIds, isOutdated } = await membershipOf(message.conversationId);
    if (await writeMessage(core, message, memberIds, message.content))
      return outbox.mark(message, 'written');

    // The rules also refuse a second write, when the answer to the first was lost.
    const arrivals = await fetchMessage(core, message);
    if (arrivals.length > 0) return store.commit({ arrivals });
    if (!(await isOutdated())) await outbox.advance(message, 'failed');
  }

  async function audienceOf(
    { conversationId, annotation }: OutgoingAnnotation,
    memberIds: string[],
  ) {
    if (annotation.kind === 'hide') return [core.uid];
    if (!isGroupId(conversationId)) return memberIds;
    return intersection(
      await fetchRecipients(core, { conversationId, id: annotation.targetId }),
      memberIds,
    );
  }

  // These two end by storing what the server holds, whether or not it took the write.

  async function deliverAnnotation(outgoing: OutgoingAnnotation) {
    const { conversationId, annotation } = outgoing;
    const key = { conversationId, id: annotationIdFor(core.uid, annotation) };
    const { memberIds, isOutdated } = await membershipOf(conversationId);
    const isWritten = await writeMessage(
      core,
      key,
      await audienceOf(outgoing, memberIds),
      annotation,
    );
    if (!isWritten && (await isOutdated())) return;
    await outbox.remove(outgoing, { arrivals: await fetchMessage(core, key) });
  }

  async function deliverSettings(outgoing: OutgoingSettings) {
    await writeSettings(core, outgoing.conversationId, outgoing.change);
    await outbox.remove(outgoing, { arrivals: await fetchSettings(core, outgoing.conversationId) });
  }

  function deliver(outgoing: Outgoing) {
    requireOnline(core);
    if (outgoing.type === 'message') return deliverMessage(outgoing);
    return outgoing.type === 'annotation' ? deliverAnnotation(outgoing) : deliverSettings(outgoing);
  }

  const nextIn = (id: string) =>
    outbox.get().find((each) => each.conversationId === id && isReady(each));
  outbox.feed(createLanes(core, nextIn, deliver));
}
