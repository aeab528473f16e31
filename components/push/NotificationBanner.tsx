import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/push/useNotificationPermission';
import { useSession } from '@/hooks/useSession';

/** Draws nothing while the system lets Morrow notify. */
export function NotificationBanner() {
  const { push } = useSession();
  const { permission = 'granted', allow } = useNotificationPermission();
  if (!push.isSetUp || permission === 'granted') return null;

  return (
    <Banner
      icon={BellOff}
      tone="warning"
      message="Notifications are off, so you may miss messages and calls."
      action={{
        label: permission === 'blocked' ? 'Allow in Settings' : 'Turn on',
        onPress: () => allow.run(),
      }}
    />
  );
}
