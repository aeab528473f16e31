import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { peopleApi } from '@/domain/people/api';
import { complaintSchema, type Complaint } from '@/domain/people/report';
import type { Routes } from '@/types/routes';
import { useSession } from '../useSession';

export function useReportForm(target: Routes['Report']) {
  const { call, randomId } = useSession();
  // Sending again after a lost answer files nothing new.
  const [reportId] = useState(randomId);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(complaintSchema),
    defaultValues: { note: '' },
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (complaint: Complaint) =>
      call(peopleApi.report, { ...target, ...complaint, reportId }),
  });

  return {
    control,
    submit: handleSubmit((complaint) => mutate(complaint)),
    hasUnsentNote: Boolean(formState.dirtyFields.note) && !isSuccess,
    isSending: isPending,
    isSent: isSuccess,
    error,
  };
}
