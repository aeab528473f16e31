import { countBy } from 'es-toolkit/array/countBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { cn, Text, Touchable } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { counted } from '@/domain/wording';
import { useConversation } from '@/hooks/chat/useConversation';
import { useReaction } from '@/hooks/chat/useReaction';

const MOST_SHOWN = 4;

export function ReactionsPill({ message }: { message: Message }) {
  const { sheet } = useConversation();
  const { chosen } = useReaction(message);
  const total = message.reactions.length;
  const counts = Object.entries(countBy(message.reactions, ({ emoji }) => emoji));
  const commonest = sortBy(counts, [([, count]) => -count])
    .slice(0, MOST_SHOWN)
    .map(([emoji]) => emoji)
    .join(' ');

  return (
    <Touchable
      aria-label={`${counted(total, 'reaction')}: ${commonest}`}
      hitSlop={8}
      className={cn(
        'mx-2.5 -mt-2 rounded-full border bg-card px-2 py-[3px]',
        chosen ? 'border-primary' : 'border-line',
      )}
      onPress={() => sheet.set({ kind: 'reactions', message })}
    >
      <Text variant="label" numberOfLines={1}>
        {total > 1 ? `${commonest} ${total}` : commonest}
      </Text>
    </Touchable>
  );
}
