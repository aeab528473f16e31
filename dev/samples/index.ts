import { createAccount } from '@/functions/src/account/createAccount';
import { usernameRef } from '@/functions/src/account/records';
import type { Context } from '@/functions/src/core/server';
import { createServer } from '@/functions/src/createServer';
import { takeStep } from '@/functions/src/people/requests';
import '../emulatorEnvironment';
import { serverStandIns } from '../functions/standIns';
import { writeSampleChats } from './chat';
import { sampleFutureLocks } from './futurelock';
import { sampleLudo } from './ludo';
import { SAMPLE_MEMBERS, SAMPLE_PASSWORD } from './members';
import { postSampleStatuses } from './status';

async function findOrCreate(context: Context, username: keyof typeof SAMPLE_MEMBERS) {
  const uid: string | undefined = (await usernameRef(context.db, username).get()).get('uid');
  return (
    uid ??
    createAccount(context, { ...SAMPLE_MEMBERS[username], username, password: SAMPLE_PASSWORD })
  );
}

/** Makes the sample accounts once. Ana knows the three others, who have yet to find each other. */
export async function seedSamples() {
  const server = createServer(serverStandIns);
  const seeded = server.db.doc('dev/samples');
  if ((await seeded.get()).exists) return;

  const context = { ...server, now: await server.clock.now() };
  const ana = await findOrCreate(context, 'ana');

  async function befriendAna(username: keyof typeof SAMPLE_MEMBERS) {
    const friend = await findOrCreate(context, username);
    await takeStep({ ...context, uid: ana }, 'request', friend);
    await takeStep({ ...context, uid: friend }, 'accept', ana);
    await postSampleStatuses({ ...context, uid: friend }, username);
    return friend;
  }
  const ben = await befriendAna('ben');
  const chika = await befriendAna('chika');
  const dara = await befriendAna('dara');

  await writeSampleChats(context, ana, ben, chika);
  await sampleFutureLocks(context, ana, ben);
  await sampleLudo(context, ana, [ben, chika, dara]);
  await seeded.set({});
}
