import { partition } from 'es-toolkit/array/partition';
import { Button, Text } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useClosedReason } from '@/hooks/chat/useChat';
import { useReaction } from '@/hooks/chat/useReaction';
import { useSession } from '@/hooks/useSession';
import { PersonLine } from './PersonLine';
import { PersonLines } from './PersonLines';

export function ReactionList({ message }: { message: Message }) {
  const { uid } = useSession();
  const { choose } = useReaction(message);
  const isOpen = useClosedReason(message.conversationId) === null;
  const ownFirst = partition(message.reactions, ({ userId }) => userId === uid).flat();

  return (
    <PersonLines>
      {ownFirst.map(({ userId, emoji }) => (
        <PersonLine key={userId} uid={userId}>
          {userId === uid && isOpen && (
            <Button label="Remove" variant="neutral" size="small" onPress={() => choose(emoji)} />
          )}
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            className="max-w-12 text-[26px] leading-[34px]"
          >
            {emoji}
          </Text>
        </PersonLine>
      ))}
    </PersonLines>
  );
}
