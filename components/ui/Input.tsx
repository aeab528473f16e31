import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { cn } from './cn';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the theme's colours, with no frame. It sets no line height, which iOS misplaces. */
export function Input({ className, ...props }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={`${colors.primary}88`}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn('min-w-0 text-[16px] text-ink outline-none', className)}
      {...props}
    />
  );
}
