import { after } from 'es-toolkit/function/after';
import { readGroupIds } from '@/services/chat/local/chats';
import { selectBlockedIds } from '../people/slice';
import type { People } from '../people/startPeople';
import type { SessionCore } from '../session/core';
import { watchState } from '../watchState';
import type { ChatStore } from './chatStore';

export function followPeople(core: SessionCore, store: ChatStore, people: People): void {
  // A block changes the previews and unread counts of the groups that the two share.
  const recountGroups = () =>
    readGroupIds(core.database)
      .then((chatIds) => store.commit({ chatIds }))
      .catch(core.reportError);
  watchState(core, selectBlockedIds, after(2, recountGroups));

  // Whoever leaves a group may have deleted their account.
  store.onCommit(({ arrivals }) => {
    for (const each of arrivals) {
      if (
        each.type === 'message' &&
        each.content.kind === 'group' &&
        each.content.event === 'left'
      ) {
        people.refresh(each.senderId);
      }
    }
  });
}
