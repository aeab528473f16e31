import { LOOPBACK } from '@/dev/addresses';
import { standInMediaStore } from '@/dev/media/client';
import { putFile } from '@/dev/media/node/putFile';
import { admit, randomId } from './client';

export const connectStandIn = standInMediaStore(LOOPBACK, putFile);

/** What any member who knew the key could fetch, or null if the store does not hold it. */
export async function storedBytes(mediaKey) {
  const reader = await admit({ uid: randomId() });
  try {
    const response = await fetch(await connectStandIn(reader.backend.getIdToken).getUrl(mediaKey));
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    if (error.code === 'not-found') return null;
    throw error;
  } finally {
    await reader.stop();
  }
}

export const isStored = async (mediaKey) => (await storedBytes(mediaKey)) !== null;
