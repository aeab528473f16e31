import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  codeSchema,
  deleteWordSchema,
  newPasswordSchema,
  readCode,
} from '@/domain/account/credentials';
import { namesSchema } from '@/domain/account/profile';
import { textLength } from '@/domain/text';
import { codeLetter } from '@/functions/src/account/delivery/letters';

const family = '👨‍👩‍👧‍👦';
const names = (given) =>
  namesSchema.validateSync({ displayName: 'Ana', username: 'ana', ...given });

describe('a display name', () => {
  test.each([family, 'e\u0301', '🇵🇹', '👩🏽‍🚀', '한'])('counts %s as one of its 40', (character) => {
    expect(textLength(character)).toBe(1);
    expect(names({ displayName: character.repeat(40) }).displayName).toBe(character.repeat(40));
    expect(() => names({ displayName: character.repeat(41) })).toThrow('at most 40');
  });

  test.each(['', '  ', '\u200B\u3164', '\u202E'])('cannot be the invisible %j', (displayName) => {
    expect(() => names({ displayName })).toThrow('Enter your name.');
  });

  test('stays on one line, and cannot reverse the text after it', () => {
    expect(names({ displayName: ' Ana \n\t Silva\u202E ' }).displayName).toBe('Ana Silva');
  });

  test('cannot hide kilobytes in one character', () => {
    expect(() => names({ displayName: `e${'\u0301'.repeat(2000)}` })).toThrow('at most 40');
  });
});

describe('a username', () => {
  test.each(['Sam', ' @sam ', '＠ＳＡＭ'])('%j is sam', (username) => {
    expect(names({ username }).username).toBe('sam');
  });

  test.each(['sa', 's'.repeat(21), 'sam smith', 'sam/x', 'sám', '@@sam'])(
    '%j is refused',
    (username) => {
      expect(() => names({ username })).toThrow('3 to 20');
    },
  );
});

describe('a new password', () => {
  test.each(['abcdefg1', '  a1    ', 'пароль12', `a1${family.repeat(6)}`])(
    '%j is kept as it is',
    (password) => {
      expect(newPasswordSchema.validateSync(password)).toBe(password);
    },
  );

  test.each(['', 'abcdef1', 'abcdefgh', '12345678', `a1${family}`, null])(
    '%j is refused',
    (password) => {
      expect(() => newPasswordSchema.validateSync(password)).toThrow('at least 8');
    },
  );
});

describe('a code', () => {
  test.each(['012345', ' 012 345 ', '012-345', '０１２３４５', '٠١٢٣٤٥'])(
    'is read from %j',
    (typed) => {
      expect(readCode(typed)).toBe('012345');
      expect(codeSchema.validateSync(typed)).toBe('012345');
    },
  );

  test('is read from the whole message that brought it, which fits one SMS', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{6}$/), (code) => {
        const { text } = codeLetter('newContact', code);
        expect(readCode(text)).toBe(code);
        expect(text.length).toBeLessThanOrEqual(160);
      }),
    );
  });
});

test('deletion takes the word in capitals, with the space that a keyboard adds', () => {
  expect(deleteWordSchema.isValidSync('DELETE ')).toBe(true);
  expect(deleteWordSchema.isValidSync('delete')).toBe(false);
});
