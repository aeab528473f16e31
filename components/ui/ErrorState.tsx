import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message: string;
  onRetry?: () => void;
  className?: string;
}

export function ErrorState({ title = "That didn't load", onRetry, ...props }: Props) {
  useAnnouncement(props.message);
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      action={onRetry && { label: 'Try again', onPress: () => onRetry() }}
      {...props}
    />
  );
}
