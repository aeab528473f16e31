import { getFirestore } from 'firebase-admin/firestore';
import type { MediaEraser } from '@/functions/src/core/server';
import { localUrl } from '../urls';

/** Where the stand-in leaves the secret by which it knows the server. No rule lets a client read it. */
export const SECRET_PATH = 'standIns/media';

export const mediaEraser: MediaEraser = {
  async delete(mediaKey) {
    const secret = await getFirestore().doc(SECRET_PATH).get();
    const response = await fetch(`${localUrl('standIns')}/media/${encodeURIComponent(mediaKey)}`, {
      method: 'DELETE',
      headers: { authorization: `Bearer ${secret.get('secret')}` },
    });
    if (!response.ok) throw new Error(`The media store answered ${response.status}.`);
  },
};
