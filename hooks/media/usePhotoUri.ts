import { useMediaUri } from './useMediaUri';

/** The photo under a media key, once it is on this device. */
export function usePhotoUri(mediaKey: string | null | undefined): string | undefined {
  return useMediaUri(mediaKey ? { kind: 'photo', mediaKey } : null).uri;
}
