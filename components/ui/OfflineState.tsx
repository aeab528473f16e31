import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState } from './EmptyState';

export function OfflineState() {
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title="You're offline."
      message="Check your Wi-Fi or mobile data. This comes back by itself."
    />
  );
}
