import { useMutation, useQuery } from '@tanstack/react-query';
import { selectIsForeground } from '@/features/device/slice';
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
  const allow = useMutation({
    mutationFn: () => (permission === 'blocked' ? openSystemSettings() : notificationTray.ask()),
    onSettled: () => refetch(),
  });
  return { permission, allow };
}
