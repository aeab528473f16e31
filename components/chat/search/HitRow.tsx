import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Row, Text } from '@/components/ui';
import type { BareMessage } from '@/domain/chat/message';
import { previewOf } from '@/domain/chat/preview';
import { useChat, useChatTitle } from '@/hooks/chat/useChat';
import { useSenderName } from '@/hooks/chat/useSenderName';
import { formatListTime } from '@/utils/dates';
import { ChatAvatar } from '../ChatAvatar';
import { excerptOf } from './excerpt';

interface Props {
  message: BareMessage;
  query: string;
  /** Among one chat's hits, a row names the sender in place of the chat. */
  namesSender: boolean;
  onPress: () => void;
}

export function HitRow({ message, query, namesSender, onPress }: Props) {
  const { conversationId, senderId } = message;
  const chat = useChat(conversationId);
  const chatTitle = useChatTitle(chat ?? {});
  const senderName = useSenderName(senderId);
  const { before, match, after } = excerptOf(previewOf(message.content), query);

  return (
    <Row
      leading={
        namesSender ? (
          <PersonAvatar uid={senderId} size={44} />
        ) : (
          <ChatAvatar
            conversationId={conversationId}
            peerId={chat?.peerId}
            photoUrl={chat?.photoUrl}
            size={44}
          />
        )
      }
      title={namesSender ? senderName : chatTitle}
      meta={formatListTime(message.sentAt)}
      subtitle={
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {before}
          <Text variant="caption" tone="accent" className="font-bold">
            {match}
          </Text>
          {after}
        </Text>
      }
      onPress={onPress}
    />
  );
}
