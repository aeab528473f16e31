import { VoicePlayer } from '@/components/media/VoicePlayer';
import { Text } from '@/components/ui';
import { previewOf } from '@/domain/chat/preview';
import type { Message } from '@/domain/chat/message';
import type { TimelineRow } from '@/hooks/chat/rows';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { Poll } from '../poll/Poll';
import { Album } from './Album';
import { MessageText } from './MessageText';

interface Props extends Pick<TimelineRow, 'messages'> {
  isOwn: boolean;
  onLongPress: () => void;
}

export function BubbleContent({ messages, isOwn, onLongPress }: Props) {
  const { chat } = useSession();
  const attempt = useAttempt();
  const [message] = messages;
  const { content } = message;
  const tone = isOwn ? 'onPrimary' : 'ink';
  const cancelFor = (file: Message) =>
    file.state === 'queued' ? () => attempt(chat.discard(file)) : undefined;

  switch (content.kind) {
    case 'text':
      return <MessageText text={content.text} tone={tone} onLongPress={onLongPress} />;
    case 'photo':
    case 'video':
      return (
        <>
          <Album messages={messages} cancelFor={cancelFor} />
          {content.text ? (
            <MessageText text={content.text} tone={tone} onLongPress={onLongPress} />
          ) : null}
        </>
      );
    case 'voice':
      return (
        <VoicePlayer
          media={content}
          own={isOwn}
          onLongPress={onLongPress}
          onCancel={cancelFor(message)}
        />
      );
    case 'poll':
      return <Poll message={message} poll={content} onLongPress={onLongPress} />;
    default:
      return (
        <Text variant="note" tone="muted" className="px-3 py-1.5 italic">
          {previewOf(content)}
        </Text>
      );
  }
}
