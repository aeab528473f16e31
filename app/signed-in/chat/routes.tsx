import MessageCircle from 'lucide-react-native/icons/message-circle';
import { linkTo } from '@/domain/links';
import { useUnreadChats } from '@/hooks/chat/useChat';
import { Stack, type AreaRoutes } from '../routing';
import { AddMembersScreen } from './AddMembersScreen';
import { ArchivedChatsScreen } from './ArchivedChatsScreen';
import { ChatsScreen } from './ChatsScreen';
import { ConversationScreen } from './ConversationScreen';
import { GalleryScreen } from './GalleryScreen';
import { GroupInfoScreen } from './GroupInfoScreen';
import { NewChatScreen } from './NewChatScreen';
import { NewGroupScreen } from './NewGroupScreen';
import { NewPollScreen } from './NewPollScreen';

export const chatRoutes: AreaRoutes = {
  tab: { name: 'Chats', icon: MessageCircle, component: ChatsScreen, useBadge: useUnreadChats },
  links: { Conversation: linkTo.conversation(':conversationId') },
  screens: (
    <Stack.Group>
      {/* A swipe to the right replies, so going back starts from the edge alone. */}
      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ArchivedChats" component={ArchivedChatsScreen} />
      <Stack.Screen name="NewChat" component={NewChatScreen} />
      <Stack.Screen name="NewGroup" component={NewGroupScreen} />
      <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
      <Stack.Screen name="AddMembers" component={AddMembersScreen} />
      <Stack.Screen name="Gallery" component={GalleryScreen} />
      <Stack.Screen name="NewPoll" component={NewPollScreen} />
    </Stack.Group>
  ),
};
