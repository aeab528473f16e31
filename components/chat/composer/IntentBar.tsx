import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useConversation, useLiveMessage, type Intent } from '@/hooks/chat/useConversation';
import { usePerson } from '@/hooks/people/usePerson';
import { useSession } from '@/hooks/useSession';
import { QuoteLines } from '../QuoteLines';

export function IntentBar({ intent }: { intent: Intent }) {
  const conversation = useConversation();
  const message = useLiveMessage(intent.message);
  const sender = usePerson(message.senderId);
  const whom = sender.uid === useSession().uid ? 'yourself' : sender.displayName;

  return (
    <View className="mx-1.5 mt-1.5 flex-row items-center rounded-control bg-sunken py-1 pl-3.5">
      <View className="flex-1 py-1">
        <QuoteLines
          quote={message}
          title={intent.kind === 'edit' ? 'Editing message' : `Replying to ${whom}`}
        />
      </View>
      <IconButton
        icon={X}
        label={`Cancel ${intent.kind}`}
        tone="muted"
        size={28}
        onPress={() => conversation.intent.set(null)}
      />
    </View>
  );
}
