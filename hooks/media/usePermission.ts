import { useQuery, useQueryClient } from '@tanstack/react-query';
import { SECOND } from '@/domain/time';
import { permissions, type PermissionKind } from '@/services/media/permissions';
import { useAdapters } from '../useClient';
import { useShowError } from '../useShowError';

export function usePermission(kind: PermissionKind) {
  const { openSystemSettings } = useAdapters();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const queryKey = ['permission', kind];
  const { data: status } = useQuery({
    queryKey,
    queryFn: async () => (await permissions[kind].check()).status,
    // The system does not tell an app that it has been allowed.
    refetchInterval: ({ state }) => state.data === 'denied' && SECOND,
  });

  /** Prompts, if the system still will. */
  async function request() {
    const current = await permissions[kind].check();
    const answer = current.granted ? current : await permissions[kind].request();
    queryClient.setQueryData(queryKey, answer.status);
    return answer.granted;
  }

  return {
    isGranted: status === 'granted',
    isBlocked: status === 'denied',
    request,
    // Android asks a second time, and again after "Only this time", which spares the trip.
    openSettings: () =>
      void request()
        .then((isGranted) => (isGranted ? undefined : openSystemSettings()))
        .catch(showError),
  };
}
