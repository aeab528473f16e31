import { useSyncExternalStore } from 'react';
import { useSession } from '../useSession';

/** From 0 to 1, and 0 while the upload waits for its turn or for the network. */
export function useUploadProgress(mediaKey: string): number {
  const { subscribe, get } = useSession().media.uploadProgress;
  return useSyncExternalStore(subscribe, () => get()[mediaKey] ?? 0);
}
