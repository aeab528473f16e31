import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { letterSchema } from '@/domain/futurelock/api';
import type { Letter } from '@/domain/futurelock/letter';
import type { Local, Visual } from '@/domain/media/types';
import { useMediaPicker } from '../media/useMediaPicker';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useAttempt } from '../useAttempt';
import { discardQuestion } from '../useDiscardGuard';
import { useConfirm } from '../useOverlays';
import { useSession } from '../useSession';

/** The composer's form. Every change goes into the draft at once. */
export function useComposer(stored: Letter) {
  const { attachments, drafts } = useSession().futureLocks;
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const form = useForm<Letter>({ resolver: yupResolver(letterSchema), defaultValues: stored });
  const letter = useWatch({ control: form.control, compute: (values) => ({ ...values }) });

  const save = () => void attempt(drafts.edit(form.getValues()));

  function change(changes: Partial<Letter>) {
    form.setValues(changes);
    for (const name of ['day', 'text'] as const) {
      if (form.getFieldState(name).invalid) void form.trigger(name);
    }
    save();
  }

  const attaching = useAction(async (file: Local<Visual>) =>
    change({ attachment: await attachments.encrypt(file) }),
  );
  const picker = useMediaPicker({ onPicked: ([file]) => file && attaching.run(file) });

  async function discard() {
    if (await confirm(discardQuestion('Discard this draft?'))) {
      await attempt(drafts.discard().then(navigation.goBack));
    }
  }

  return {
    form,
    letter,
    save,
    change,
    picker,
    isAttaching: picker.isPreparing || attaching.isPending,
    discard,
  };
}

export type Composer = ReturnType<typeof useComposer>;
