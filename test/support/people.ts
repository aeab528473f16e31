import { block as storeBlock, unblock as liftBlock } from '@/functions/src/people/blocks';
import { takeStep } from '@/functions/src/people/requests';
import { serverContext } from './admin';

const as = async ({ uid }) => ({ ...(await serverContext()), uid });

export async function sendRequest(from, to) {
  await takeStep(await as(from), 'request', to.uid);
}

export async function connect(a, b) {
  await sendRequest(a, b);
  await takeStep(await as(b), 'accept', a.uid);
}

export async function disconnect(a, b) {
  await takeStep(await as(a), 'end', b.uid);
}

export async function block(blocker, blocked) {
  await storeBlock(await as(blocker), blocked.uid);
}

export async function unblock(blocker, blocked) {
  await liftBlock(await as(blocker), blocked.uid);
}
