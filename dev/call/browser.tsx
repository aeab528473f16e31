import { useEffect, useRef } from 'react';
import { webRtcTransport, type PictureProps } from './webRtcTransport';

/** A computer has no earpiece, so with the speaker off it only plays more softly. */
const EARPIECE_VOLUME = 0.5;

function Picture({ stream, mirrored }: PictureProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);

  const scale = mirrored ? '-1 1' : '1';
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', scale }}
    />
  );
}

export const createCallTransport = () =>
  webRtcTransport({
    Picture,
    release: (stream) => stream.getTracks().forEach((track) => track.stop()),
    startSound() {
      const audio = new Audio();
      audio.autoplay = true;
      return {
        play: (stream) => (audio.srcObject = stream),
        setSpeakerOn: (isOn) => (audio.volume = isOn ? 1 : EARPIECE_VOLUME),
        stop: () => (audio.srcObject = null),
      };
    },
  });
