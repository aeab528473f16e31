import type { LucideIcon } from 'lucide-react-native';
import type { PressableProps } from 'react-native';
import { buttonLooks, type ButtonVariant } from './buttonLooks';
import { cn } from './cn';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const sizes = {
  regular: { box: 'min-h-[52px] gap-2 rounded-control px-5 py-3', text: 'strong', icon: 20 },
  small: { box: 'min-h-11 gap-1.5 rounded-full px-4 py-2', text: 'label', icon: 16 },
} as const;

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof sizes;
  icon?: LucideIcon;
  /** Shows a spinner and takes no further press. */
  busy?: boolean;
}

/** What a part needs in order to draw a button of its own. */
export interface Action extends Pick<Props, 'label' | 'icon' | 'busy' | 'disabled' | 'aria-label'> {
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  className,
  ...props
}: Props) {
  const { ground, tone } = buttonLooks[variant];
  const measures = sizes[size];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(
        'flex-row items-center justify-center',
        measures.box,
        ground,
        busy && 'opacity-80',
        className,
      )}
      {...props}
    >
      {busy && <Spinner aria-hidden tone={tone} />}
      {!busy && icon && <Icon icon={icon} tone={tone} size={measures.icon} />}
      <Text variant={measures.text} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
