import { Refusal } from '../refusal';
import type { Visual } from './types';

export function notSetUp(): Refusal {
  return new Refusal('failed-precondition', "Photos, videos and voice notes aren't set up.");
}

export function unreadable(kind: Visual['kind']): Refusal {
  const formats = kind === 'photo' ? 'a JPEG or PNG' : 'an MP4 or MOV';
  return new Refusal('invalid-argument', `Morrow can't read this ${kind}. Try ${formats} file.`);
}

/** On iOS, any other player or recorder would take the microphone away from the call. */
export function notDuringCall(): Refusal {
  return new Refusal('failed-precondition', 'Videos and voice notes are off during a call.');
}
