import { isBlank } from '../text';
import type { Day } from './days';
import type { LockContent } from './lock';

/** A FutureLock that is still being written. Its day is empty until one is chosen. */
export interface Letter extends LockContent {
  recipientId: string;
  day: Day;
}

export interface Draft extends Letter {
  /** The FutureLock's id to be, so that sending again makes no second one. */
  id: string;
  /** Changes with each edit. */
  revision: string;
}

export const hasContent = ({ text, attachment }: LockContent) =>
  !isBlank(text) || attachment !== null;
