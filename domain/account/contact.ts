import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  parsePhoneNumberWithError,
} from 'libphonenumber-js/min';
import { string } from 'yup';
import { ifText } from './ifText';

export type ContactKind = 'email' | 'phone';

export type ParsedContact =
  { ok: true; kind: ContactKind; value: string } | { ok: false; reason: string };

const MAX_CONTACT_LENGTH = 254;

/** No space, comma or bracket passes, so an address stays one recipient in a mail's header. */
const EMAIL =
  /^[\w#$&'*+/=?^`{|}~-]+(\.[\w#$&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;

const refuse = (reason: string): ParsedContact => ({ ok: false, reason });

/** Undoes what a keyboard or a paste adds: full-width forms, direction marks, a name, a scheme. */
function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('。', '.')
    .trim()
    .toLowerCase()
    .replace(/^[^<>]*<([^<>]+)>$/, '$1')
    .replace(/^(mailto|tel):/, '');
}

function parseEmail(text: string): ParsedContact {
  // Phone accounts sign in under `.invalid` addresses, which nobody may claim as an e-mail.
  return text.length <= MAX_CONTACT_LENGTH && EMAIL.test(text) && !text.endsWith('.invalid')
    ? { ok: true, kind: 'email', value: text }
    : refuse("That e-mail address doesn't look right.");
}

function parsePhone(text: string, region = ''): ParsedContact {
  const country = region.toUpperCase();
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const typed = text.replace(/^\(\+/, '+(');
  const international = typed.replace(/^00/, '+');
  const number = [typed, international]
    .map((each) => parsePhoneNumberFromString(each, { defaultCountry, extract: false }))
    .find((each) => each?.isPossible() && !each.ext);

  if (number) return { ok: true, kind: 'phone', value: number.number };
  return defaultCountry || international.startsWith('+')
    ? refuse("That phone number doesn't look right.")
    : refuse('Start the number with its country code, like +1 or +44.');
}

/** Reads an e-mail address or a phone number. `region` is where a number without a `+` belongs. */
export function parseContact(text: string, region?: string): ParsedContact {
  const tidied = tidy(text);
  if (tidied.includes('@')) return parseEmail(tidied);
  if (/\p{Nd}/u.test(tidied) && !/\p{L}/u.test(tidied)) return parsePhone(tidied, region);
  return refuse('Enter an e-mail address or a phone number.');
}

/** Gives the contact in its normal form. */
export function contactSchema(region?: string) {
  return string()
    .default('')
    .transform(
      ifText((text) => {
        const parsed = parseContact(text, region);
        return parsed.ok ? parsed.value : text;
      }),
    )
    .test('contact', (value, { createError }) => {
      const parsed = parseContact(value, region);
      return parsed.ok || createError({ message: parsed.reason });
    });
}

export function kindOfContact(contact: string): ContactKind {
  return contact.includes('@') ? 'email' : 'phone';
}

/** The address under which Firebase Authentication knows a contact. */
export function signInAddress(contact: string): string {
  return kindOfContact(contact) === 'email' ? contact : `${contact.slice(1)}@phone.invalid`;
}

/** A contact as people write it, with a phone number's groups kept on one line. */
export function formatContact(contact: string): string {
  if (kindOfContact(contact) === 'email') return contact;
  return parsePhoneNumberWithError(contact).formatInternational().replaceAll(' ', '\u00A0');
}
