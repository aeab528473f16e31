import { useQuery } from '@tanstack/react-query';
import { selectIsForeground } from '@/features/device/slice';
import { useAction } from '../useAction';
import { useAdapters } from '../useClient';
import { useLiveState } from '../useLiveState';

/** Looks again whenever the app returns, as it does from the system's settings. */
export function useNotificationPermission() {
  const { notificationTray, openSystemSettings } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['push', 'permission'],
    queryFn: notificationTray.permission,
    enabled: useLiveState(selectIsForeground),
  });
  const allow = useAction(() =>
    (permission === 'blocked' ? openSystemSettings() : notificationTray.ask()).finally(refetch),
  );
  return { permission, allow };
}
