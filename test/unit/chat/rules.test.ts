import fc from 'fast-check';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { add, drop, promote } from '@/domain/chat/group';
import { BEGINNING, partsOf, positionOf } from '@/domain/chat/ids';
import { canDeleteForEveryone, canEdit } from '@/domain/chat/message';
import { pollSchema } from '@/domain/chat/schemas';
import { EMPTY_STRETCH, extend } from '@/domain/chat/stretch';
import { MINUTE } from '@/domain/time';

const founded = {
  id: 'group-1',
  type: 'group',
  name: 'x',
  photoUrl: null,
  memberIds: ['a'],
  adminIds: ['a'],
};

test('a group with members always has an admin among them', () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom('add', 'drop', 'promote'), fc.constantFrom(...'abcd')),
  );
  fc.assert(
    fc.property(steps, (all) => {
      let group = founded;
      for (const [step, uid] of all) {
        if (step === 'add') group = add(group, [uid, uid]).group;
        if (step === 'drop') group = drop(group, uid, 'left').group;
        if (step === 'promote' && group.memberIds.includes(uid)) group = promote(group, uid).group;
        if (group.memberIds.length === 0) return;
        expect(group.adminIds).not.toEqual([]);
        expect(group.memberIds).toEqual(expect.arrayContaining(group.adminIds));
        expect(new Set(group.memberIds).size).toBe(group.memberIds.length);
      }
    }),
  );
});

test('a group holds 256 members', () => {
  const { group } = add(founded, range(255).map(String));
  expect(() => add(group, ['one more'])).toThrow('256');
});

test('positions sort by time, then by id', () => {
  const message = fc.record({ sentAt: fc.integer({ min: 0, max: 2 ** 45 }), id: fc.string() });
  fc.assert(
    fc.property(message, message, (a, b) => {
      expect(positionOf(a) < positionOf(b)).toBe(
        a.sentAt === b.sentAt ? a.id < b.id : a.sentAt < b.sentAt,
      );
      expect(partsOf(positionOf(a))).toEqual({ ...a });
    }),
  );
});

test('paging back gives every row once, whatever the size of a page', () => {
  fc.assert(
    fc.property(fc.nat(30), fc.integer({ min: 1, max: 8 }), (count, size) => {
      const rows = range(count).map((sentAt) => ({
        id: `m${sentAt}`,
        position: positionOf({ sentAt, id: 'm' }),
      }));
      let stretch = EMPTY_STRETCH;
      while (stretch.from !== BEGINNING) {
        const page = rows
          .filter(({ position }) => position < stretch.from)
          .slice(-size)
          .reverse();
        stretch = extend(stretch, 'from', { page, size, limit: BEGINNING });
      }
      expect(stretch.rows).toEqual(rows);
    }),
  );
});

test("one's own sent message can be edited for 15 minutes and deleted for an hour", () => {
  const message = { senderId: 'a', sentAt: 0, state: 'read', content: { kind: 'text', text: 'x' } };
  const offered = (uid, minutes) =>
    [canEdit, canDeleteForEveryone].map((can) => can(message, uid, minutes * MINUTE));
  expect(offered('a', 14)).toEqual([true, true]);
  expect(offered('a', 15)).toEqual([false, true]);
  expect(offered('a', 60)).toEqual([false, false]);
  expect(offered('b', 0)).toEqual([false, false]);
});

test('a poll needs two different options', () => {
  const check = (options) => () =>
    pollSchema.validateSync({ text: 'When?', options, allowsSeveral: false });
  expect(check(['Fri'])).toThrow('at least 2');
  expect(check(['Fri', ' Fri '])).toThrow('different');
  expect(check(['Fri', 'Sat'])).not.toThrow();
});
