import { ValidationError } from 'yup';

export type RefusalCode =
  | 'invalid-argument'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'unavailable'
  | 'internal';

/** A refusal as it crosses the wire. */
export interface RefusalDetails {
  code: RefusalCode;
  message: string;
  field?: string;
}

/** A "no" whose message is written for the member. `field` names the input at fault. */
export class Refusal extends Error implements RefusalDetails {
  override name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export function unreachable(): Refusal {
  return new Refusal('unavailable', "Can't reach Morrow. Check your connection and try again.");
}

/** Whether an error is a fault in Morrow, as opposed to an answer that it meant to give. */
export function isFault(error: unknown): boolean {
  return !(error instanceof Refusal || error instanceof ValidationError);
}

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ValidationError) {
    return new Refusal('invalid-argument', error.message, error.path);
  }
  return new Refusal('internal', 'Something went wrong. Please try again.');
}

/** A sentence to show for any error. A fault's own text never reaches the screen. */
export function describeError(error: unknown): string {
  return toRefusal(error).message;
}
