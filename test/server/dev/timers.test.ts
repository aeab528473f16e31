import { expect, test } from 'vitest';
import { timerCollection } from '@/dev/functions/time';
import { HOUR, MINUTE } from '@/domain/time';
import { server } from '@/test/support/admin';
import { randomId } from '@/test/support/client';
import { dueTimersRun, moveClock, serverNow } from '@/test/support/clock';

async function scheduleIn(delay) {
  const id = randomId();
  await server.timers.schedule({ area: 'people', id, at: (await serverNow()) + delay });
  return async () => !(await timerCollection().where('id', '==', id).get()).empty;
}

test('a timer is delivered as real time reaches it', async () => {
  const isWaiting = await scheduleIn(200);
  await expect.poll(isWaiting).toBe(false);
});

test('moving the clock delivers the timers that it passes, and no others', async () => {
  const isSoonerWaiting = await scheduleIn(MINUTE);
  const isLaterWaiting = await scheduleIn(HOUR);
  expect(await isSoonerWaiting()).toBe(true);

  await moveClock(MINUTE);
  await dueTimersRun();

  expect(await isSoonerWaiting()).toBe(false);
  expect(await isLaterWaiting()).toBe(true);
});
