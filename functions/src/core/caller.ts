import type { DecodedIdToken } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';
import type { Access } from '@/domain/api';
import { Refusal } from '@/domain/refusal';
import type { Context, Server } from './server';

export interface Callers {
  anyone: { ip: string; uid?: undefined };
  password: { uid: string; token: DecodedIdToken };
  member: { uid: string; deviceId: string };
}

export type MemberContext = Context & Callers['member'];

/** The server acting for a member, at their call or in their place. */
export type ActorContext = Context & { uid: string };

const signedOut = () => new Refusal('unauthenticated', "You're signed out. Sign in again.");

export async function identifyCaller(
  { db }: Server,
  { auth, rawRequest }: CallableRequest,
  access: Access,
): Promise<Callers[Access]> {
  if (access === 'anyone') {
    // Google's front end appends the true address; the earlier entries are the client's own words.
    return { ip: rawRequest.ips.at(-1) ?? rawRequest.ip ?? 'unknown' };
  }
  if (!auth) throw signedOut();
  const { uid, token } = auth;

  if (access === 'password') {
    if (token.firebase.sign_in_provider !== 'password') throw signedOut();
    return { uid, token };
  }

  const deviceId: unknown = token.deviceId;
  if (typeof deviceId !== 'string') throw signedOut();
  const device = await db.doc(`devices/${deviceId}`).get();
  if (device.get('uid') !== uid) throw signedOut();
  return { uid, deviceId };
}
