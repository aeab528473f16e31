import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { Button, InlineError, useConfirm, useToast } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import { useSession } from '@/hooks/useSession';

export function DeleteButton({ lockId }: { lockId: string }) {
  const { futureLocks } = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => futureLocks.delete(lockId),
    onSuccess: () => toast('FutureLock deleted.', 'success'),
  });

  async function ask() {
    const question = {
      title: 'Delete this FutureLock?',
      message: 'It will never open, and nobody can get it back.',
    };
    if (await confirm({ ...question, icon: Trash, confirmLabel: 'Delete', danger: true })) mutate();
  }

  return (
    <>
      <InlineError message={error && describeError(error)} />
      <Button label="Delete" icon={Trash} variant="dangerSoft" busy={isPending} onPress={ask} />
    </>
  );
}
