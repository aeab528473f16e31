import { orderBy } from 'es-toolkit/array/orderBy';
import { useEffect, useState } from 'react';
import { accountApi } from '@/domain/account/api';
import { watchOwnDevices, type SignedInDevice } from '@/services/account/documents';
import { useAttempt } from '../useAttempt';
import { useConfirm } from '../useOverlays';
import { useSession } from '../useSession';

export function useDevices() {
  const session = useSession();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const [devices, setDevices] = useState<SignedInDevice[]>([]);
  useEffect(() => watchOwnDevices(session, setDevices), [session]);

  const ask = (title: string) =>
    confirm({
      title,
      message: 'Your chats are erased there, along with any message that has not been sent yet.',
      confirmLabel: 'Sign out',
      danger: true,
    });

  const others = devices.filter(({ id }) => id !== session.deviceId);
  return {
    thisDevice: devices.find(({ id }) => id === session.deviceId),
    others: orderBy(others, ['lastSeenAt'], ['desc']),
    async signOut({ id, name }: SignedInDevice) {
      if (!(await ask(`Sign out ${name}?`))) return;
      await attempt(session.call(accountApi.signOutDevice, { deviceId: id }), 'Signed out there.');
    },
    async signOutOthers() {
      if (!(await ask('Sign out everywhere else?'))) return;
      await attempt(
        session.call(accountApi.signOutOtherDevices, {}),
        'Signed out everywhere else.',
      );
    },
  };
}
