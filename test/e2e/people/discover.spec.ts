import { pairId } from '@/domain/ids';
import { DAY } from '@/domain/time';
import { db } from '@/test/support/admin';
import { expect, goOffline, goOnline, signIn, test } from '@/test/support/fixture';
import { createMember } from '@/test/support/members';
import { sendRequest } from '@/test/support/people';
import { button, confirm, openTab, rowOf, searchFor } from '@/test/support/peoplePages';

let ana, ben;
test.beforeEach(async () => {
  [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map((displayName) => createMember({ displayName })),
  );
});

test('acceptance 2: a request from Discover, accepted, connects both', async ({ open }) => {
  const [anas, bens] = await Promise.all([open(ana), open(ben)]);
  await searchFor(anas, ben.username[0]);
  await expect(anas.getByText('Type at least 2 characters.')).toBeVisible();
  await searchFor(anas, `@${ben.username.toUpperCase()}`);
  await button(anas, 'Connect with Ben').click();
  await button(anas, 'Cancel request to Ben').click();
  await button(anas, 'Connect with Ben').click();
  await button(anas, 'Clear').click();
  await expect(anas.getByRole('heading', { name: 'Sent' })).toBeVisible();

  await openTab(bens, 'Discover, 1 new');
  await expect(bens.getByRole('heading', { name: 'Incoming' })).toBeVisible();
  await button(bens, 'Accept Ana').click();

  await Promise.all([openTab(anas, 'Connections'), openTab(bens, 'Connections')]);
  await expect(button(anas, 'Message Ben')).toBeVisible();
  await expect(button(bens, 'Message Ana')).toBeVisible();

  await test.step('removing the connection ends it for both, also for one who was offline', async () => {
    await goOffline(bens);
    await expect(bens.getByText("You're offline.").last()).toBeVisible();
    await rowOf(anas, ben).click();
    await button(anas, 'Remove connection').click();
    await confirm(anas, 'Remove Ben?', 'Remove');
    await expect(button(anas, 'Connect with Ben')).toBeVisible();
    await goOnline(bens);
    await expect(bens.getByText('No connections yet.')).toBeVisible();
  });
});

test('acceptance 3: after a decline, Connect is disabled for 30 days', async ({ open }) => {
  await sendRequest(ana, ben);
  const [anas, bens] = await Promise.all([open(ana), open(ben)]);
  await openTab(bens, 'Discover');
  await button(bens, 'Decline Ana').click();
  await expect(bens.getByText('No open requests.')).toBeVisible();

  const { respondedAt } = (await db.doc(`connections/${pairId(ana.uid, ben.uid)}`).get()).data()!;
  const day = new Date(respondedAt.toMillis() + 30 * DAY).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
  });
  await searchFor(anas, ben.username);
  await expect(button(anas, `Connect from ${day}`)).toBeDisabled();
  await searchFor(bens, ana.username);
  await expect(button(bens, 'Connect with Ana')).toBeEnabled();
});

test('a profile link opens that profile with Connect, also across a sign-in @everyday', async ({
  open,
  openSignedOut,
}) => {
  const [anas, bens] = await Promise.all([open(ana), openSignedOut()]);
  await openTab(anas, 'Discover');
  await button(anas, 'My link').click();
  await button(anas, 'Copy link').click();
  await expect(button(anas, 'Link copied')).toBeVisible();
  const link = await anas.evaluate(() => navigator.clipboard.readText());
  await button(anas, 'Close').click();

  await bens.goto(link);
  await signIn(bens, ben);
  await button(bens, 'Connect with Ana').click();
  await expect(button(anas, 'Accept Ben')).toBeVisible();
  await button(bens, 'Close').click();
  await expect(bens.getByRole('heading', { name: 'Chats' })).toBeVisible();

  await bens.goto(link.slice(0, -3));
  await expect(bens.getByText('This account no longer exists.')).toBeVisible();
});
