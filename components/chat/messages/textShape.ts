import { find } from 'linkifyjs';
import { textLength } from '@/domain/text';

const ONLY_EMOJI =
  /^(?:\p{Emoji_Presentation}|\p{Extended_Pictographic}[\ufe0f\p{Emoji_Modifier}]|\ufe0f|\u200d)+$/u;
const OPENABLE = /^(?:https?|mailto):/i;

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
