import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from './Banner';

/** Drawn only while the app is offline. */
export function OfflineBanner({ className }: { className?: string }) {
  if (useIsOnline()) return null;
  return <Banner icon={WifiOff} tone="warning" message="You're offline." className={className} />;
}
