import { onTestFinished } from 'vitest';
import { server } from '../admin';
import { scratchFirestore } from '../bench/reads';

export const STUCK_FILE = 'stuck';

/** The server on an empty database, with no triggers or timers. It can never delete `STUCK_FILE`. */
export function scratchContext(fields = {}) {
  const db = scratchFirestore();
  onTestFinished(() => db.terminate());
  return {
    ...server,
    db,
    now: Date.now(),
    push: undefined,
    timers: { async schedule() {} },
    media: {
      async delete(key) {
        if (key === STUCK_FILE) throw new Error('The media store refuses.');
      },
    },
    ...fields,
  };
}
