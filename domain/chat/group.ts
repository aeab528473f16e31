import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';
import { without } from 'es-toolkit/array/without';
import { Refusal } from '../refusal';
import type { GroupLine } from './content';
import type { Conversation } from './conversation';
import { MAX_GROUP_SIZE } from './limits';
import { GROUP_IS_FULL } from './schemas';

export type GroupEvent = Pick<GroupLine, 'event' | 'targetIds'>;

/** The group afterwards, and the lines that tell of it. With no events, nothing changed. */
export interface GroupChange {
  group: Conversation;
  events: GroupEvent[];
}

const unchanged = (group: Conversation): GroupChange => ({ group, events: [] });

function changed(group: Conversation, event: GroupLine['event'], targetIds: string[] = []) {
  return { group, events: [{ event, targetIds }] };
}

export function rename(group: Conversation, name: string): GroupChange {
  return name === group.name ? unchanged(group) : changed({ ...group, name }, 'renamed');
}

export function setPhoto(group: Conversation, photoUrl: string | null): GroupChange {
  if (photoUrl === group.photoUrl) return unchanged(group);
  return changed({ ...group, photoUrl }, 'photoChanged');
}

export function add(group: Conversation, uids: string[]): GroupChange {
  const newcomerIds = difference(uniq(uids), group.memberIds);
  if (newcomerIds.length === 0) return unchanged(group);
  const memberIds = [...group.memberIds, ...newcomerIds];
  if (memberIds.length > MAX_GROUP_SIZE) throw new Refusal('failed-precondition', GROUP_IS_FULL);
  return changed({ ...group, memberIds }, 'added', newcomerIds);
}

export function promote(group: Conversation, uid: string): GroupChange {
  if (!group.memberIds.includes(uid)) {
    throw new Refusal('failed-precondition', "They're no longer in this group.");
  }
  if (group.adminIds.includes(uid)) return unchanged(group);
  return changed({ ...group, adminIds: [...group.adminIds, uid] }, 'promoted', [uid]);
}

/** When the last admin goes, the member who has been there longest takes over. */
export function drop(group: Conversation, uid: string, event: 'left' | 'removed'): GroupChange {
  if (!group.memberIds.includes(uid)) return unchanged(group);
  const memberIds = without(group.memberIds, uid);
  const adminIds = without(group.adminIds, uid);
  const heirIds = adminIds.length === 0 ? memberIds.slice(0, 1) : [];
  const change = changed({ ...group, memberIds, adminIds: [...adminIds, ...heirIds] }, event, [
    uid,
  ]);
  if (heirIds.length > 0) change.events.push({ event: 'succeeded', targetIds: heirIds });
  return change;
}
