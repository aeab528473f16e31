import BellOff from 'lucide-react-native/icons/bell-off';
import { NoticeKindSwitches } from '@/components/push/NoticeKindSwitches';
import { NotificationBanner } from '@/components/push/NotificationBanner';
import { EmptyState, FormScreen, ScreenHeader } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

export function NotificationSettingsScreen() {
  const { push } = useSession();
  return (
    <FormScreen header={<ScreenHeader title="Notifications" />}>
      <NotificationBanner />
      {push.isSetUp ? (
        <NoticeKindSwitches />
      ) : (
        <EmptyState
          icon={BellOff}
          title="Notifications aren't set up."
          message="Open Morrow to see new messages and calls."
        />
      )}
    </FormScreen>
  );
}
