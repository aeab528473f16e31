import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button, FormField, InlineError, LinkRow, Sheet } from '@/components/ui';
import { chatApi } from '@/domain/chat/api';
import type { Chat } from '@/domain/chat/conversation';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/chat/limits';
import { describeError } from '@/domain/refusal';
import { useGroupNameForm } from '@/hooks/chat/useGroupNameForm';
import { useSession } from '@/hooks/useSession';

/** The form outlives its sheet, so a name typed and dismissed is there on the next opening. */
export function RenameRow({ group }: { group: Chat }) {
  const { call } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useGroupNameForm(group.name ?? '');
  const { mutate, isPending, error } = useMutation({
    mutationFn: (name: string) => call(chatApi.renameGroup, { conversationId: group.id, name }),
    onSuccess: () => setIsOpen(false),
  });
  const save = handleSubmit(({ name }) => mutate(name));

  return (
    <>
      <LinkRow icon={Pencil} label="Rename" onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title="Rename group"
        contentClassName="gap-2"
        footer={<Button label="Save" busy={isPending} onPress={save} />}
        onClose={() => setIsOpen(false)}
      >
        <FormField
          autoFocus
          control={control}
          name="name"
          label="Group name"
          limit={MAX_GROUP_NAME_LENGTH}
          onSubmitEditing={save}
        />
        <InlineError message={error && describeError(error)} />
      </Sheet>
    </>
  );
}
