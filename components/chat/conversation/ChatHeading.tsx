import { compact } from 'es-toolkit/array/compact';
import { useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { counted } from '@/domain/wording';
import { useChatField, useChatTitle } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { useTypingLine } from '@/hooks/chat/useTypingLine';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ChatAvatar } from '../ChatAvatar';

/** On a narrower screen, the name needs the picture's room. */
const WIDTH_FOR_AVATAR = 350;

export function ChatHeading() {
  const { id, isGroup } = useConversation();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const peerId = useChatField(id, 'peerId');
  const photoUrl = useChatField(id, 'photoUrl');
  const memberIds = useChatField(id, 'memberIds');
  const isMember = useChatField(id, 'isMember');
  const title = useChatTitle({ name: useChatField(id, 'name'), peerId });
  const typingLine = useTypingLine();
  const subtitle =
    typingLine ?? (isGroup && isMember && memberIds && counted(memberIds.length, 'member'));

  return (
    <Touchable
      aria-label={compact([title, subtitle, isGroup ? 'Group info' : 'Profile']).join(', ')}
      className="min-h-11 flex-row items-center gap-2.5"
      onPress={() =>
        peerId
          ? navigation.navigate('Profile', { uid: peerId })
          : navigation.navigate('GroupInfo', { conversationId: id })
      }
    >
      {width >= WIDTH_FOR_AVATAR && (
        <ChatAvatar conversationId={id} peerId={peerId} photoUrl={photoUrl} size={40} />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="text-left"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="micro"
            tone={typingLine ? 'accent' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
