import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { cn } from './cn';
import { IconDisc, type SoftTone } from './IconDisc';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  tone?: SoftTone;
  className?: string;
}

export function EmptyState({ icon, title, message, action, tone, className }: Props) {
  return (
    <View className={cn('items-center gap-4 px-8 py-14', className)}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <View className="w-full max-w-xs gap-1">
        <Text variant="strong" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="note" tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button size="small" className="px-5" {...action} />}
    </View>
  );
}
