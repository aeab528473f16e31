import { Refusal } from '../refusal';
import type { Visual } from './types';

export const MB = 1_000_000;

export const MAX_BYTES = { photo: 15 * MB, video: 100 * MB };
export const MAX_VIDEO_SEC = 3 * 60;
export const MAX_VOICE_SEC = 15 * 60;

function spellDuration(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const rest = seconds % 60;
  return [minutes > 0 && `${minutes} min`, rest > 0 && `${rest} s`].filter(Boolean).join(' ');
}

/** Rounds up, so that a file just over the limit does not seem to meet it. */
const spellSize = (bytes: number) => `${Math.ceil(bytes / (MB / 10)) / 10} MB`;

/** A recording that was stopped at a limit runs a few frames past it, so lengths are rounded. */
export function wholeSeconds(seconds: number): number {
  return Math.max(1, Math.round(seconds));
}

export function checkSize(kind: Visual['kind'], bytes: number): void {
  if (bytes <= MAX_BYTES[kind]) return;
  throw new Refusal(
    'invalid-argument',
    `A ${kind} can be up to ${spellSize(MAX_BYTES[kind])}. This one is ${spellSize(bytes)}.`,
  );
}

export function checkVideoLength(durationSec: number, maxSec: number): void {
  if (durationSec <= maxSec) return;
  throw new Refusal(
    'invalid-argument',
    `A video can be up to ${spellDuration(maxSec)} long. This one is ${spellDuration(durationSec)}.`,
  );
}
