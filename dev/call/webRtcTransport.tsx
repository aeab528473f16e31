import { once } from 'es-toolkit';
import type { ComponentType } from 'react';
import { useObservable } from '@/hooks/useObservable';
import type {
  CallConnection,
  CallTransport,
  CallVideoProps,
  ConnectOptions,
} from '@/services/call/callTransport';
import { createObservable } from '@/utils/observable';
import { createCapture } from './capture';
import { openPeer } from './peer';

export interface PictureProps extends Omit<CallVideoProps, 'side'> {
  stream: MediaStream;
}

/** What the WebRTC standard leaves to the browser or the phone. */
interface Host {
  Picture: ComponentType<PictureProps>;
  release(stream: MediaStream): void;
  startSound(): {
    /** Only where the peer's sound does not play by itself. */
    play?(stream: MediaStream): void;
    setSpeakerOn(isOn: boolean): void;
    stop(): void;
  };
}

const FACING_MODES = { front: 'user', back: 'environment' };
const PICTURE = { width: 640, height: 480, frameRate: 30 };

export function webRtcTransport({ Picture, release, startSound }: Host): CallTransport {
  const pictures = {
    self: createObservable<MediaStream | null>(null),
    peer: createObservable<MediaStream | null>(null),
  };

  function connect(options: ConnectOptions): CallConnection {
    const sound = startSound();
    const microphone = createCapture(release);
    const camera = createCapture(release);
    const peer = openPeer(options, (track) => {
      if (track.kind === 'video') pictures.peer.set(new MediaStream([track]));
      else sound.play?.(new MediaStream([track]));
    });
    // It stays open while muted: a phone may not open it again from the background.
    const openMicrophone = once(() => microphone.open({ audio: true }));

    return {
      receive: peer.receive,
      setSpeakerOn: sound.setSpeakerOn,
      async setMicrophoneOn(isOn) {
        const [track] = (await openMicrophone())?.getTracks() ?? [];
        if (!track) return;
        track.enabled = isOn;
        await peer.setTrack('audio', track);
      },
      async setCamera(facing) {
        pictures.self.set(null);
        const stream = await camera.open(
          facing && { video: { ...PICTURE, facingMode: FACING_MODES[facing] } },
        );
        pictures.self.set(stream);
        await peer.setTrack('video', stream?.getTracks()[0] ?? null);
      },
      close() {
        const received = pictures.peer.get();
        if (received) release(received);
        pictures.self.set(null);
        pictures.peer.set(null);
        peer.close();
        microphone.close();
        camera.close();
        sound.stop();
      },
    };
  }

  function Video({ side, ...look }: CallVideoProps) {
    const stream = useObservable(pictures[side]);
    return stream && <Picture stream={stream} {...look} />;
  }

  return { connect, Video };
}
