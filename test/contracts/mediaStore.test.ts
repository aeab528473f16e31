import { mediaEraser } from '@/dev/media/eraser';
import { db } from '@/test/support/admin';
import { admit, randomId } from '@/test/support/client';
import { connectStandIn } from '@/test/support/mediaStore';
import { mediaContract } from './mediaStore';

mediaContract('the local stand-in', {
  eraser: mediaEraser,
  async join() {
    const { uid, deviceId, backend } = await admit({ uid: randomId() });
    return {
      uid,
      store: connectStandIn(backend.getIdToken),
      signOut: () => db.doc(`devices/${deviceId}`).delete(),
    };
  },
});
