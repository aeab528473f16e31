import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { AnyObjectSchema, Schema } from 'yup';
import { toRefusal } from '@/domain/refusal';
import { useAccountAction, type AccountAction } from './useAccountAction';

interface Options<Values extends FieldValues> extends AccountAction<NoInfer<Values>> {
  schema: AnyObjectSchema & Pick<Schema<Values>, 'validateSync'>;
  initial: DefaultValues<NoInfer<Values>>;
}

/** A form in front of an account action. A refusal shows beside the field that it names. */
export function useAccountForm<Values extends FieldValues>(options: Options<Values>) {
  const { schema, initial, placeError } = options;
  const form = useForm<Values>({
    resolver: yupResolver(schema),
    defaultValues: initial,
  });
  const { isDirty } = useFormState({ control: form.control });

  const { start, isBusy, error } = useAccountAction({
    ...options,
    placeError(failure) {
      const { field = '', message } = toRefusal(failure);
      if (!(field in schema.fields)) return placeError?.(failure) ?? false;
      form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      return true;
    },
  });

  const submit = () => void form.handleSubmit(start)();

  /** A field's props. Its return key leads to `next`, or else submits. */
  const field = (name: Path<Values>, next?: Path<Values>) =>
    ({
      control: form.control,
      name,
      returnKeyType: next ? 'next' : 'go',
      submitBehavior: 'submit',
      onSubmitEditing: next ? () => form.setFocus(next) : submit,
    }) as const;

  return { field, submit, getValues: form.getValues, isDirty, isBusy, error };
}
