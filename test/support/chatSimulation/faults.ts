import { delay } from 'es-toolkit';
import { DAY, MINUTE } from '@/domain/time';
import { addMembers, removeMember } from '@/functions/src/chat/groups';
import { send } from './actions';

// Each strikes one device while it sends, lasts `spell` milliseconds, and then mends what it broke.

async function cut(world, device, spell, traffic) {
  device.relay.lose(traffic);
  void send(world, device);
  await delay(spell);
  device.phone.setOnline(false);
  device.relay.mend();
}

export const FAULTS = {
  async kill(world, device, spell) {
    void send(world, device);
    await delay(spell / 20);
    await device.restart();
  },

  async killWhileOffline(world, device, spell) {
    device.phone.setOnline(false);
    void send(world, device);
    await delay(spell);
    await device.restart();
  },

  async cutBeforeWrite(world, device, spell) {
    await cut(world, device, spell, 'requests');
    device.phone.setOnline(true);
  },

  async cutAfterWrite(world, device, spell) {
    await cut(world, device, spell, 'answers');
    device.phone.setOnline(true);
  },

  async killAfterWrite(world, device, spell) {
    await cut(world, device, spell, 'answers');
    await device.restart();
  },

  async skewClock(world, device) {
    const skew = world.pick([-2 * DAY, -10 * MINUTE, 10 * MINUTE, 2 * DAY]);
    device.phone.clock.now = () => Date.now() + skew;
    void send(world, device);
  },

  async failUploads(world, device, spell) {
    device.failsUploads = true;
    void send(world, device);
    await delay(spell);
    device.failsUploads = false;
  },

  async fillDisk(world, device, spell) {
    device.disk.setFull(true);
    void send(world, device);
    await delay(spell);
    device.disk.setFull(false);
  },

  async upsetTriggers(world, device, spell) {
    world.triggerDelay = spell;
    void send(world, device, world.groupId);
    await delay(2 * spell);
    world.triggerDelay = 0;
  },

  async changeGroup(world, device) {
    const { lab, admin, drifter, groupId: conversationId } = world;
    world.isDrifterOut = !world.isDrifterOut;
    const change = world.isDrifterOut
      ? removeMember(lab.actingAs(admin), { conversationId, memberId: drifter.uid })
      : addMembers(lab.actingAs(admin), { conversationId, memberIds: [drifter.uid] });
    device.phone.setOnline(false);
    void send(world, device, conversationId);
    await change;
    device.phone.setOnline(true);
  },
};
