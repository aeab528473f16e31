import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '@/domain/time';
import { toRows } from '@/hooks/chat/rows';

const NOON = new Date(2027, 2, 15, 12).getTime();

function message(index, fields = {}) {
  const content = { kind: 'text', text: 'Hi' };
  return {
    id: `m${index}`,
    senderId: 'ana',
    sentAt: NOON + index,
    state: 'sent',
    reactions: [],
    content,
    ...fields,
  };
}

const photo = (albumId, text = '') => ({
  content: { kind: 'photo', mediaKey: 'key', albumId, text },
});
const rowsOf = (messages, unread) => toRows({ messages, unread });
const idsIn = (rows) => rows.map((row) => row.messages.map(({ id }) => id));

test('a day, a pause, another sender and the unread line each start a run', () => {
  const rows = rowsOf(
    [
      message(0),
      message(1),
      message(2),
      message(3, { senderId: 'ben' }),
      message(4, { senderId: 'ben', sentAt: NOON + HOUR }),
      message(5, { senderId: 'ben', sentAt: NOON + DAY }),
    ],
    { firstId: 'm2', count: 4 },
  );
  expect(rows.map((row) => row.startsRun)).toEqual([true, false, true, true, true, true]);
  expect(rows.map((row) => row.startsDay)).toEqual([true, false, false, false, false, true]);
  expect(rows.map((row) => row.unreadCount)).toEqual([0, 0, 4, 0, 0, 0]);
});

test('files sent together share a row, unless one has something of its own to show', () => {
  const rows = rowsOf([
    message(0, photo('a', 'Our trip')),
    message(1, photo('a')),
    message(2, { ...photo('a'), reactions: [{ userId: 'ben', emoji: '👍' }] }),
    message(3, photo('a')),
    message(4, photo('a', 'A caption added later')),
    message(5, { ...photo('a'), senderId: 'ben' }),
    message(6, photo('b')),
    message(7, { ...photo('b'), state: 'failed' }),
  ]);
  expect(idsIn(rows)).toEqual([['m0', 'm1'], ['m2'], ['m3'], ['m4'], ['m5'], ['m6'], ['m7']]);
});

test('an arrival or a tick makes one new row, and no message is lost', () => {
  const kinds = fc.constantFrom({}, { senderId: 'ben' }, photo('a'), photo('b'));
  fc.assert(
    fc.property(fc.array(kinds, { minLength: 2 }), fc.nat(), (all, place) => {
      const messages = all.map((fields, index) => message(index, fields));
      const before = rowsOf(messages.slice(0, -1));
      const arrived = rowsOf(messages);
      const index = place % messages.length;
      const ticked = rowsOf(messages.with(index, { ...messages[index], state: 'read' }));

      expect(arrived.flatMap((row) => row.messages)).toEqual(messages);
      expect(arrived.filter((row) => !before.includes(row))).toHaveLength(1);
      expect(ticked.filter((row) => !arrived.includes(row))).toHaveLength(1);
    }),
  );
});

test('the oldest row waits for earlier messages, unless they cannot be loaded', () => {
  const state = { messages: [message(0), message(1)], hasOlder: true };
  expect(idsIn(toRows(state))).toEqual([['m1']]);
  expect(idsIn(toRows({ ...state, error: new Error('Offline') }))).toEqual([['m0'], ['m1']]);
});
