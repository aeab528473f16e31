import { splitGraphemes } from 'unicode-segmenter/grapheme';

function initialOf(word: string): string {
  const [first = ''] = splitGraphemes(word.toUpperCase());
  return first;
}

/** The first visible character of a name's first word and of its last. */
export function initialsOf(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return initialOf(first) + initialOf(rest.at(-1) ?? '');
}
