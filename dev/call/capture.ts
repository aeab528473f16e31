import { oneAtATime } from '@/utils/oneAtATime';

/** Holds a microphone or a camera. A phone opens one camera at a time, so the last goes first. */
export function createCapture(release: (stream: MediaStream) => void) {
  const inTurn = oneAtATime();
  let held: MediaStream | null = null;
  let isClosed = false;

  function letGo() {
    if (held) release(held);
    held = null;
  }

  return {
    /** Gives null if nothing was asked for, or if it was closed meanwhile. */
    open: (constraints: MediaStreamConstraints | null) =>
      inTurn(async () => {
        letGo();
        if (constraints && !isClosed) held = await navigator.mediaDevices.getUserMedia(constraints);
        if (isClosed) letGo();
        return held;
      }),
    close() {
      isClosed = true;
      letGo();
    },
  };
}
