import { useMutation } from '@tanstack/react-query';
import { accountApi } from '@/domain/account/api';
import type { Local, Visual } from '@/domain/media/types';
import { describeError, toRefusal } from '@/domain/refusal';
import { useMediaPicker } from '../media/useMediaPicker';
import { useToast } from '../useOverlays';
import { useSession } from '../useSession';

export function useProfilePhoto() {
  const { call, media } = useSession();
  const toast = useToast();

  async function save(picked?: Local<Visual>) {
    const photo = picked && (await media.publish(picked));
    await call(accountApi.setPhoto, { mediaKey: photo?.mediaKey ?? null }).catch(async (error) => {
      // After any other failure, the profile may already name the file.
      if (photo && toRefusal(error).code === 'resource-exhausted') await media.remove(photo);
      throw error;
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: save,
    onError: (error) => toast(describeError(error), 'error'),
  });
  const picker = useMediaPicker({ avatar: true, onPicked: ([photo]) => photo && mutate(photo) });

  return { picker, remove: () => mutate(undefined), isBusy: isPending || picker.isPreparing };
}
