import { readFile } from 'node:fs/promises';
import { DAY, SECOND } from '@/domain/time';
import { moveClockTo } from '@/test/support/clock';
import {
  bringToForeground,
  expect,
  goOffline,
  goOnline,
  sendToBackground,
  test,
} from '@/test/support/fixture';
import { dayIn, locksSentBy, SECRET_TEXT } from '@/test/support/futurelock';
import {
  addFile,
  addressTo,
  heading,
  lockRow,
  messageField,
  pickDay,
  sealAndLeave,
  sealIt,
} from '@/test/support/futurelockPages';
import { photoFile, videoFile } from '@/test/support/mediaFiles';
import { enterChat, saveFromViewer, twoFriends } from '@/test/support/mediaPages';
import { button, confirm, openTab } from '@/test/support/peoplePages';
import { hasRegistered, shownNotices, tapNotice } from '@/test/support/push';

const inUtc = { timezoneId: 'UTC' };

/** The bytes of the photo or video on show, as the viewer hands them to the share sheet. */
async function bytesOnShow(page, name) {
  await page.getByRole('button', { name }).click();
  const bytes = await readFile(await saveFromViewer(page));
  await button(page, 'Close').click();
  return bytes;
}

const mediaFilesOn = (page) =>
  page.evaluate(async () => {
    const names = [];
    for await (const folder of (await navigator.storage.getDirectory()).values()) {
      if (folder.name.includes('-media')) names.push(...(await Array.fromAsync(folder.keys())));
    }
    return names;
  });

test("acceptance 8: a FutureLock opens on the server's day, whatever the device's clock says", async ({
  open,
}) => {
  const [ana, ben] = await twoFriends();
  // From noon, so that no midnight passes by itself during the test.
  await moveClockTo(new Date(`${dayIn(1)}T12:00Z`));
  const tomorrow = dayIn(2);
  const [a, b] = await Promise.all([open(ana, inUtc), open(ben, inUtc)]);

  await openTab(a, 'FutureLock');
  await button(a, 'Write').click();
  await addressTo(a, 'Ben Okafor');
  await pickDay(a, tomorrow);
  await messageField(a).fill(SECRET_TEXT);
  await addFile(a, await photoFile());
  const photo = await bytesOnShow(a, /^Photo$/);
  await sealAndLeave(a);
  await expect(lockRow(a, 'To Ben Okafor')).toContainText('Opens ');
  await expect.poll(() => mediaFilesOn(a)).toEqual([]);

  await b.clock.setSystemTime(Date.parse(tomorrow) + 1.5 * DAY);
  await b.reload();
  expect(await b.evaluate(() => Date.now())).toBeGreaterThan(Date.parse(tomorrow) + DAY);
  await b.getByRole('tab', { name: 'FutureLock', exact: true }).click();
  await lockRow(b, 'From Ana Silva').click();
  await expect(b.getByRole('timer')).toHaveAccessibleName(/^11 hours 5\d minutes to go$/);
  await expect(b.getByRole('button', { name: /Break the seal|Delete|Photo/ })).toHaveCount(0);
  expect(await b.content()).not.toContain('flowerpot');
  await button(b, 'Back').click();
  await hasRegistered(ben);
  expect(await shownNotices(b)).toEqual([]);

  await moveClockTo(new Date(tomorrow));
  await expect(b.getByRole('tab', { name: 'FutureLock, 1 new' })).toBeVisible();
  await tapNotice(b, 'A FutureLock from Ana Silva');
  await button(b, 'Break the seal').click();
  await expect(b.getByText(SECRET_TEXT)).toBeVisible();
  expect((await bytesOnShow(b, /^Photo$/)).equals(photo)).toBe(true);
  await button(b, 'Back').click();
  await expect(b.getByRole('tab', { name: 'FutureLock', exact: true })).toBeVisible();
  await expect.poll(() => mediaFilesOn(b)).toEqual([expect.stringMatching(/\.bin$/)]);

  await openTab(a, 'Opened');
  await lockRow(a, 'To Ben Okafor').click();
  await expect(a.getByText(/^Opened .*, 12:0\d\sAM$/)).toBeVisible();

  await goOffline(b);
  await openTab(b, 'Opened');
  await lockRow(b, 'From Ana Silva').click();
  await expect(b.getByText(SECRET_TEXT)).toBeVisible();
  await expect(button(b, 'Photo')).toBeVisible();
});

test('acceptance 9: a note to "Future me" is deleted while it is locked', async ({ open }) => {
  const [ana] = await twoFriends();
  const page = await open(ana);
  await openTab(page, 'FutureLock');
  await expect(page.getByText('Nothing scheduled.')).toBeVisible();
  await button(page, 'Write').click();

  await button(page, 'Seal it').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose the day on which it opens.',
    'Write something, or add a photo or video.',
  ]);
  await addressTo(page, 'Future me');
  await page.getByRole('radio', { name: 'In a year' }).click();
  await messageField(page).fill('a'.repeat(5001));
  await expect(page.getByRole('alert')).toHaveText(['Use at most 5,000 characters.']);
  await messageField(page).fill(SECRET_TEXT);
  await sealAndLeave(page);

  await lockRow(page, 'To Future me').click();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^36[3-6] days/);
  expect(await page.content()).not.toContain('flowerpot');
  await button(page, 'Delete').click();
  await confirm(page, 'Delete this FutureLock?', 'Delete');
  await expect(page.getByText('Nothing scheduled.')).toBeVisible();
  await expect(lockRow(page, 'To Future me')).toHaveCount(0);
  expect(await locksSentBy(ana)).toEqual([]);

  await button(page, 'Write').click();
  await expect(messageField(page)).toHaveValue('');
  await messageField(page).fill('Never mind');
  await button(page, 'Discard draft').click();
  await confirm(page, 'Discard this draft?', 'Discard');
  await button(page, 'Write').click();
  await expect(messageField(page)).toHaveValue('');
});

test('a draft with a video outlives a failed send and a restart, and its countdown ends in an opening', async ({
  open,
}) => {
  const [ana, ben] = await twoFriends();
  const page = await enterChat(await open(ana, { reducedMotion: 'reduce' }), ben);
  async function composeFromChat() {
    await button(page, 'Attach').click();
    await page.getByRole('dialog').getByRole('button', { name: 'FutureLock' }).click();
  }

  await composeFromChat();
  await expect(lockRow(page, 'To Ben Okafor')).toBeVisible();
  await addressTo(page, 'Future me');
  await page.getByRole('radio', { name: 'In a week' }).click();
  await messageField(page).fill(SECRET_TEXT);
  await addFile(page, await videoFile());
  const video = await bytesOnShow(page, 'Video, 0:02');
  await button(page, 'Close').click();
  await composeFromChat();
  await expect(page.getByText('You began this draft for Future me.')).toBeVisible();

  await goOffline(page);
  await sealIt(page);
  await expect(page.getByRole('alert')).toContainText("Can't reach Morrow.");
  await goOnline(page);
  await page.goto('/futurelock');
  await button(page, 'Write').click();
  await expect(messageField(page)).toHaveValue(SECRET_TEXT);
  await expect(page.getByRole('radio', { name: 'In a week' })).toBeChecked();
  await sealAndLeave(page);
  await expect.poll(() => mediaFilesOn(page)).toEqual([]);

  const sent = await locksSentBy(ana);
  expect(sent).toHaveLength(1);
  await lockRow(page, 'To Future me').click();
  await sendToBackground(page);
  await moveClockTo(sent[0].opensAt - 2 * SECOND);
  await bringToForeground(page);
  await expect(heading(page, 'Ready to open')).toBeVisible();
  await button(page, 'Break the seal').click();
  await expect(page.getByText(SECRET_TEXT)).toBeVisible();
  expect((await bytesOnShow(page, 'Video, 0:02')).equals(video)).toBe(true);
});
