import { fillableDisk, breakableUploads } from '../chatFaults';
import { until } from '../chatLab/until';
import { openRelay } from '../relay';
import { watchTicks } from './ticks';

async function openDevice(world, member, name) {
  const device = {
    name,
    uid: member.uid,
    relay: await openRelay(),
    disk: fillableDisk(),
    failsUploads: false,
  };
  const look = watchTicks(world, device);

  function adopt(phone) {
    phone.chat.inbox.subscribe(() => look(phone.chat.inbox.get().chats));
    device.phone = phone;
  }

  device.restart = async () => adopt(await device.phone.restart());
  const { relay, disk } = device;
  const adapters = breakableUploads(() => device.failsUploads);
  adopt(await world.lab.openPhone(member, { port: relay.port, disk, adapters, sendsFiles: true }));
  await until(() => !device.phone.chat.inbox.get().isLoading);
  return device;
}

/** Four members with two devices each, in three direct chats and a group that the last drifts in and out of. */
export async function createWorld(lab, random) {
  const members = lab.newMembers(4);
  const [admin, ...others] = members;
  await Promise.all(others.map((other) => lab.connect(admin, other)));

  const world = {
    lab,
    random,
    pick: (items) => items[Math.floor(random() * items.length)],
    admin,
    drifter: members.at(-1),
    groupId: await lab.makeGroup(admin, others),
    startedAt: Date.now(),
    /** Each message that a member tried to send, with what became of the attempt. */
    attempts: [],
    /** When each member last had each chat on screen. */
    viewedAt: new Map(),
    /** Each blue tick that a device showed, once for every member that it vouched for. */
    blueTicks: [],
    /** Checks and spells of trouble that have yet to end. */
    underWay: [],
    violations: [],
  };
  world.devices = await Promise.all(
    members.flatMap((member, index) =>
      ['phone', 'tablet'].map((kind) => openDevice(world, member, `${kind} ${index}`)),
    ),
  );
  return world;
}
