import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { CODE_LENGTH, readCode } from '@/domain/account/credentials';
import { TextField } from '../ui';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  /** Also runs when the last digit is in, since a number pad has no return key. */
  onSubmitEditing(): void;
}

/** One real input and no `maxLength`, so that autofill and a paste with spaces or words both work. */
export function CodeField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, onSubmitEditing } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function take(text: string) {
    // What is typed or pasted after a whole code is the next attempt.
    const isNextAttempt = value.length === CODE_LENGTH && text.startsWith(value);
    const code = readCode(isNextAttempt ? text.slice(CODE_LENGTH) : text);
    onChange(code);
    if (code.length === CODE_LENGTH) onSubmitEditing();
  }

  return (
    <TextField
      ref={ref}
      label="Code"
      value={value}
      error={error?.message}
      autoFocus
      autoComplete="one-time-code"
      keyboardType="number-pad"
      placeholder={'•'.repeat(CODE_LENGTH)}
      inputClassName="text-center text-[28px] font-bold tracking-[8px]"
      onChangeText={take}
      onSubmitEditing={onSubmitEditing}
    />
  );
}
