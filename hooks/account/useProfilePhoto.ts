import { accountApi } from '@/domain/account/api';
import type { Local, Visual } from '@/domain/media/types';
import { toRefusal } from '@/domain/refusal';
import { useMediaPicker } from '../media/useMediaPicker';
import { useAction } from '../useAction';
import { useSession } from '../useSession';

export function useProfilePhoto() {
  const { call, media } = useSession();

  async function save(picked?: Local<Visual>) {
    const photo = picked && (await media.publish(picked));
    await call(accountApi.setPhoto, { mediaKey: photo?.mediaKey ?? null }).catch(async (error) => {
      // After any other failure, the profile may already name the file.
      if (photo && toRefusal(error).code === 'resource-exhausted') await media.remove(photo);
      throw error;
    });
  }

  const { run, isPending } = useAction(save);
  const picker = useMediaPicker({ avatar: true, onPicked: ([photo]) => photo && run(photo) });

  return { picker, remove: () => run(undefined), isBusy: isPending || picker.isPreparing };
}
