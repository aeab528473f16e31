import { delay, sumBy } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { SECOND } from '@/domain/time';
import { seededRandom } from '../chatContent';
import { openLab } from '../chatLab';
import { until } from '../chatLab/until';
import { doAside, send } from './actions';
import { audit } from './audit';
import { FAULTS } from './faults';
import { createWorld } from './world';

// The SDK would log every connection that is cut.
setLogLevel('silent');

/** Longer than a phone's longest pause between two tries. */
const SETTLING_TIME = 48 * SECOND;

/** Members wait a little for their phones, or all the sending would be over before the first fault is. */
const MOST_BACKLOG = 6;

const backlogOf = ({ phone }) =>
  phone.chat.inbox.get().chats.filter((chat) => chat.lastMessage?.state === 'queued').length;

async function play(world, { messages, messagesPerFault }) {
  const { devices, pick, random } = world;
  const kinds = Object.keys(FAULTS);
  const offset = Math.floor(random() * kinds.length);
  const faults = [];

  while (world.attempts.length < messages) {
    const device = pick(devices);
    if (world.attempts.length >= faults.length * messagesPerFault) {
      await device.trouble;
      const kind = kinds[(offset + faults.length) % kinds.length];
      faults.push(kind);
      device.trouble = FAULTS[kind](world, device, 50 + random() * 400);
      world.underWay.push(device.trouble);
    } else {
      await until(() => !device.phone.signal.aborted);
      void send(world, device);
      if (random() < 0.3) doAside(world, device);
    }
    await delay(sumBy(devices, backlogOf) > MOST_BACKLOG ? 100 : 10);
  }
  await Promise.all(world.underWay);
  return faults;
}

/** Gives what is still wrong when the time is up. */
async function settle(world) {
  const deadline = Date.now() + SETTLING_TIME;
  // A stream that the emulator has garbled can also fall silent, which no relay notices.
  const reconnecting = setInterval(
    () => world.devices.forEach(({ relay }) => relay.mend()),
    10 * SECOND,
  );
  let unsettled;
  do {
    await delay(400);
    unsettled = await audit(world);
  } while (unsettled.length > 0 && Date.now() < deadline);
  clearInterval(reconnecting);
  return unsettled;
}

/**
 * Plays one world through, and audits it once the faults have ended. The seed fixes who does what
 * and which faults strike; how those interleave with the emulator differs from run to run.
 */
export async function simulate({ seed, ...size }) {
  const lab = await openLab();
  const world = await createWorld(lab, seededRandom(seed));
  await lab.runTriggers(async (run) => {
    const { triggerDelay } = world;
    await (triggerDelay
      ? Promise.all([1, 1, 2].map((times) => delay(times * triggerDelay).then(run)))
      : run());
  });

  const faults = await play(world, size);
  const unsettled = await settle(world);

  await Promise.all(world.devices.map(({ phone }) => phone.kill()));
  await Promise.all(world.underWay);
  world.devices.forEach(({ relay }) => relay.close());
  await lab.close();
  return { attempts: world.attempts, faults, violations: [...world.violations, ...unsettled] };
}
