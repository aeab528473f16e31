import { gatheringTime } from '@/domain/chat/receipts';
import type { StoredChat } from '@/services/chat/local/chatRow';
import { readChatsOwingReceipts } from '@/services/chat/local/chats';
import { writeReceipt } from '@/services/chat/remote/writes';
import { requireOnline } from '../../device/requireOnline';
import { selectIsForeground } from '../../device/slice';
import type { SessionCore } from '../../session/core';
import { waitForChange } from '../../waitForChange';
import type { ChatStore } from '../chatStore';
import { createLanes } from '../work/lanes';

/** Tells the server how far each chat is received and read. What is owed is kept with the chat. */
export function startAcknowledging(core: SessionCore, store: ChatStore): void {
  const owing = new Map<string, StoredChat>();
  /** One receipt at the end of a catch-up covers all of it. */
  let isCatchingUp = false;

  async function acknowledge({ id, memberIds }: StoredChat) {
    // An app in the background can be stopped at any moment, so it waits for nothing.
    if (selectIsForeground(core.store.getState())) {
      await waitForChange(core, selectIsForeground, gatheringTime(memberIds.length));
    }
    const receipt = owing.get(id)?.owedReceipt;
    if (!receipt) return;
    requireOnline(core);
    // A refusal means that the member has left, and owes nothing any more.
    await writeReceipt(core, id, receipt);
    await store.commit({ arrivals: [{ type: 'receipt', conversationId: id, ...receipt }] });
  }

  const wake = createLanes(core, (id) => (isCatchingUp ? undefined : owing.get(id)), acknowledge);

  function review(chats: StoredChat[]) {
    for (const chat of chats) {
      if (chat.owedReceipt) owing.set(chat.id, chat);
      else owing.delete(chat.id);
    }
    for (const id of owing.keys()) wake(id);
  }

  store.onCommit(({ arrivals, chats }) => {
    for (const each of arrivals) {
      if (each.type === 'cursor' && each.feed === 'messages') isCatchingUp = each.isBehind;
    }
    review(chats);
  });
  readChatsOwingReceipts(core).then(review, core.reportError);
}
