import { notificationSettingsPath } from '@/domain/push/notice';
import { notify } from '@/functions/src/push/notify';
import { db, serverContext } from '@/test/support/admin';
import { bringToForeground, expect, sendToBackground, test } from '@/test/support/fixture';
import { createMember } from '@/test/support/members';
import { sendRequest } from '@/test/support/people';
import { button } from '@/test/support/peoplePages';
import { hasRegistered, sampleNotice, shownNotices, tapNotice } from '@/test/support/push';

test('a notification opens its screen, and none comes for the screen in view or a kind turned off', async ({
  open,
}) => {
  const ana = await createMember();
  const [ben, cleo, dan, eve] = await Promise.all(
    ['Ben', 'Cleo', 'Dan', 'Eve'].map((displayName) => createMember({ displayName })),
  );
  const page = await open(ana);
  await hasRegistered(ana);
  const titles = async () => (await shownNotices(page)).map(({ title }) => title);
  // Pushes arrive in order, so once this one shows, those before it have been dealt with.
  const sendMarker = async (title) =>
    notify(await serverContext(), [ana.uid], sampleNotice({ id: 'marker', title, link: 'ludo' }));

  await sendRequest(ben, ana);
  await expect
    .poll(() => shownNotices(page))
    .toEqual([{ title: 'Ben', body: 'Wants to connect with you.' }]);
  await tapNotice(page, 'Ben');
  await expect(button(page, 'Accept Ben')).toBeVisible();

  await sendRequest(cleo, ana);
  await sendMarker('First');
  await expect.poll(titles).toEqual(['First']);

  await sendToBackground(page);
  await sendRequest(dan, ana);
  await expect.poll(titles).toEqual(['First', 'Dan']);
  await bringToForeground(page);
  await expect.poll(titles).toEqual(['First']);

  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('switch', { name: 'Connection requests' }).click();
  await expect
    .poll(async () => (await db.doc(notificationSettingsPath(ana.uid)).get()).data())
    .toEqual({ connection: false });
  await sendRequest(eve, ana);
  await sendMarker('Second');
  await expect.poll(titles).toEqual(['Second']);
});

test("Settings shows a banner while the system's permission is off", async ({ open }) => {
  const page = await open(await createMember(), { permissions: [] });
  const banner = page.getByText('Notifications are off');
  await button(page, 'Settings').click();
  await expect(banner).toBeVisible();

  await sendToBackground(page);
  await page.context().grantPermissions(['notifications']);
  await page.waitForFunction(() => Notification.permission === 'granted');
  await bringToForeground(page);
  await expect(banner).toBeHidden();
});
