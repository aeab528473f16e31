import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button, ErrorState, FormScreen, Skeleton, Text } from '@/components/ui';
import type { Lock } from '@/domain/futurelock/lock';
import { pairId } from '@/domain/ids';
import type { Opening } from '@/hooks/futurelock/useOpening';
import { useIsConnected } from '@/hooks/people/useConnections';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { formatLongDate, formatTime } from '@/utils/dates';
import { LetterSheet } from './LetterSheet';
import { LockHeader } from './LockHeader';

export function OpenedView({
  lock,
  opening: { content, error, open },
}: {
  lock: Lock;
  opening: Opening;
}) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const canReply = useIsConnected(lock.senderId);
  const reply = () =>
    navigation.navigate('Conversation', { conversationId: pairId(uid, lock.senderId) });

  return (
    <FormScreen
      header={<LockHeader lock={lock} />}
      footer={
        canReply && (
          <Button label="Reply in chat" icon={MessageCircle} variant="soft" onPress={reply} />
        )
      }
    >
      {content && <LetterSheet lock={lock} content={content} />}
      {error && <ErrorState message={error} onRetry={open} />}
      {!content && !error && <Skeleton className="h-56 rounded-sheet" />}
      {lock.openedAt !== null && (
        <Text
          variant="caption"
          tone="muted"
          className="text-center"
        >{`Opened ${formatLongDate(lock.openedAt)}, ${formatTime(lock.openedAt)}`}</Text>
      )}
    </FormScreen>
  );
}
