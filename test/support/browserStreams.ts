import { SECOND } from '@/domain/time';
import { db } from './admin';

const browserDevices = async () =>
  (await db.collection('devices').where('name', '==', 'Browser').get()).docs;

/**
 * The emulator goes on running a closed browser's listeners at every write, and grows slower with
 * each. It lets them go once the rules refuse them, which signing their devices out brings about.
 */
export async function dropClosedBrowsers() {
  await Promise.all((await browserDevices()).map(({ ref }) => ref.delete()));
}

/**
 * When a write makes the rules refuse one of a client's listeners, the emulator can leave out the
 * mark that ends the update, and the SDK holds back what its other listeners were sent until the
 * next one. Each app listens to its device, so touching that supplies it. Gives the way to stop.
 */
export function keepStreamsMoving() {
  const timer = setInterval(async () => {
    const touches = (await browserDevices()).map(({ ref }) =>
      ref.update({ touchedAt: Date.now() }),
    );
    // A device may have signed out meanwhile.
    await Promise.allSettled(touches);
  }, 3 * SECOND);
  return () => clearInterval(timer);
}
