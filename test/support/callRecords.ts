import { callLogs, signalsOf, toCall } from '@/functions/src/call/documents';
import { messagesOf } from '@/functions/src/chat/documents';
import { db } from './admin';
import { createMember } from './members';
import { connect } from './people';

/** Members of these names, the first connected with each of the rest. */
export async function createCircle(...names: string[]) {
  const members = await Promise.all(names.map((displayName) => createMember({ displayName })));
  for (const other of members.slice(1)) await connect(members[0], other);
  return members;
}

/** Oldest first. */
export async function callsOf({ uid }) {
  const { docs } = await callLogs(db).where('memberIds', 'array-contains', uid).get();
  return docs.map((each) => toCall(each.data())).sort((a, b) => a.startedAt - b.startedAt);
}

export const outcomesOf = async (member) => (await callsOf(member)).map(({ outcome }) => outcome);

export const signalsIn = async ({ id }) =>
  (await signalsOf(db, id).get()).docs.map((each) => each.data());

export const linesBeside = async ({ conversationId }) =>
  (await messagesOf(db, conversationId).get()).docs.map((each) => each.data());
