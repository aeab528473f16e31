import { string } from 'yup';
import type { Showable } from './types';

const MEDIA_KEY = /^([A-Za-z0-9][\w-]{0,127})_[0-9a-f]{32}$/;

export const mediaKeySchema = string().matches(MEDIA_KEY, "That file isn't valid.");

export function mediaKeyFor(uid: string, randomId: string): string {
  return `${uid}_${randomId}`;
}

/** The uid of the member who may put and delete this key, or null if it is no key. */
export function uploaderOf(mediaKey: string): string | null {
  return MEDIA_KEY.exec(mediaKey)?.[1] ?? null;
}

/** What tells one file from another on a screen. */
export const idOf = (media: Showable): string => ('uri' in media ? media.uri : media.mediaKey);
