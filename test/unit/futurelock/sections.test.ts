import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { asOf, intoSections, isReadyFor } from '@/domain/futurelock/sections';

const NOW = 100;
const locks = [
  ['to ben, later', 'me', 'ben', 300],
  ['to ben, unopened', 'me', 'ben', 50],
  ['to ben, opened', 'me', 'ben', 10, 20],
  ['to me, soon', 'me', 'me', 101],
  ['to me, due', 'me', 'me', NOW],
  ['from ben, later', 'ben', 'me', 200],
  ['from ben, due', 'ben', 'me', 60],
  ['from ben, opened', 'ben', 'me', 5, 90],
].map(([id, senderId, recipientId, opensAt, openedAt = null]) =>
  asOf(
    {
      id,
      senderId,
      recipientId,
      opensAt,
      openedAt,
      createdAt: 0,
      state: openedAt ? 'opened' : 'locked',
    },
    NOW,
  ),
);

test('each FutureLock is in one section, with the most pressing on top', () => {
  expect(mapValues(intoSections(locks, 'me'), (section) => section.map(({ id }) => id))).toEqual({
    locked: ['to me, soon', 'to ben, later', 'to ben, unopened'],
    received: ['from ben, due', 'to me, due', 'from ben, later'],
    opened: ['from ben, opened', 'to ben, opened'],
  });
});

test('the badge counts only what this member can open now', () => {
  expect(locks.filter((lock) => isReadyFor(lock, 'me')).map(({ id }) => id)).toEqual([
    'to me, due',
    'from ben, due',
  ]);
});
