import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  contactSchema,
  formatContact,
  parseContact,
  signInAddress,
} from '@/domain/account/contact';

describe('parseContact', () => {
  test.each([
    [' Ana.Silva@Example.COM ', undefined, 'ana.silva@example.com'],
    ['ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', undefined, 'ana@example.com'],
    ['ana@example。com', undefined, 'ana@example.com'],
    ["o'neil+morrow@mail.example.co.uk", undefined, "o'neil+morrow@mail.example.co.uk"],
    ['Ana Silva <ana@example.com>', undefined, 'ana@example.com'],
    ['mailto:ana@example.com\u200B\n', undefined, 'ana@example.com'],
    ['+44 (0)20 7946 0958', undefined, '+442079460958'],
    ['+44 20 7946 0958', 'US', '+442079460958'],
    ['(+44) 20 7946 0958', undefined, '+442079460958'],
    ['0044 20 7946 0958', undefined, '+442079460958'],
    ['0044 20 7946 0958', 'US', '+442079460958'],
    ['020 7946 0958', 'gb', '+442079460958'],
    ['(202) 555-0143', 'US', '+12025550143'],
    ['202.555.0143', 'US', '+12025550143'],
    ['\u202A+1\u00A0(202)\u00A0555\u20110143\u202C', undefined, '+12025550143'],
    ['＋１２０２５５５０１４３', undefined, '+12025550143'],
    ['+١٢٠٢٥٥٥٠١٤٣', undefined, '+12025550143'],
    ['tel:+1-202-555-0143', undefined, '+12025550143'],
  ])('reads %j in %s as %s', (typed, region, value) => {
    const kind = value.includes('@') ? 'email' : 'phone';
    expect(parseContact(typed, region)).toEqual({ ok: true, kind, value });
  });

  test.each([undefined, '419'])('asks for the country code in region %s', (region) => {
    expect(parseContact('2025550143', region).reason).toMatch(/country code/);
  });

  test.each([
    '',
    'ana',
    'ana@example',
    'ana@@example.com',
    'ana..silva@example.com',
    'ana@example.com, eve@example.com',
    'ana@example.com\r\nBcc: eve@example.com',
    `${'a'.repeat(250)}@example.com`,
    '12025550143@phone.invalid',
    '12025550143@PHONE.INVALID.',
    '１２０２５５５０１４３＠ｐｈｏｎｅ．ｉｎｖａｌｉｄ',
    '+1 202 555',
    '+1 202 555 0143 #12',
    '+999 123456789',
  ])('refuses %j', (typed) => {
    expect(parseContact(typed, 'US')).toEqual({ ok: false, reason: expect.any(String) });
  });

  const typing = fc.oneof(
    fc.emailAddress(),
    fc.stringMatching(/^(\+|00?)?[1-9][\d ()-]{6,14}$/),
    fc.string({ unit: 'binary' }),
  );
  const regions = fc.constantFrom(undefined, 'US', 'GB', 'IT', 'BR', 'IN', 'AR', 'RU');

  test('the server, which knows no region, reads a normal form as itself', () => {
    fc.assert(
      fc.property(typing, regions, (typed, region) => {
        const parsed = parseContact(typed, region);
        fc.pre(parsed.ok);
        expect(contactSchema().validateSync(parsed.value)).toBe(parsed.value);
        expect(parseContact(formatContact(parsed.value))).toEqual(parsed);
      }),
    );
  });

  test("nobody can sign up under a phone account's alias", () => {
    expect(signInAddress('+12025550143')).toBe('12025550143@phone.invalid');
    expect(contactSchema().isValidSync(signInAddress('+442079460958'))).toBe(false);
  });
});
