import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner, Screen } from '@/components/ui';
import { useClosedReason } from '@/hooks/chat/useChat';
import { ConversationContext } from '@/hooks/chat/useConversation';
import { useOpenConversation } from '@/hooks/chat/useOpenConversation';
import type { Routes } from '@/types/routes';
import { Composer } from '../composer/Composer';
import { ConversationSheet } from '../sheets/ConversationSheet';
import { ClosedNotice } from './ClosedNotice';
import { ConversationHeader } from './ConversationHeader';
import { Timeline } from './Timeline';

export function ConversationView({ conversationId, messageId }: Routes['Conversation']) {
  const conversation = useOpenConversation(conversationId, messageId);
  const closedReason = useClosedReason(conversationId);
  const { bottom } = useSafeAreaInsets();

  return (
    <ConversationContext value={conversation}>
      <Screen>
        <ConversationHeader />
        <OfflineBanner className="mx-3 mt-2 py-2" />
        {/* Messages and composer ride on the keyboard as one, so nothing is laid out again. */}
        <View className="flex-1 overflow-hidden">
          <KeyboardStickyView offset={{ opened: bottom }} style={{ flex: 1 }}>
            <Timeline />
            {closedReason ? <ClosedNotice reason={closedReason} /> : <Composer />}
          </KeyboardStickyView>
        </View>
        <ConversationSheet />
      </Screen>
    </ConversationContext>
  );
}
