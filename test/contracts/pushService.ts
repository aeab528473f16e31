import { describe, expect, onTestFinished, test } from 'vitest';
import type { Notice, Push } from '@/domain/push/notice';
import type { PushSender } from '@/functions/src/push/pushSender';
import type { PushService } from '@/services/push/pushService';
import { sampleNotice } from '@/test/support/push';

interface Subject {
  sender: PushSender;
  /** A new device, with a look at the notifications that it shows. */
  openDevice(): Promise<{ service: PushService; shown(): Notice[] | Promise<Notice[]> }>;
}

const show = (body: string): Push => ({ kind: 'show', to: 'ana', notice: sampleNotice({ body }) });

function listenTo(service: PushService) {
  const heard: Push[] = [];
  const stop = service.onMessage((push) => heard.push(push));
  onTestFinished(stop);
  return { heard, stop };
}

/** What Morrow relies on in a `PushService` and the `PushSender` that goes with it. */
export function pushContract(name: string, { sender, openDevice }: Subject) {
  async function registered() {
    const { service } = await openDevice();
    const address = await service.register();
    return { service, address, send: (push: Push) => sender.send([{ address, push }]) };
  }

  describe(`${name} as a PushService`, () => {
    test('each device has an address of its own, the same when asked again', async () => {
      const [one, other] = [await registered(), await registered()];
      expect(await one.service.register()).toBe(one.address);
      expect(other.address).not.toBe(one.address);
    });

    test('pushes arrive whole, once and in order, also those sent before listening', async () => {
      const { service, send } = await registered();
      const [early, late] = [show('مرحبا 👋'), show('"Later"\n')];
      const withdrawal: Push = { kind: 'withdraw', to: 'ana', noticeId: 'first' };
      await send(early);
      await send(withdrawal);
      const { heard } = listenTo(service);
      await expect.poll(() => heard).toHaveLength(2);
      await send(late);
      await expect.poll(() => heard).toEqual([early, withdrawal, late]);
    });

    test('a push reaches only its address, and a dead address holds no other back', async () => {
      const [one, other] = [await registered(), await registered()];
      const { heard } = listenTo(one.service);
      const push = show('For one');
      await sender.send([
        { address: 'gone', push: show('For nobody') },
        { address: other.address, push: show('For the other') },
        { address: one.address, push },
      ]);
      await expect.poll(() => heard).toEqual([push]);
    });

    test('a listener that has stopped hears nothing', async () => {
      const { service, send } = await registered();
      const stopped = listenTo(service);
      stopped.stop();
      const { heard } = listenTo(service);
      await send(show('Hello'));
      await expect.poll(() => heard).toHaveLength(1);
      expect(stopped.heard).toEqual([]);
    });

    test('a scheduled notice replaces the one with its id', async () => {
      const { service, shown } = await openDevice();
      await service.schedule(sampleNotice({ id: 'call', body: 'Incoming call' }));
      await service.schedule(sampleNotice({ id: 'call', body: 'Missed call' }));
      await expect.poll(shown).toMatchObject([{ body: 'Missed call' }]);
    });
  });
}
