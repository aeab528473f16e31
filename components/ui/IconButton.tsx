import type { LucideIcon } from 'lucide-react-native';
import { View, type PressableProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { buttonLooks, type ButtonVariant } from './buttonLooks';
import { cn } from './cn';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: ButtonVariant;
  tone?: ColorName;
  /** The disc's diameter. The target is never under 44. */
  size?: number;
  filled?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  size = 40,
  filled,
  busy,
  disabled,
  className,
  ...props
}: Props) {
  const look = buttonLooks[variant];
  const color = tone ?? look.tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn('min-h-11 min-w-11 items-center justify-center rounded-full', className)}
      {...props}
    >
      <View
        className={cn('items-center justify-center rounded-full', look.ground)}
        style={{ width: size, height: size }}
      >
        {busy ? (
          <Spinner aria-hidden tone={color} />
        ) : (
          <Icon icon={icon} tone={color} size={12 + size / 4} filled={filled} />
        )}
      </View>
    </Touchable>
  );
}
