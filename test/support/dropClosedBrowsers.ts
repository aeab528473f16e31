import { db } from './admin';

/**
 * The emulator goes on running a closed browser's listeners at every write, and grows slower with
 * each. It lets them go once the rules refuse them, which signing their devices out brings about.
 */
export async function dropClosedBrowsers() {
  const { docs } = await db.collection('devices').where('name', '==', 'Browser').get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
