import { delay } from 'es-toolkit/promise/delay';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerControllerQualityType as Quality,
  VideoExportPreset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Local, Visual } from '@/domain/media/types';
import { Refusal } from '@/domain/refusal';

/** A copy of what the member chose, as the system handed it over. */
export type Picked = Local<Pick<Visual, 'kind'>>;

export interface Wanted {
  /** A small, square photo. */
  avatar: boolean;
  maxVideoSec: number;
  maxCount: number;
}

/** At full quality, an iPhone's recording stays under the size limit for about this long. */
const FULL_QUALITY_SEC = 45;

/** iOS answers while its picker is still sliding away, and until then it shows no other window. */
export const untilPickerHasGone = () => delay(Platform.OS === 'ios' ? 600 : 0);

async function filesFrom(picking: Promise<ImagePickerResult>, failure: string): Promise<Picked[]> {
  const { assets } = await picking.catch(() => {
    throw new Refusal('failed-precondition', failure);
  });
  return (assets ?? []).map(({ uri, type }) => ({
    uri,
    kind: type === 'video' ? 'video' : 'photo',
  }));
}

export function pickFromLibrary({ avatar, maxCount }: Wanted) {
  const picking = launchImageLibraryAsync({
    mediaTypes: avatar ? ['images'] : ['images', 'videos'],
    allowsEditing: avatar,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    // iPhones record HEVC, which not every Android phone plays.
    videoExportPreset: VideoExportPreset.H264_960x540,
  });
  return filesFrom(picking, "That file couldn't be opened. Choose another, or try again.");
}

export function captureWithCamera(kind: Visual['kind'], { avatar, maxVideoSec }: Wanted) {
  const picking = launchCameraAsync({
    mediaTypes: kind === 'photo' ? ['images'] : ['videos'],
    allowsEditing: avatar,
    videoMaxDuration: maxVideoSec,
    videoQuality: maxVideoSec <= FULL_QUALITY_SEC ? Quality.High : Quality.VGA640x480,
  });
  return filesFrom(picking, "The camera isn't available right now.");
}
