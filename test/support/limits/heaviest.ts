import { range } from 'es-toolkit';
import {
  MAX_GROUP_SIZE,
  MAX_MESSAGE_LENGTH,
  MAX_OPTION_LENGTH,
  MAX_POLL_OPTIONS,
  MAX_QUESTION_LENGTH,
} from '@/domain/chat/limits';
import { mediaKeyFor } from '@/domain/media/keys';
import { fitsLength } from '@/domain/text';

const withMostAccents = (letter) =>
  fitsLength(`${letter}\u0301`, 1) ? withMostAccents(`${letter}\u0301`) : letter;

/** That many characters, each of as many bytes as one may take. No emoji is heavier. */
export const heaviestText = (length) => withMostAccents('é').repeat(length);

export const longestId = (start) => start.padEnd(200, '-');

/** Their ids are as long as Firebase's own. */
export const fullGroup = () => range(MAX_GROUP_SIZE).map((n) => String(n).padStart(28, 'u'));

/** The kinds of message that hold the most, with every optional field. */
export function heaviestContent(uid) {
  const labels = {
    isForwarded: true,
    replyTo: { id: longestId('a'), senderId: longestId('b') },
    replyToStatus: { id: longestId('c'), kind: 'video' },
  };
  return {
    video: {
      ...labels,
      kind: 'video',
      text: heaviestText(MAX_MESSAGE_LENGTH),
      mediaKey: mediaKeyFor(uid, 'a'.repeat(32)),
      albumId: longestId('d'),
      width: 1920,
      height: 1080,
      placeholder: 'x'.repeat(64),
      durationSec: 180,
    },
    poll: {
      ...labels,
      kind: 'poll',
      text: heaviestText(MAX_QUESTION_LENGTH),
      options: range(MAX_POLL_OPTIONS).map(() => heaviestText(MAX_OPTION_LENGTH)),
      allowsSeveral: true,
    },
  };
}
