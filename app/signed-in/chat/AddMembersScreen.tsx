import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { PickerFooter } from '@/components/chat/group/PickerFooter';
import { ConnectionPicker } from '@/components/people/ConnectionPicker';
import { Screen, ScreenHeader } from '@/components/ui';
import { chatApi } from '@/domain/chat/api';
import { MAX_GROUP_SIZE } from '@/domain/chat/limits';
import { useChatField } from '@/hooks/chat/useChat';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/routes';

export function AddMembersScreen({ navigation, route }: ScreenProps<'AddMembers'>) {
  const { conversationId } = route.params;
  const { call } = useSession();
  const presentIds = useChatField(conversationId, 'memberIds') ?? [];
  const room = MAX_GROUP_SIZE - presentIds.length;
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => call(chatApi.addMembers, { conversationId, memberIds }),
  });
  const add = () => mutate(undefined, { onSuccess: () => navigation.goBack() });

  return (
    <Screen avoidKeyboard>
      <ScreenHeader title="Add members" />
      <ConnectionPicker
        exclude={presentIds}
        selected={memberIds}
        max={room}
        onChange={setMemberIds}
      />
      <PickerFooter
        pickedIds={memberIds}
        max={room}
        error={error}
        action={{ label: 'Add to group', busy: isPending, onPress: add }}
      />
    </Screen>
  );
}
