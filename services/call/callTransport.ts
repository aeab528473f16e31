import type { ComponentType } from 'react';

export type Facing = 'front' | 'back';

export interface ConnectOptions {
  /** The caller's end is opened as the call starts to ring, and the callee's on Accept. */
  isCaller: boolean;
  /** Hands up to 30,000 bytes to the other end's `receive`: once, in order, and perhaps late. */
  send(signal: string): void;
  /** Tells whether media can get through. Mending a broken link is the transport's own job. */
  onLink(isUp: boolean): void;
  /** The connection cannot go on. */
  onError(error: unknown): void;
}

/** One end of a call. It begins with microphone, camera and speaker off. */
export interface CallConnection {
  receive(signal: string): void;
  /** Rejects if the microphone cannot be opened. */
  setMicrophoneOn(isOn: boolean): Promise<void>;
  /** Null releases the camera. Rejects if it cannot be opened, and then leaves it off. */
  setCamera(facing: Facing | null): Promise<void>;
  setSpeakerOn(isOn: boolean): void;
  /** Releases microphone and camera, even those still opening. No callback runs afterwards. */
  close(): void;
}

export interface CallVideoProps {
  side: 'self' | 'peer';
  mirrored?: boolean;
  /** It lies over the other picture. */
  inset?: boolean;
}

/** Carries the sound and picture of one call at a time. */
export interface CallTransport {
  /** Until it is closed, the connection plays the peer's sound, in the background too. */
  connect(options: ConnectOptions): CallConnection;
  /** Fills its parent with a picture of the open connection. */
  Video: ComponentType<CallVideoProps>;
}
