import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isFewEmoji, splitLinks } from '@/components/chat/messages/textShape';
import { excerptOf } from '@/components/chat/search/excerpt';
import { describeGroupLine } from '@/hooks/chat/wording';
import { directionOf } from '@/utils/direction';

test.each([
  ['See example.com/menu.', ['https://example.com/menu']],
  [
    '(http://example.com/a_(b)) or ana@example.com',
    ['http://example.com/a_(b)', 'mailto:ana@example.com'],
  ],
  ['file:///notes.txt, ftp://example.com and tel:123', []],
  ['It costs 3.50, at 9:30', []],
])('the links in %s', (text, addresses) => {
  expect(splitLinks(text).flatMap(({ href }) => href ?? [])).toEqual(addresses);
});

test('finding links changes no text', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant(' example.com/a '))),
      (pieces) => {
        const parts = splitLinks(pieces.join(''));
        expect(parts.map(({ text }) => text).join('')).toBe(pieces.join(''));
      },
    ),
  );
});

test.each([
  ['مرحبا Ben', 'rtl'],
  ['12. 😀 שלום', 'rtl'],
  ['Ben مرحبا', 'ltr'],
  ['123', 'ltr'],
])('%s runs %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});

test('up to three emoji alone are drawn large', () => {
  const large = ['😂', '❤️', '👨‍👩‍👧‍👦🇵🇹👍🏽'];
  expect([...large, '123', '©', 'ok 👍', '😂😂😂😂'].filter(isFewEmoji)).toEqual(large);
});

test.each([
  ['At the Café, then', 'CAFE', { before: 'At the ', match: 'Café', after: ', then' }],
  ['Große cafe\u0301', 'café', { before: 'Große ', match: 'cafe\u0301', after: '' }],
  ['rope, the long one', 'long rope', { before: 'rope, the ', match: 'long', after: ' one' }],
  [`${'x'.repeat(99)}key`, 'key', { before: `…${'x'.repeat(24)}`, match: 'key', after: '' }],
])('the excerpt of %s for %s', (text, query, excerpt) => {
  expect(excerptOf(text, query)).toEqual(excerpt);
});

test.each([
  ['added', 1, null, ['Ben'], 'You added Ben'],
  ['added', 2, 'Ana', [null, 'Ben'], 'Ana added you and Ben'],
  ['added', 5, 'Ana', ['Ben', 'Cleo', 'Dev'], 'Ana added Ben, Cleo, Dev and 2 others'],
  ['succeeded', 1, 'Ana', [null], 'You are now an admin'],
])('the line for %s, of %i', (event, count, actor, targets, sentence) => {
  expect(describeGroupLine({ event, targetIds: Array(count) }, actor, targets)).toBe(sentence);
});
