import { useSelected } from '../useSelected';
import { useSession } from '../useSession';

/** From 0 to 1, and 0 while the upload waits for its turn or for the network. */
export function useUploadProgress(mediaKey: string): number {
  return useSelected(useSession().media.uploadProgress, (progress) => progress[mediaKey] ?? 0);
}
