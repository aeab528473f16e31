import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner, useToast } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import { useNotificationPermission } from '@/hooks/push/useNotificationPermission';
import { useSession } from '@/hooks/useSession';

/** Draws nothing while the system lets Morrow notify. */
export function NotificationBanner({ className }: { className?: string }) {
  const { push } = useSession();
  const { permission = 'granted', allow } = useNotificationPermission();
  const toast = useToast();
  if (!push.isSetUp || permission === 'granted') return null;

  return (
    <Banner
      icon={BellOff}
      tone="warning"
      message="Notifications are off, so you may miss messages and calls."
      className={className}
      action={{
        label: permission === 'blocked' ? 'Allow in Settings' : 'Turn on',
        onPress: () =>
          allow.mutate(undefined, { onError: (error) => toast(describeError(error), 'error') }),
      }}
    />
  );
}
