import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Skeleton, Text } from '@/components/ui';
import type { Content, GroupLine } from '@/domain/chat/content';
import type { Chat } from '@/domain/chat/conversation';
import { isBlank } from '@/domain/text';
import { selectIsBlocked } from '@/features/people/slice';
import { useGroupLine } from '@/hooks/chat/useGroupLine';
import { useSenderName } from '@/hooks/chat/useSenderName';
import { useLiveState } from '@/hooks/useLiveState';
import { useSession } from '@/hooks/useSession';
import { ContentPreview, FOLDED_TEXT } from '../ContentPreview';
import { Ticks } from '../Ticks';

function Note({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {children}
    </Text>
  );
}

function GroupNote({ line, actorId }: { line: GroupLine; actorId: string }) {
  return <Note>{useGroupLine(line, actorId)}</Note>;
}

function Sender({ uid }: { uid: string }) {
  return (
    <Text variant="caption" numberOfLines={1} className="max-w-[45%] shrink-0 font-medium">
      {`${useSenderName(uid).split(' ')[0]}:`}
    </Text>
  );
}

export function LastMessage({
  chat: { type, draft, lastMessage, unreadCount, needsBackfill },
}: {
  chat: Chat;
}) {
  const { uid } = useSession();
  const isFromBlocked = useLiveState((state) =>
    selectIsBlocked(state, lastMessage?.senderId ?? uid),
  );

  if (!isBlank(draft) && unreadCount === 0) {
    return (
      <View className="flex-row gap-1">
        <Text variant="caption" tone="accent" className="font-semibold">
          Draft:
        </Text>
        <ContentPreview content={{ kind: 'text', text: draft }} />
      </View>
    );
  }
  if (!lastMessage)
    return needsBackfill ? (
      <Skeleton className="my-[3px] h-3 w-2/3" />
    ) : (
      <Note>No messages yet</Note>
    );

  const { content, senderId, state } = lastMessage;
  if (content.kind === 'group') return <GroupNote line={content} actorId={senderId} />;
  if (type === 'group' && isFromBlocked) return <Note>{FOLDED_TEXT}</Note>;

  const isOwn = senderId === uid;
  // Only the callee has missed a call.
  const shown: Content =
    isOwn && content.kind === 'call' ? { ...content, outcome: 'completed' } : content;
  return (
    <View className="flex-row items-center gap-1">
      {isOwn && content.kind !== 'call' && content.kind !== 'deleted' && <Ticks state={state} />}
      {!isOwn && type === 'group' && <Sender uid={senderId} />}
      <ContentPreview content={shown} tone={unreadCount > 0 ? 'ink' : 'muted'} />
    </View>
  );
}
