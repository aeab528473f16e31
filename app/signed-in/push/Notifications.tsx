import { useEffect } from 'react';
import { useNoticeLinks } from '@/hooks/push/useNoticeLinks';
import { useSession } from '@/hooks/useSession';
import { linking } from '../linking';

/** Stands after the navigator, so that a tap which started the app finds the screens mounted. */
export function Notifications() {
  const { push, adapters, reportError } = useSession();
  useNoticeLinks(linking);

  useEffect(() => {
    if (push.isSetUp) adapters.notificationTray.askOnce().catch(reportError);
  }, [push, adapters, reportError]);

  return null;
}
