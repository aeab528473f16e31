import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { cn } from './cn';
import { Icon } from './Icon';
import { softGrounds, type SoftTone } from './IconDisc';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: SoftTone;
  className?: string;
}

/** A state or a role in a word: "Admin". It takes no press. */
export function Tag({ label, icon, tone = 'accent', className }: Props) {
  return (
    <View
      className={cn(
        'flex-row items-center gap-1 rounded-full px-2.5 py-1',
        softGrounds[tone],
        className,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="micro" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
