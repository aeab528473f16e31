import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { InlineError, Text } from '@/components/ui';
import { chatApi } from '@/domain/chat/api';
import type { Chat } from '@/domain/chat/conversation';
import type { Local, Visual } from '@/domain/media/types';
import { describeError } from '@/domain/refusal';
import { counted } from '@/domain/wording';
import { useSession } from '@/hooks/useSession';
import { ChatAvatar } from '../ChatAvatar';
import { GroupPhotoButton } from './GroupPhotoButton';

export function GroupHeading({ group, isAdmin }: { group: Chat; isAdmin: boolean }) {
  const { call, media } = useSession();
  const { mutate, isPending, error } = useMutation({
    async mutationFn(photo: Local<Visual> | undefined) {
      const stored = photo && (await media.publish(photo));
      await call(chatApi.setGroupPhoto, {
        conversationId: group.id,
        photoUrl: stored?.mediaKey ?? null,
      });
    },
  });
  const avatar = <ChatAvatar conversationId={group.id} photoUrl={group.photoUrl} size={104} />;

  return (
    <View className="items-center gap-1 pt-2">
      {isAdmin ? (
        <GroupPhotoButton
          hasPhoto={group.photoUrl !== null}
          busy={isPending}
          onChange={(photo) => mutate(photo)}
        >
          {avatar}
        </GroupPhotoButton>
      ) : (
        avatar
      )}
      <Text variant="title" className="max-w-full pt-2 text-center">
        {group.name}
      </Text>
      <Text variant="note" tone="muted">
        {group.isMember
          ? `Group · ${counted(group.memberIds.length, 'member')}`
          : "You're no longer in this group."}
      </Text>
      <InlineError message={error && describeError(error)} />
    </View>
  );
}
