import { useState } from 'react';
import type { Local, Visual } from '@/domain/media/types';
import { Refusal } from '@/domain/refusal';
import {
  captureWithCamera,
  pickFromLibrary,
  untilPickerHasGone,
  type Picked,
  type Wanted,
} from '@/services/media/picker';
import { prepare } from '@/services/media/prepare';
import { MAX_VIDEO_SEC } from '@/domain/media/limits';
import { useSession } from '../useSession';
import { usePermission } from './usePermission';
import { useShowError } from '../useShowError';

interface Options extends Partial<Wanted> {
  /** Gets at least one file. Whichever is not sent is the caller's to discard. */
  onPicked: (items: Local<Visual>[]) => void;
}

export function useMediaPicker({
  onPicked,
  avatar = false,
  maxVideoSec = MAX_VIDEO_SEC,
  maxCount = 1,
}: Options) {
  const { adapters, media } = useSession();
  const showError = useShowError();
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const [isPreparing, setIsPreparing] = useState(false);
  const wanted: Wanted = { avatar, maxVideoSec, maxCount };
  const needs = { photo: [camera], video: [camera, microphone] };

  /** One at a time, to spare memory. A refused file does not hold the others back. */
  async function prepareAll(picked: Picked[]) {
    const gone = untilPickerHasGone();
    const ready: Local<Visual>[] = [];
    for (const file of picked.slice(0, maxCount)) {
      await prepare({ ...adapters, drafts: media.drafts }, file, wanted).then(
        (item) => ready.push(item),
        showError,
      );
    }
    // Older Android pickers take no notice of a limit.
    if (picked.length > maxCount) {
      showError(
        new Refusal(
          'invalid-argument',
          `You can send up to ${maxCount} at once. You chose ${picked.length}.`,
        ),
      );
      await Promise.all(picked.slice(maxCount).map(({ uri }) => adapters.files.discard(uri)));
    }
    await gone;
    if (ready.length > 0) onPicked(ready);
  }

  // iOS converts a video after its picker has closed, so the wait begins with the picking.
  function take(picking: Promise<Picked[]>) {
    setIsPreparing(true);
    void picking
      .then(prepareAll)
      .catch(showError)
      .finally(() => setIsPreparing(false));
  }

  async function capture(kind: Visual['kind']) {
    for (const permission of needs[kind]) {
      if (!(await permission.request())) return [];
    }
    return captureWithCamera(kind, wanted);
  }

  return {
    isSetUp: media.isSetUp,
    isPreparing,
    photosOnly: avatar,
    fromLibrary: () => take(pickFromLibrary(wanted)),
    fromCamera: (kind: Visual['kind']) => take(capture(kind)),
  };
}

export type MediaPicker = ReturnType<typeof useMediaPicker>;
