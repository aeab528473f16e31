import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { chatApi } from '@/domain/chat/api';
import { groupIdFor } from '@/domain/chat/ids';
import type { Showable, Visual } from '@/domain/media/types';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSession } from '../useSession';
import { useGroupNameForm } from './useGroupNameForm';

export function useNewGroup() {
  const { call, media, randomId } = useSession();
  const navigation = useAppNavigation();
  // Trying again after a lost answer makes no second group.
  const [conversationId] = useState(() => groupIdFor(randomId()));
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const [photo, setPhoto] = useState<Showable<Visual>>();
  const { control, handleSubmit, formState } = useGroupNameForm('');

  async function publishPhoto() {
    if (!photo) return null;
    const stored = 'mediaKey' in photo ? photo : await media.publish(photo);
    setPhoto(stored);
    return stored.mediaKey;
  }

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: async (name: string) =>
      call(chatApi.createGroup, {
        conversationId,
        name,
        memberIds,
        photoUrl: await publishPhoto(),
      }),
  });

  useDiscardGuard((formState.isDirty || memberIds.length > 0) && !isSuccess, 'Discard this group?');
  useEffect(() => {
    if (isSuccess) navigation.replace('Conversation', { conversationId });
  }, [isSuccess, navigation, conversationId]);

  return {
    control,
    memberIds,
    setMemberIds,
    photo,
    setPhoto,
    create: handleSubmit(({ name }) => mutate(name)),
    isCreating: isPending || isSuccess,
    error,
  };
}
