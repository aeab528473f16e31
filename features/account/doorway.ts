import { accountApi } from '@/domain/account/api';
import type { Admission } from '@/domain/account/device';
import { dropDeviceToken, holdDeviceToken } from '@/services/account/auth';
import { oneAtATime } from '@/utils/oneAtATime';
import type { Identity, Runtime } from '../session/core';
import { openSession, type Ending } from '../session/openSession';
import type { SessionHost } from '../session/sessionHost';
import type { SignIn, SignIns } from './signIns';

/** Takes members in and out, keeping the token, the stored sign-ins and the session in step. */
export function createDoorway(runtime: Runtime, sessions: SessionHost, signIns: SignIns) {
  const { backend, reportError } = runtime;
  const inTurn = oneAtATime();

  /** Trusts what is stored. Firebase checks its token over the network, which can take a minute. */
  const resume = () =>
    inTurn(async () => {
      const current = signIns.current();
      if (current) return sessions.open({ uid: current.uid, deviceId: current.deviceId });
      await sessions.close({ erase: false });
      await dropDeviceToken(backend);
    });

  const enter = ({ uid, deviceId, deviceKey, token }: Admission) =>
    inTurn(async () => {
      const identity = { uid, deviceId };
      await signIns.keepKey(identity, deviceKey);
      await signIns.move(identity, 'unreported');
      await holdDeviceToken(backend, token);
      // What the member's earlier sign-ins kept now belongs to this one.
      for (const earlier of signIns.all().filter((each) => each.uid === uid)) {
        await signIns.move(earlier, 'unreported');
      }
      await signIns.move(identity, 'open');
      await sessions.open(identity);
    }).finally(tidyUp);

  const leave = (identity: Identity, { erase }: Ending) =>
    inTurn(async () => {
      if (signIns.stageOf(identity) !== 'open') return;
      try {
        await signIns.move(identity, erase ? 'unerased' : 'lapsed');
        await sessions.close({ erase });
        if (erase) await signIns.move(identity, 'unreported');
      } finally {
        await dropDeviceToken(backend);
      }
    }).finally(tidyUp);

  /** Only a session knows all that it keeps, and there is room for one at a time. */
  const eraseClosed = (signIn: SignIn) =>
    inTurn(async () => {
      if (signIns.current() || signIns.stageOf(signIn) !== signIn.stage) return;
      const session = await openSession(runtime, signIn);
      await session.close({ erase: true });
      await signIns.move(signIn, 'unreported');
      tidyUp();
    });

  async function settle(signIn: SignIn): Promise<void> {
    const { deviceId, stage } = signIn;
    if (stage === 'open') return;
    if (stage === 'unerased') return eraseClosed(signIn);

    const deviceKey = await signIns.keyOf(signIn);
    if (stage === 'unreported') {
      if (deviceKey) await backend.call(accountApi.strikeOffDevice, { deviceKey });
      return signIns.forget(signIn);
    }

    const standing = await backend.call(accountApi.deviceStanding, { deviceId });
    if (standing === 'signedOut') return eraseClosed(signIn);
    // Or the member's notifications would go on coming to whoever uses the device next.
    if (standing === 'admitted' && deviceKey) {
      await backend.call(accountApi.lapseDevice, { deviceKey });
    }
  }

  /** Goes on with each sign-in that has ended. What needs the network waits for the next time. */
  function tidyUp(): void {
    void inTurn(async () => signIns.all().forEach((each) => settle(each).catch(reportError)));
  }

  return { resume, enter, leave, tidyUp };
}

export type Doorway = ReturnType<typeof createDoorway>;
