import { Refusal } from '@/domain/refusal';
import type { ActorContext } from './caller';

/**
 * A member's ids and media keys start with their uid. Naming another's would take an id that they
 * need, or have their file erased along with the document that names it.
 */
export function requireOwn({ uid }: ActorContext, ...names: (string | null | undefined)[]): void {
  if (names.some((name) => name && !name.startsWith(`${uid}_`))) {
    throw new Refusal('permission-denied', 'You can use only what is your own.');
  }
}
