import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { groupNameSchema } from '@/domain/chat/schemas';

const resolver = yupResolver(object({ name: groupNameSchema }));

export function useGroupNameForm(name: string) {
  return useForm({ resolver, values: { name } });
}
