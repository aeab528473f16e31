import { xor } from 'es-toolkit/array/xor';
import type { PollContent } from '@/domain/chat/content';
import type { Message } from '@/domain/chat/message';
import { useAttempt } from '../useAttempt';
import { useSession } from '../useSession';

export function votersFor({ votes }: Message, option: number): string[] {
  return votes.filter(({ choices }) => choices.includes(option)).map(({ userId }) => userId);
}

/** A poll's options, each with its voters. Choosing one again takes the vote back. */
export function usePoll(message: Message, { options, allowsSeveral }: PollContent) {
  const { chat, uid } = useSession();
  const attempt = useAttempt();
  const own = message.votes.find(({ userId }) => userId === uid)?.choices ?? [];

  return options.map((label, index) => {
    const isChosen = own.includes(index);
    return {
      label,
      isChosen,
      voterIds: votersFor(message, index),
      choose: () =>
        attempt(chat.vote(message, allowsSeveral || isChosen ? xor(own, [index]) : [index])),
    };
  });
}
