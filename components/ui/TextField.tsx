import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { Counter } from './Counter';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'secureTextEntry'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** Hides the text, behind a button that reveals it. */
  password?: boolean;
  /** Shows a counter. Text past the limit is kept, for the form's schema to refuse. */
  limit?: number;
  inputClassName?: string;
}

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  error,
  hint,
  password,
  limit,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View className={cn('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-3 px-1">
        <Text aria-hidden variant="label" className="shrink">
          {label}
        </Text>
        {limit !== undefined && <Counter text={props.value ?? ''} limit={limit} />}
      </View>
      <View
        className={cn(
          'flex-row items-center rounded-control border border-line bg-card',
          focused && 'border-primary',
          error && 'border-danger',
        )}
      >
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={password && !revealed}
          className={cn(
            'min-h-[52px] flex-1 px-4 py-3.5',
            props.multiline && 'max-h-64 min-h-32',
            inputClassName,
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...(password && verbatim)}
          {...props}
        />
        {password && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide characters' : 'Show characters'}
            tone="muted"
            className="mr-1"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <InlineError message={error} className="px-1" />
      {hint && !error ? (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
