import { partition } from 'es-toolkit';
import { Timestamp, type QueryDocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import type { DeviceStanding } from '@/domain/account/device';
import type { MemberContext } from '../core/caller';
import { updateIfExists } from '../core/documents';
import type { Context, Server } from '../core/server';
import { sha256 } from '../core/sha256';
import { validSinceOfEach } from './authUsers';
import { devices, lapsedDevices } from './records';

/** Others may learn a device's id, but only the device itself knows the key behind it. */
export const deviceIdOf = (deviceKey: string) => sha256(deviceKey).slice(0, 32);

/** Signs a device out but lets it keep its data, unless it was admitted at or after `spareFrom`. */
function lapse({ db }: Server, deviceId: string, spareFrom = Infinity): Promise<void> {
  const ref = devices(db).doc(deviceId);
  return db.runTransaction(async (transaction) => {
    const device = (await transaction.get(ref)).data();
    if (!device || device.admittedAt.toMillis() >= spareFrom) return;
    transaction.delete(ref).set(lapsedDevices(db).doc(deviceId), { uid: device.uid });
  });
}

/**
 * Lapses the devices that were admitted before their member's latest change of password, and gives
 * the rest. The server is not told of a reset by link, so it has to look.
 */
export async function dropStaleDevices<Found extends QueryDocumentSnapshot>(
  server: Server,
  found: Found[],
): Promise<Found[]> {
  const since = await validSinceOfEach(
    server.auth,
    found.map((each) => each.get('uid')),
  );
  const [standing, stale] = partition(
    found,
    (each) => each.get('admittedAt').toMillis() >= since(each.get('uid')),
  );
  await Promise.all(stale.map((each) => lapse(server, each.id, since(each.get('uid')))));
  return standing;
}

export async function dropStaleDevicesOf(server: Server, uid: string) {
  return dropStaleDevices(server, (await devices(server.db).where('uid', '==', uid).get()).docs);
}

export function lapseDevice(context: Context, { deviceKey }: { deviceKey: string }): Promise<void> {
  return lapse(context, deviceIdOf(deviceKey));
}

/** Signs out every device, lapsed ones too, but `keptId`. It reads, so it precedes other writes. */
export async function signOutDevices(
  { db }: Server,
  transaction: Transaction,
  uid: string,
  keptId?: string,
): Promise<void> {
  const admitted = await transaction.get(devices(db).where('uid', '==', uid));
  const lapsed = await transaction.get(lapsedDevices(db).where('uid', '==', uid));
  for (const { id, ref } of [...admitted.docs, ...lapsed.docs]) {
    if (id !== keptId) transaction.delete(ref);
  }
}

export async function signOutOtherDevices(context: MemberContext): Promise<void> {
  const { db, uid, deviceId } = context;
  await db.runTransaction((transaction) => signOutDevices(context, transaction, uid, deviceId));
}

export async function signOutDevice(
  { db, uid }: MemberContext,
  { deviceId }: { deviceId: string },
): Promise<void> {
  const device = await devices(db).doc(deviceId).get();
  if (device.data()?.uid === uid) await device.ref.delete();
}

export async function strikeOffDevice(
  { db }: Context,
  { deviceKey }: { deviceKey: string },
): Promise<void> {
  const id = deviceIdOf(deviceKey);
  await db.batch().delete(devices(db).doc(id)).delete(lapsedDevices(db).doc(id)).commit();
}

export async function deviceStanding(
  { db }: Context,
  { deviceId }: { deviceId: string },
): Promise<DeviceStanding> {
  if ((await devices(db).doc(deviceId).get()).exists) return 'admitted';
  return (await lapsedDevices(db).doc(deviceId).get()).exists ? 'lapsed' : 'signedOut';
}

export function checkIn({ db, deviceId, now }: MemberContext): Promise<void> {
  return updateIfExists(devices(db).doc(deviceId), { lastSeenAt: Timestamp.fromMillis(now) });
}
