import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { object } from 'yup';
import type { Showable, Visual } from '@/domain/media/types';
import { describeError } from '@/domain/refusal';
import { statusTextSchema } from '@/domain/status/api';
import type { StatusColor } from '@/domain/status/status';
import { isBlank } from '@/domain/text';
import { useSession } from '../useSession';

const resolver = yupResolver(object({ text: statusTextSchema }));

export function useStatusComposer() {
  const { status, reportError } = useSession();
  const [tries] = useState(status.beginPosting);
  const [bgColor, setBgColor] = useState<StatusColor>('Orchid');
  const [file, setFile] = useState<Showable<Visual>>();
  const [progress, setProgress] = useState(0);
  const { control, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { text: '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  useEffect(() => () => void tries.end().catch(reportError), [tries, reportError]);

  const posting = useMutation({
    async mutationFn(text: string) {
      if (!file) return tries.post({ kind: 'text', text, bgColor });
      const stored = 'uri' in file ? await tries.upload(file, setProgress) : file;
      setFile(stored);
      return tries.post({ ...stored, text });
    },
  });

  return {
    text: field.value,
    setText: field.onChange,
    bgColor,
    setBgColor,
    file,
    setFile,
    progress,
    isEmpty: !file && isBlank(field.value),
    isPosting: posting.isPending,
    isPosted: posting.isSuccess,
    error: fieldState.error?.message ?? (posting.error && describeError(posting.error)),
    post: handleSubmit(({ text }) => posting.mutate(text)),
  };
}

export type StatusComposer = ReturnType<typeof useStatusComposer>;
