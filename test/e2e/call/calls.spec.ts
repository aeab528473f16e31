import { SECOND } from '@/domain/time';
import {
  alerts,
  breakableLink,
  colourIn,
  expectSilence,
  expectSound,
  openDevices,
  watchMedia,
  withTwoCameras,
} from '@/test/support/callMedia';
import { accept, callScreen, frame, hangUp, toggle } from '@/test/support/callPages';
import { openCallPhone, talk } from '@/test/support/callPhones';
import { createCircle, outcomesOf } from '@/test/support/callRecords';
import { makeGroup } from '@/test/support/chat';
import { openChat } from '@/test/support/chatPages';
import { stopClients } from '@/test/support/client';
import { moveClock } from '@/test/support/clock';
import {
  bringToForeground,
  expect,
  goOffline,
  goOnline,
  sendToBackground,
  test,
} from '@/test/support/fixture';
import { connect } from '@/test/support/people';
import { button } from '@/test/support/peoplePages';
import { hasRegistered, shownNotices } from '@/test/support/push';

const options = { prepare: withTwoCameras };

test.afterEach(stopClients);

test('acceptance 6: B sees the camera switch and hears the mute; an unanswered call is missed', async ({
  open,
}) => {
  const [ana, ben] = await createCircle('Ana Silva', 'Ben Okafor');
  const [a, b] = await Promise.all([open(ana, options), open(ben, options)]);
  await hasRegistered(ben);
  await openChat(a, 'Ben Okafor');

  await test.step('it rings, with a preview and no connection', async () => {
    await button(a, 'Video call').click();
    await expect(callScreen(b)).toContainText('Incoming video call');
    await expect.poll(() => colourIn(frame(b, 'Camera preview'))).toBe('red');
    await expect.poll(() => alerts(b)).toEqual(['ring', 'vibration']);
    await expect.poll(() => alerts(a)).toEqual(['ringback']);
    expect(await openDevices(b)).toEqual(['video']);
  });

  await test.step('both see and hear', async () => {
    await accept(b, a);
    for (const page of [a, b]) {
      await expect.poll(() => colourIn(frame(page, 'Their video'))).toBe('red');
      expect(await alerts(page)).toEqual([]);
    }
    await Promise.all([expectSound(a), expectSound(b)]);
    expect(await openDevices(b)).toEqual(['audio', 'video']);
  });

  await test.step('switch camera, mute, and camera off', async () => {
    await button(a, 'Switch camera').click();
    await toggle(a, 'Mute').click();
    await expect.poll(() => colourIn(frame(b, 'Their video'))).toBe('blue');
    await expect(callScreen(b).getByRole('status')).toHaveText('Muted');
    await expectSilence(b);

    await toggle(a, 'Mute').click();
    await toggle(a, 'Camera').click();
    await expect(callScreen(b).getByRole('status')).toHaveText(['Camera off']);
    await expectSound(b);
    expect(await openDevices(a)).toEqual(['audio']);
  });

  await test.step('hanging up releases the devices and leaves a line', async () => {
    await hangUp(a, b);
    for (const page of [a, b]) expect(await openDevices(page)).toEqual([]);
  });

  await test.step('a tap on the line calls back, and nobody answers', async () => {
    await sendToBackground(b);
    await a.getByRole('button', { name: /Outgoing video call 0:\d\d/ }).click();
    await expect
      .poll(() => shownNotices(b))
      .toContainEqual({ title: 'Ana Silva', body: 'Incoming video call' });

    await moveClock(45 * SECOND);
    await expect(callScreen(a)).toContainText('No answer');
    await expect
      .poll(() => shownNotices(b))
      .toEqual([{ title: 'Ana Silva', body: 'Missed video call' }]);
    expect(await outcomesOf(ana)).toEqual(['completed', 'missed']);
    expect(await openDevices(a)).toEqual([]);

    await bringToForeground(b);
    await expect(b.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
    await openChat(b, 'Ana Silva');
    await expect(b.getByRole('button', { name: /^Missed video call/ })).toBeVisible();
  });
});

test('a voice call needs no camera, covers a sheet, and outlasts the chats and a drop', async ({
  open,
}) => {
  const [ana, ben] = await createCircle('Ana Silva', 'Ben Okafor');
  const [a, b] = await Promise.all([
    open(ana, { prepare: watchMedia, permissions: ['microphone'] }),
    open(ben, options),
  ]);
  await openChat(a, 'Ben Okafor');
  await openChat(b, 'Ana Silva');
  await button(b, 'Chat options').click();

  await button(a, 'Video call').click();
  await expect(a.getByRole('dialog', { name: 'Allow the camera?' })).toContainText(
    'Allow in Settings',
  );
  await button(a, 'Not now').click();

  const link = await breakableLink(a);
  await button(a, 'Voice call').click();
  await accept(b, a);
  await expect(toggle(a, 'Camera')).toBeDisabled();

  await button(a, 'Minimise call').click();
  await button(a, 'Voice call').click();
  await expect(a.getByText("You're already in a call.")).toBeVisible();
  await button(a, 'Back').click();
  await sendToBackground(a);
  await Promise.all([expectSound(a), expectSound(b)]);
  await bringToForeground(a);
  await button(a, 'Return to the call with Ben Okafor').click();

  await link.cut();
  await expect(callScreen(b)).toContainText('Reconnecting…', { timeout: 20_000 });
  await link.mend();
  await expect(callScreen(b).getByRole('timer')).toBeVisible({ timeout: 20_000 });
  await expectSound(b);

  await hangUp(b, a);
  await expect(b.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeVisible();
  expect(await outcomesOf(ana)).toEqual(['completed']);
});

test('a group offers its connections; a call can meet busy, Decline, no network or no microphone', async ({
  open,
}) => {
  const [ben, ana, cleo, dev] = await createCircle(
    'Ben Okafor',
    'Ana Silva',
    'Cleo Park',
    'Dev Rao',
  );
  await connect(ana, dev);
  const [a, bens, cleos] = await Promise.all([
    open(ana, options),
    openCallPhone(ben),
    openCallPhone(cleo),
  ]);
  await makeGroup(ben, [ana, cleo], 'Hikers');
  await openChat(a, 'Hikers');

  async function callBen() {
    await button(a, 'Voice call').click();
    const offered = a
      .getByRole('dialog', { name: 'Voice call with' })
      .getByRole('button', { name: '@' });
    await expect(offered).toHaveText([/Ben Okafor/]);
    await offered.click();
  }

  await callBen();
  await bens.reaches('incoming');
  bens.calls.leave();
  await expect(callScreen(a)).toContainText('Call declined');
  await expect.poll(() => openDevices(a)).toEqual([]);

  await callBen();
  await bens.reaches('incoming');
  await goOffline(a);
  await button(a, 'Hang up').click();
  await callBen();
  await expect(a.getByRole('alert')).toHaveText("You're offline.");
  await goOnline(a);
  await bens.reaches();

  await talk(bens, cleos);
  await callBen();
  await expect(callScreen(a)).toContainText('Busy in another call');
  await expect.poll(() => alerts(a)).toEqual(['busy']);

  await a.context().clearPermissions();
  await a.context().grantPermissions([]);
  await callBen();
  await expect(a.getByRole('dialog', { name: 'Allow the microphone?' })).toContainText(
    'Allow in Settings',
  );
});
