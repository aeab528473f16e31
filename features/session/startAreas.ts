import { startCalls } from '../call/startCalls';
import { startChat } from '../chat/startChat';
import { followNetwork } from '../device/followNetwork';
import { startFutureLocks } from '../futurelock/startFutureLocks';
import { startLudo } from '../ludo/startLudo';
import { startMedia } from '../media/startMedia';
import { startPeople } from '../people/startPeople';
import { startPush } from '../push/startPush';
import { startStatus } from '../status/startStatus';
import type { SessionCore } from './core';

/** Starts each area, after those that it stands on. None of them waits for the network. */
export async function startAreas(core: SessionCore) {
  followNetwork(core);
  const media = startMedia(core);
  const people = await startPeople(core);
  const chat = await startChat(core, media, people);
  const status = await startStatus(core, media);
  const futureLocks = await startFutureLocks(core, media);
  const ludo = await startLudo(core, media);
  return {
    ...core,
    media,
    people,
    chat,
    status,
    futureLocks,
    ludo,
    calls: startCalls(core),
    push: startPush(core),
  };
}
