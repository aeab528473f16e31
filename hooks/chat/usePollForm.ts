import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { InferType } from 'yup';
import { pollSchema } from '@/domain/chat/schemas';
import { describeError } from '@/domain/refusal';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSession } from '../useSession';

export function usePollForm(conversationId: string) {
  const { chat } = useSession();
  const navigation = useAppNavigation();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(pollSchema),
    defaultValues: { text: '', options: ['', ''], allowsSeveral: false },
  });
  const { isDirty, isSubmitted, errors } = formState;
  const options = useWatch({ control, name: 'options' });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (poll: InferType<typeof pollSchema>) => chat.sendPoll(conversationId, poll),
  });

  useDiscardGuard(isDirty && !isSuccess, 'Discard this poll?');
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const setOptions = (next: string[]) => setValue('options', next, { shouldValidate: isSubmitted });

  return {
    control,
    optionCount: options.length,
    addOption: () => setOptions([...options, '']),
    removeOption: (removed: number) => setOptions(options.filter((_, index) => index !== removed)),
    submit: handleSubmit((poll) => mutate(poll)),
    isSending: isPending || isSuccess,
    error: error ? describeError(error) : (errors.options?.root ?? errors.options)?.message,
  };
}
