import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';

const TAKEN = {
  username: 'That username is taken. Try another.',
  contact: 'This e-mail or phone already has an account.',
};

/** Refuses a username or contact that anyone but `uid` holds. */
export function requireFree(field: keyof typeof TAKEN, claim: DocumentSnapshot, uid?: string) {
  if (claim.exists && claim.get('uid') !== uid) {
    throw new Refusal('already-exists', TAKEN[field], field);
  }
}
