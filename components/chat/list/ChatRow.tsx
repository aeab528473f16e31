import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Badge, Icon, Row } from '@/components/ui';
import { isMuted, type Chat } from '@/domain/chat/conversation';
import { useChatTitle } from '@/hooks/chat/useChat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { formatListTime } from '@/utils/dates';
import { ChatAvatar } from '../ChatAvatar';
import { LastMessage } from './LastMessage';

function Mark({ icon, label }: { icon: LucideIcon; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon icon={icon} tone="muted" size={15} />
    </View>
  );
}

interface Props {
  chat: Chat;
  now: number;
  onMenu?: (chat: Chat) => void;
}

export function ChatRow({ chat, now, onMenu }: Props) {
  const session = useSession();
  const navigation = useAppNavigation();
  const { id, unreadCount } = chat;
  const isQuiet = isMuted(chat, now);

  return (
    <Row
      leading={<ChatAvatar conversationId={id} peerId={chat.peerId} photoUrl={chat.photoUrl} />}
      title={useChatTitle(chat)}
      meta={formatListTime(chat.activeAt, now)}
      subtitle={<LastMessage chat={chat} />}
      badge={
        <>
          {isQuiet && <Mark icon={BellOff} label="Muted" />}
          {chat.isPinned && <Mark icon={Pin} label="Pinned" />}
          <Badge
            count={unreadCount}
            label={`${unreadCount} unread`}
            variant={isQuiet ? 'neutral' : 'primary'}
          />
        </>
      }
      accessibilityActions={onMenu && [{ name: 'longpress', label: 'Chat options' }]}
      onAccessibilityAction={() => onMenu?.(chat)}
      // The messages are read from the disk while the finger is still down.
      onPressIn={() => session.chat.timeline(id)}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      onLongPress={onMenu && (() => onMenu(chat))}
    />
  );
}
