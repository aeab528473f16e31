import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { cn } from './cn';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Without one, nothing is drawn. */
  message?: string | null;
  className?: string;
}

export function InlineError({ message, className }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className={cn('flex-row gap-1.5', className)}>
      <View className="pt-0.5">
        <Icon icon={CircleAlert} tone="danger" size={16} />
      </View>
      <Text variant="note" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
