import { View } from 'react-native';
import { buttonLooks, type ButtonVariant } from './buttonLooks';
import { cn } from './cn';
import { Text } from './Text';

interface Props {
  /** At zero, nothing is drawn. */
  count: number;
  /** What a screen reader says in place of the bare number: "3 unread". */
  label?: string;
  variant?: ButtonVariant;
  className?: string;
}

export function Badge({ count, label, variant = 'primary', className }: Props) {
  if (count <= 0) return null;
  const { ground, tone } = buttonLooks[variant];
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      className={cn(
        'min-h-[22px] min-w-[22px] items-center justify-center rounded-full px-1.5',
        ground,
        className,
      )}
    >
      <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.5} className="font-bold">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
