import { View } from 'react-native';
import { Button, CheckMark, ProgressBar, Text, Touchable } from '@/components/ui';
import type { PollContent } from '@/domain/chat/content';
import { canAnswer, type Message } from '@/domain/chat/message';
import { counted } from '@/domain/wording';
import { useClosedReason } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { usePoll } from '@/hooks/chat/usePoll';

interface Props {
  message: Message;
  poll: PollContent;
  onLongPress: () => void;
}

export function Poll({ message, poll, onLongPress }: Props) {
  const { id, sheet } = useConversation();
  const options = usePoll(message, poll);
  const canVote = useClosedReason(id) === null && canAnswer(message);
  const voterCount = message.votes.length;

  return (
    <View className="px-3 pt-2">
      <Text variant="strong">{poll.text}</Text>
      <Text variant="caption" tone="muted">
        {poll.allowsSeveral ? 'Pick one or more' : 'Pick one'}
      </Text>
      <View
        role={poll.allowsSeveral ? 'group' : 'radiogroup'}
        aria-label={poll.text}
        className="py-1.5"
      >
        {options.map(({ label, isChosen, voterIds, choose }, index) => (
          <Touchable
            key={index}
            role={poll.allowsSeveral ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            aria-label={`${label}, ${counted(voterIds.length, 'vote')}`}
            disabled={!canVote}
            className="min-h-12 flex-row items-center gap-3 py-1.5 opacity-100"
            onPress={choose}
            onLongPress={onLongPress}
          >
            <CheckMark checked={isChosen} multiple={poll.allowsSeveral} />
            <View aria-hidden className="flex-1 gap-1">
              <View className="flex-row gap-2">
                <Text variant="note" className="flex-1 text-left">
                  {label}
                </Text>
                <Text variant="label" tone="muted">
                  {voterIds.length}
                </Text>
              </View>
              <ProgressBar label={label} value={voterIds.length / Math.max(1, voterCount)} />
            </View>
          </Touchable>
        ))}
      </View>
      <Button
        label={voterCount > 0 ? `See who voted (${voterCount})` : 'No votes yet'}
        variant="plain"
        size="small"
        disabled={voterCount === 0}
        className="rounded-none border-t border-line"
        onPress={() => sheet.set({ kind: 'votes', message })}
      />
    </View>
  );
}
