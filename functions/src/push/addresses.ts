import { chunk, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { dropStaleDevices } from '../account/devices';
import { devices } from '../account/records';
import type { MemberContext } from '../core/caller';
import type { Context } from '../core/server';

/** The most values that an `in` filter takes. */
const MEMBERS_PER_QUERY = 30;

export async function registerAddress(
  { db, deviceId }: MemberContext,
  { address }: { address: string },
) {
  const holders = await devices(db).where('pushAddress', '==', address).get();
  const batch = db.batch().update(devices(db).doc(deviceId), { pushAddress: address });
  // A sign-out with no network leaves its record behind, still holding this phone's address.
  for (const { id, ref } of holders.docs) {
    if (id !== deviceId) batch.update(ref, { pushAddress: FieldValue.delete() });
  }
  await batch.commit();
}

export async function addressesOf(context: Context, uids: string[]) {
  const answers = await Promise.all(
    chunk(uniq(uids), MEMBERS_PER_QUERY).map((some) =>
      devices(context.db).where('uid', 'in', some).get(),
    ),
  );
  const registered = answers.flatMap(({ docs }) => docs).filter((each) => each.data().pushAddress);
  return (await dropStaleDevices(context, registered)).flatMap((device) => {
    const { uid, pushAddress } = device.data();
    return pushAddress ? { uid, address: pushAddress } : [];
  });
}
