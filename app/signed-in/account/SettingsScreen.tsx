import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { AccountRows } from '@/components/account/AccountRows';
import { AppRows } from '@/components/account/AppRows';
import { OwnProfile } from '@/components/account/OwnProfile';
import { NotificationBanner } from '@/components/push/NotificationBanner';
import { FormScreen, LinkRow, OfflineBanner, RowGroup, ScreenHeader } from '@/components/ui';
import { useSignOut } from '@/hooks/account/useSignOut';
import { usePerson } from '@/hooks/people/usePerson';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const me = usePerson(useSession().uid);
  const signOut = useSignOut();

  return (
    <FormScreen header={<ScreenHeader title="Settings" />} contentClassName="gap-5">
      <OwnProfile me={me} />
      <OfflineBanner />
      <NotificationBanner />
      <AccountRows me={me} />
      <AppRows />
      <RowGroup>
        <LinkRow icon={LogOut} label="Sign out" onPress={signOut} />
        <LinkRow
          icon={Trash}
          label="Delete account"
          danger
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </FormScreen>
  );
}
