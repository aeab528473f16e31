import { selectIsOnline } from '@/features/device/slice';
import { useLiveState } from './useLiveState';

export function useIsOnline(): boolean {
  return useLiveState(selectIsOnline);
}
