import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { isDeparture } from '@/domain/chat/content';
import type { ChatSettings, Conversation } from '@/domain/chat/conversation';
import { needsReceipt } from '@/domain/chat/receipts';
import { foldForSearch } from '@/domain/text';
import type { Sql } from '../../database';
import type { Arrival } from '../arrival';
import { upsert } from './upsert';

/** Times, of which the later always wins. */
const TIMES = [
  'conversationAt',
  'lastMessageAt',
  'leftAt',
  'settingsAt',
  'receivedUpTo',
  'readUpTo',
  'reportedDelivered',
  'reportedRead',
  'othersDelivered',
  'othersRead',
] as const;

/** Values, each with the time that tells which is newer. */
const DATED = [
  ['conversation', 'conversationAt'],
  ['searchName', 'conversationAt'],
  ['settings', 'settingsAt'],
  ['receivedId', 'receivedUpTo'],
] as const;

const NEVER = Object.fromEntries(TIMES.map((time) => [time, 0]));

const MERGE = [
  ...TIMES.map((time) => `${time} = max(${time}, excluded.${time})`),
  ...DATED.map(
    ([name, time]) =>
      `${name} = iif(excluded.${time} > ${time} OR ${name} IS NULL, excluded.${name}, ${name})`,
  ),
].join();

interface Facts extends Partial<Record<(typeof TIMES)[number], number>> {
  id: string;
  conversation?: Conversation;
  searchName?: string;
  settings?: ChatSettings;
  receivedId?: string;
}

function describe(conversation: Conversation): Facts {
  return { id: conversation.id, conversation, searchName: foldForSearch(conversation.name ?? '') };
}

/** The line also names the group, for a device that was away the whole time and never saw it. */
function departureIn({ conversationId: id, content, sentAt }: Arrival<'message'>, uid: string) {
  if (!isDeparture(content) || !content.targetIds.includes(uid)) return [];
  const { name } = content;
  return {
    ...describe({ id, type: 'group', name, photoUrl: null, memberIds: [], adminIds: [] }),
    leftAt: sentAt,
  };
}

function factsIn(arrival: Arrival, uid: string): Facts | Facts[] {
  if (arrival.type === 'cursor') return [];
  const id = arrival.conversationId;
  switch (arrival.type) {
    case 'conversation': {
      const { conversation, updatedAt, lastMessageAt } = arrival;
      return { ...describe(conversation), conversationAt: updatedAt, lastMessageAt };
    }
    case 'receipt': {
      const { deliveredUpTo, readUpTo } = arrival;
      return { id, reportedDelivered: deliveredUpTo, reportedRead: readUpTo, readUpTo };
    }
    case 'ticks':
      return { id, othersDelivered: arrival.deliveredUpTo, othersRead: arrival.readUpTo };
    case 'settings':
      return { id, settings: arrival.settings, settingsAt: arrival.updatedAt };
    case 'message':
      return departureIn(arrival, uid);
    default:
      return [];
  }
}

function newestReceived(arrivals: Arrival[], uid: string): Facts[] {
  const received = arrivals
    .filter((arrival) => arrival.type === 'message')
    .filter((message) => message.isInTurn && needsReceipt(message, uid));
  return Object.values(groupBy(received, (message) => message.conversationId))
    .flatMap((messages) => maxBy(messages, (message) => message.sentAt) ?? [])
    .map(({ conversationId, id, sentAt }) => ({
      id: conversationId,
      receivedId: id,
      receivedUpTo: sentAt,
    }));
}

export function saveChatFacts(sql: Sql, uid: string, arrivals: Arrival[]): Promise<void> {
  const facts = [
    ...arrivals.flatMap((each) => factsIn(each, uid)),
    ...newestReceived(arrivals, uid),
  ];
  return upsert<Facts>(
    sql,
    facts.map((each) => ({ ...NEVER, ...each })),
    {
      table: 'chats',
      columns: ['id', ...TIMES, ...DATED.map(([name]) => name)],
      merge: MERGE,
    },
  );
}
