import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from './Banner';

export function OfflineBanner({ className }: { className?: string }) {
  return <Banner icon={WifiOff} tone="warning" message="You're offline." className={className} />;
}
