/** What one end tells the other of itself, since silence and darkness explain nothing. */
export interface Presence {
  isMuted: boolean;
  isCameraOn: boolean;
}

/** `callLogs/{callId}/signals/{id}` */
export type Signal<Time> = { authorId: string } & (
  | { kind: 'transport'; number: number; payload: string }
  | ({ kind: 'presence' } & Presence)
  /** A sign of life. It is written only while media gets through, so it speaks for both ends. */
  | { kind: 'pulse'; at: Time }
);

export const signalsPath = (callId: string) => `callLogs/${callId}/signals`;
