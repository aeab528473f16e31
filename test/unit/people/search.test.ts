import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toPerson } from '@/domain/people/person';
import { filterPeople, searchFieldsOf, searchKeysFor } from '@/domain/people/search';

function finds(text, displayName, username = 'zz_99') {
  const keys = searchKeysFor(text);
  const { searchKeys } = searchFieldsOf({ username, displayName });
  return keys.length > 0 && keys.every((key) => searchKeys[key]);
}

describe('searching for a member', () => {
  test.each([
    ['jose', 'José García'],
    ['JOSÉ', 'José García'],
    ['garc', 'José García'],
    [' garcia  j ', 'José Luis García'],
    ['ｊｏｓｅ', 'José García'],
    ['marie', 'Anne-Marie'],
    ['anne-m', 'Anne-Marie'],
    ["o'br", 'Pat O’Brien'],
    ['lukasz', 'Łukasz'],
    ['ΟΔΥΣ', 'Οδυσσέας'],
    ['山田', '山田太郎'],
    ['wolfeschlegelsteinhausen', 'Hubert Wolfeschlegelsteinhausen'],
  ])('"%s" finds %s', (text, displayName) => {
    expect(finds(text, displayName)).toBe(true);
  });

  test.each(['arcia', 'jose perez', 'j', 'J\u0301', '@j', '  '])(
    '"%s" does not find José García',
    (text) => {
      expect(finds(text, 'José García')).toBe(false);
    },
  );

  test('any start of a username finds its holder, with or without the @', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-z0-9_.]{3,20}$/),
        fc.integer({ min: 2, max: 20 }),
        (username, length) => {
          const start = username.slice(0, length);
          return finds(start, 'Ana', username) && finds(`@${start.toUpperCase()}`, 'Ana', username);
        },
      ),
    );
  });

  test('every key is a field name that Firestore takes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (displayName) =>
        Object.keys(searchFieldsOf({ username: '__ana__', displayName }).searchKeys).every(
          (key) => !/^__.*__$/.test(key) && !/\p{Cs}/u.test(key) && Buffer.byteLength(key) < 100,
        ),
      ),
    );
  });
});

test('a list on the device is narrowed by any part of a name or username', () => {
  const jose = toPerson('a', { username: 'pepe', displayName: 'José García', avatarUrl: null });
  const ana = toPerson('b', { username: 'ana', displayName: 'Ana', avatarUrl: null });

  expect(filterPeople([jose, ana], '')).toEqual([jose, ana]);
  expect(filterPeople([jose, ana], 'ARCI @pe')).toEqual([jose]);
});
