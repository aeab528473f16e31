import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { cn } from './cn';
import { Icon } from './Icon';

export const softGrounds = {
  accent: 'bg-tint',
  muted: 'bg-sunken',
  danger: 'bg-danger-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
};

export type SoftTone = keyof typeof softGrounds;

interface Props {
  icon: LucideIcon;
  tone?: SoftTone;
  size?: number;
}

export function IconDisc({ icon, tone = 'accent', size = 40 }: Props) {
  return (
    <View
      className={cn('items-center justify-center rounded-full', softGrounds[tone])}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} tone={tone} size={Math.round(7 + size / 3)} />
    </View>
  );
}
