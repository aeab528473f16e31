import type { TextStore } from '@/services/account/adapters';
import type { Identity } from '../session/core';

/**
 * A sign-in is `open`, may be `lapsed` with its data kept, and ends by way of `unerased` and
 * `unreported`. Each stage is stored before it is acted on, so a kill or a lost network skips none.
 */
export type Stage = 'open' | 'lapsed' | 'unerased' | 'unreported';

export interface SignIn extends Identity {
  stage: Stage;
}

const STORAGE_KEY = 'account.signIns';

/** The sign-ins of which something is left, on this device or on the server. */
export async function loadSignIns(storage: TextStore, secrets: TextStore) {
  let signIns: SignIn[] = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
  const others = ({ deviceId }: Identity) => signIns.filter((each) => each.deviceId !== deviceId);
  const secretName = ({ deviceId }: Identity) => `device.${deviceId}`;

  async function save(next: SignIn[]) {
    signIns = next;
    await storage.setItem(STORAGE_KEY, JSON.stringify(next));
  }

  return {
    all: () => signIns,
    current: () => signIns.find(({ stage }) => stage === 'open'),
    stageOf: ({ deviceId }: Identity) => signIns.find((each) => each.deviceId === deviceId)?.stage,
    move: ({ uid, deviceId }: Identity, stage: Stage) =>
      save([...others({ uid, deviceId }), { uid, deviceId, stage }]),
    keepKey: (identity: Identity, key: string) => secrets.setItem(secretName(identity), key),
    keyOf: (identity: Identity) => secrets.getItem(secretName(identity)),
    async forget(identity: Identity) {
      await secrets.removeItem(secretName(identity));
      await save(others(identity));
    },
  };
}

export type SignIns = Awaited<ReturnType<typeof loadSignIns>>;
