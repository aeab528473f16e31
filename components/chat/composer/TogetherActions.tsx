import ChartBar from 'lucide-react-native/icons/chart-bar';
import Dices from 'lucide-react-native/icons/dices';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { SheetAction } from '@/components/ui';
import { useChatField } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { useConnections } from '@/hooks/people/useConnections';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** What can be started with the people of this chat. */
export function TogetherActions() {
  const { id, isGroup } = useConversation();
  const navigation = useAppNavigation();
  const memberIds = useChatField(id, 'memberIds');
  const inviteeIds = useConnections()
    .map(({ uid }) => uid)
    .filter((uid) => memberIds?.includes(uid));
  const recipientId = inviteeIds.length === 1 ? inviteeIds[0] : undefined;

  return (
    <>
      {isGroup && (
        <SheetAction
          icon={ChartBar}
          label="Create a poll"
          onPress={() => navigation.navigate('NewPoll', { conversationId: id })}
        />
      )}
      <SheetAction
        icon={LockKeyhole}
        label="Write a FutureLock"
        onPress={() => navigation.navigate('FutureLockComposer', { recipientId })}
      />
      <SheetAction
        icon={Dices}
        label="Play Ludo"
        onPress={() => navigation.navigate('NewLudoGame', { inviteeIds })}
      />
    </>
  );
}
