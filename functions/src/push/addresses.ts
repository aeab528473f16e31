import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { dropStaleDevices } from '../account/devices';
import { devices } from '../account/records';
import type { MemberContext } from '../core/caller';
import { findAmong, fitsInFilter } from '../core/filters';
import type { Context } from '../core/server';

export async function registerAddress(
  { db, deviceId }: MemberContext,
  { address }: { address: string },
) {
  if (!fitsInFilter(address)) throw new Refusal('invalid-argument', 'That address is too long.');
  const holders = await devices(db).where('pushAddress', '==', address).get();
  const batch = db.batch().update(devices(db).doc(deviceId), { pushAddress: address });
  // A sign-out with no network leaves its record behind, still holding this phone's address.
  for (const { id, ref } of holders.docs) {
    if (id !== deviceId) batch.update(ref, { pushAddress: FieldValue.delete() });
  }
  await batch.commit();
}

export async function addressesOf(context: Context, uids: string[]) {
  const found = await findAmong(devices(context.db), 'uid', uids);
  const registered = found.filter((each) => each.data().pushAddress);
  return (await dropStaleDevices(context, registered)).flatMap((device) => {
    const { uid, pushAddress } = device.data();
    return pushAddress ? { uid, address: pushAddress } : [];
  });
}
