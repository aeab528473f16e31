import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { foldForSearch, textLength } from '../text';
import type { Person } from './person';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 60;

/** With the holder of the exact username, still within the 30 values of an `in` filter. */
export const MAX_MATCHES = 25;

/** A whole username. A longer word is indexed, and searched, by this much of its start. */
const MAX_PREFIX_LENGTH = 20;
const MAX_SEARCH_WORDS = 8;

/** A key leads with a mark, since Firestore reserves field names such as `__ana__`. */
const keyOf = (letters: string[]) => `:${letters.slice(0, MAX_PREFIX_LENGTH).join('')}`;

function wordsOf(text: string): string[] {
  return foldForSearch(text)
    .replace(/[‘’ʼ]/g, "'")
    .split(/[\s@]+/)
    .filter(Boolean);
}

function prefixKeysOf(word: string): string[] {
  const letters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return range(letters.length).map((last) => keyOf(letters.slice(0, last + 1)));
}

/**
 * What a profile holds in order to be found: the starts of its words, as keys of a map. Firestore
 * takes one `array-contains` to a query, but joins any number of keys without a composite index.
 */
export function searchFieldsOf({
  username,
  displayName,
}: Pick<Person, 'username' | 'displayName'>) {
  const words = wordsOf(displayName).flatMap((word) => [word, ...word.split(/[\p{P}\p{S}]+/u)]);
  const keys = [username, ...words].flatMap(prefixKeysOf);
  return { searchKeys: Object.fromEntries(keys.map((key) => [key, true])) };
}

/** The keys that a profile must all hold to match. There are none while the text is too short. */
export function searchKeysFor(text: string): string[] {
  const words = wordsOf(text);
  if (textLength(words.join('')) < MIN_SEARCH_LENGTH) return [];
  return uniq(words.map((word) => keyOf([...word]))).slice(0, MAX_SEARCH_WORDS);
}

/** The text as a username would be stored. */
export function asUsername(text: string): string {
  return wordsOf(text).join(' ');
}

/** Narrows a list that is already on the device, where any part of a name can match. */
export function filterPeople(people: Person[], text: string): Person[] {
  const words = wordsOf(text);
  return people.filter(({ displayName, username }) =>
    words.every((word) => wordsOf(`${displayName} ${username}`).some((own) => own.includes(word))),
  );
}
