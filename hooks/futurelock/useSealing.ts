import { useMutation } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState } from 'react';
import { describeError } from '@/domain/refusal';
import { formatLongDate } from '@/utils/dates';
import { useAppNavigation } from '../useAppNavigation';
import { useObservable } from '../useObservable';
import { useConfirm, useToast } from '../useOverlays';
import { useSession } from '../useSession';
import type { Composer } from './useComposer';
import { useRecipientName } from './useCorrespondent';

export function useSealing({ form, letter }: Composer) {
  const { drafts, send, sending } = useSession().futureLocks;
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const recipient = useRecipientName(letter.recipientId);
  const [isSealed, setIsSealed] = useState(false);
  useEffect(() => drafts.onSealed(() => setIsSealed(true)), [drafts]);

  const { mutate, error } = useMutation({
    mutationFn: () => drafts.edit(form.getValues()).then(send),
    onError(failure) {
      if (!navigation.isFocused())
        toast(`Your FutureLock is still a draft. ${describeError(failure)}`, 'error');
    },
  });

  const seal = form.handleSubmit(async ({ day }) => {
    const isSure = await confirm({
      icon: LockKeyhole,
      title: `Seal it for ${recipient} until ${formatLongDate(parseISO(day))}?`,
      message: "Can't be edited after sending.",
      confirmLabel: 'Seal and send',
      cancelLabel: 'Keep editing',
    });
    if (isSure) mutate();
  });

  return { seal, isSealed, sending: useObservable(sending), error: error && describeError(error) };
}
