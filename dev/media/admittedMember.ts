import type { Request } from 'express';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';

export const bearerOf = (request: Request) =>
  request.get('authorization')?.replace(/^Bearer /, '') ?? '';

/** The member behind a request to a stand-in. As with the callables, their device must be admitted. */
export async function admittedMember(
  { auth, db }: { auth: Auth; db: Firestore },
  request: Request,
) {
  const token = await auth.verifyIdToken(bearerOf(request)).catch(() => null);
  const deviceId: unknown = token?.deviceId;
  if (token && typeof deviceId === 'string') {
    const device = await db.doc(`devices/${deviceId}`).get();
    if (device.get('uid') === token.uid) return { uid: token.uid, deviceId };
  }
  throw new Refusal('unauthenticated', 'Sign in first.');
}
