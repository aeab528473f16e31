import { find } from 'linkifyjs';
import { textLength } from '@/domain/text';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{1e800}-\u{1efff}]/u;
const ONLY_EMOJI =
  /^(?:\p{Emoji_Presentation}|\p{Extended_Pictographic}[\ufe0f\p{Emoji_Modifier}]|\ufe0f|\u200d)+$/u;
const OPENABLE = /^(?:https?|mailto):/i;

/** A text runs the way its first letter does. */
export function directionOf(text: string) {
  return RIGHT_TO_LEFT.test(text.match(/\p{L}/u)?.[0] ?? '') ? 'rtl' : 'ltr';
}

export function isFewEmoji(text: string): boolean {
  return text.length <= 36 && textLength(text) <= 3 && ONLY_EMOJI.test(text);
}

/** Cuts a text into plain stretches and links. Only web and mail addresses become links. */
export function splitLinks(text: string): { text: string; href?: string }[] {
  const links = /\S[.:]\S/.test(text) ? find(text, { defaultProtocol: 'https' }) : [];
  let position = 0;

  const parts = links
    .filter(({ href }) => OPENABLE.test(href))
    .flatMap(({ start, end, value, href }) => {
      const before = text.slice(position, start);
      position = end;
      return [{ text: before }, { text: value, href }];
    });
  return [...parts, { text: text.slice(position) }];
}
