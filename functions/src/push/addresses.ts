import { chunk, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { dropStaleDevices } from '../account/devices';
import type { MemberContext } from '../core/caller';
import { typedCollection } from '../core/collection';
import type { Context } from '../core/server';

/** The most values that an `in` filter takes. */
const MEMBERS_PER_QUERY = 30;

/** The address is kept on the device's record, so that signing the device out removes it. */
const devices = ({ db }: Context) =>
  typedCollection<{ uid: string; pushAddress?: string }>(db, 'devices');

export async function registerAddress(context: MemberContext, { address }: { address: string }) {
  const { db, deviceId } = context;
  const holders = await devices(context).where('pushAddress', '==', address).get();
  const batch = db.batch().update(devices(context).doc(deviceId), { pushAddress: address });
  // A sign-out with no network leaves its record behind, still holding this phone's address.
  for (const { id, ref } of holders.docs) {
    if (id !== deviceId) batch.update(ref, { pushAddress: FieldValue.delete() });
  }
  await batch.commit();
}

export async function addressesOf(context: Context, uids: string[]) {
  const answers = await Promise.all(
    chunk(uniq(uids), MEMBERS_PER_QUERY).map((some) =>
      devices(context).where('uid', 'in', some).get(),
    ),
  );
  const registered = answers.flatMap(({ docs }) => docs).filter((each) => each.data().pushAddress);
  return (await dropStaleDevices(context, registered)).flatMap((device) => {
    const { uid, pushAddress } = device.data();
    return pushAddress ? { uid, address: pushAddress } : [];
  });
}
