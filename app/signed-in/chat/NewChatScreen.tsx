import { ConnectionPicker } from '@/components/people/ConnectionPicker';
import { Screen, ScreenHeader } from '@/components/ui';
import { pairId } from '@/domain/ids';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/routes';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { uid } = useSession();
  return (
    <Screen>
      <ScreenHeader title="New chat" />
      <ConnectionPicker
        onPick={(peerId) =>
          navigation.replace('Conversation', { conversationId: pairId(uid, peerId) })
        }
      />
    </Screen>
  );
}
