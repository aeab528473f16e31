import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSession } from '@/hooks/useSession';
import type { SignedInDevice } from '@/services/account/documents';
import { formatTimeAgo } from '@/utils/dates';
import { IconButton, IconDisc, Row } from '../ui';

interface Props {
  device: SignedInDevice;
  /** Left out for the device in the member's hand. */
  onSignOut?(): void;
}

export function DeviceRow({ device: { name, lastSeenAt }, onSignOut }: Props) {
  const { clock } = useSession();
  return (
    <Row
      leading={<IconDisc icon={Smartphone} tone={onSignOut ? 'muted' : 'success'} />}
      title={name}
      subtitle={onSignOut ? `Last opened: ${formatTimeAgo(lastSeenAt, clock.now())}` : 'Active now'}
      actions={
        onSignOut && (
          <IconButton
            icon={LogOut}
            label={`Sign out ${name}`}
            variant="dangerSoft"
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
