import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { SheetAction } from '@/components/ui';
import { useConversation } from '@/hooks/chat/useConversation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ChatSettingsMenu } from './ChatSettingsMenu';

export function ChatMenu() {
  const { id, sheet } = useConversation();
  const navigation = useAppNavigation();
  return (
    <ChatSettingsMenu conversationId={id}>
      <SheetAction icon={Search} label="Search" onPress={() => sheet.set({ kind: 'search' })} />
      <SheetAction
        icon={Images}
        label="Photos and videos"
        onPress={() => navigation.navigate('Gallery', { conversationId: id })}
      />
    </ChatSettingsMenu>
  );
}
