import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectCall } from '@/features/call/slice';
import { useAppNavigation } from '../useAppNavigation';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

/** Gives the call while its route is in front, and leaves the route once there is none. */
export function useCallRoute() {
  const { calls } = useSession();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const call = useLiveState(selectCall);
  const isDone = isFocused && !call;

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  useEffect(() => {
    if (!isFocused) return;
    calls?.setMinimised(false);
    return () => calls?.setMinimised(true);
  }, [calls, isFocused]);

  return { call: isFocused ? call : null, minimise: () => navigation.goBack() };
}
