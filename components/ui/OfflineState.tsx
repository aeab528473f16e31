import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState } from './EmptyState';

interface Props {
  message?: string;
  className?: string;
}

export function OfflineState({
  message = 'Check your Wi-Fi or mobile data. This comes back by itself.',
  className,
}: Props) {
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title="You're offline."
      message={message}
      className={className}
    />
  );
}
