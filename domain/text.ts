import { deburr } from 'es-toolkit/string/deburr';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { string } from 'yup';

/** Above the longest emoji. The security rules cannot count graphemes and apply this cap alone. */
const MAX_BYTES_PER_CHARACTER = 40;

const INVISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** The number of characters that a person sees. */
export function textLength(text: string): number {
  return countGraphemes(text);
}

export function isBlank(text: string): boolean {
  return INVISIBLE.test(text);
}

export function fitsLength(text: string, max: number): boolean {
  if (text.length <= max) return true;
  const bytes = new TextEncoder().encode(text).length;
  return bytes <= max * MAX_BYTES_PER_CHARACTER && textLength(text) <= max;
}

/** At most `max` characters, never cut inside one, with an ellipsis where text was dropped. */
export function shorten(text: string, max: number): string {
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.length === max) return `${kept.slice(0, -1).join('')}…`;
    kept.push(character);
  }
  return text;
}

/** The form in which text is searched: without case, accents or full-width letters. */
export function foldForSearch(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase()).replaceAll('ς', 'σ');
}

/** Trimmed text of up to `max` characters. Invisible text is empty, so `required()` refuses it. */
export function textSchema(max: number) {
  return string()
    .transform((value: unknown) => (typeof value === 'string' && isBlank(value) ? '' : value))
    .trim()
    .test(
      'length',
      `Use at most ${max.toLocaleString('en')} characters.`,
      (text) => !text || fitsLength(text, max),
    );
}
