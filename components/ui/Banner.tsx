import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button, type Action } from './Button';
import { cn } from './cn';
import { Icon } from './Icon';
import { softGrounds, type SoftTone } from './IconDisc';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: SoftTone;
  icon?: LucideIcon;
  action?: Action;
  className?: string;
}

export function Banner({ message, tone = 'accent', icon, action, className }: Props) {
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : null);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      className={cn(
        'flex-row flex-wrap items-center justify-end gap-2 rounded-card px-3.5 py-3',
        softGrounds[tone],
        className,
      )}
    >
      <View className="shrink grow basis-44 flex-row items-center gap-2.5">
        <Icon icon={icon ?? (urgent ? CircleAlert : Info)} tone={tone} size={18} />
        <Text variant="note" tone={tone} className="flex-1 font-medium">
          {message}
        </Text>
      </View>
      {action && (
        <Button variant="neutral" size="small" className="max-w-full bg-card" {...action} />
      )}
    </View>
  );
}
