import type { Page } from '@playwright/test';
import { field, fillIn, press, submitSignUp } from '@/test/support/accountPages';
import {
  bubble,
  chatRow,
  choose,
  messageList,
  onMessage,
  openChat,
  say,
  ticks,
} from '@/test/support/chatPages';
import {
  bringToForeground,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  sendToBackground,
  test,
} from '@/test/support/fixture';
import { waitForCode } from '@/test/support/inbox';
import { createMember, newDetails } from '@/test/support/members';
import { connect } from '@/test/support/people';
import { openTab, searchFor } from '@/test/support/peoplePages';

const GREY = 'rgb(98, 105, 117)';
const BLUE = 'rgb(11, 107, 230)';

async function signUp(page: Page, details) {
  await press(page, 'Create account');
  await submitSignUp(page, details);
  await fillIn(page, { Code: await waitForCode(details.contact) });
  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
  return page;
}

test('acceptance 4: two new members connect, and ticks go from one to two grey to two blue', async ({
  openSignedOut,
}) => {
  const [ana, ben] = ['Ana', 'Ben'].map((displayName) => ({ ...newDetails(), displayName }));
  const [anas, bens] = await Promise.all(
    [ana, ben].map(async (details) => signUp(await openSignedOut(), details)),
  );
  await searchFor(anas, ben.username);
  await press(anas, 'Connect with Ben');
  await openTab(bens, 'Discover, 1 new');
  await press(bens, 'Accept Ana');
  await Promise.all([openTab(anas, 'Chats'), openTab(bens, 'Chats')]);
  await expect(chatRow(bens, 'Ana')).toBeVisible();
  await press(anas, 'Start a chat');
  await choose(anas, 'New chat');
  await press(anas, /^Ben @/);
  const glyph = (state: string) => ticks(bubble(anas, 'Hello, Ben'), state).locator('*');

  await goOffline(bens);
  await expect(bens.getByText("You're offline.").first()).toBeVisible();
  await say(anas, 'Hello, Ben');
  await expect(glyph('Sent')).toHaveCSS('color', GREY);
  const oneTick = await glyph('Sent').innerText();

  await goOnline(bens);
  await expect(chatRow(bens, 'Ana')).toHaveAccessibleName(/Hello, Ben 1 unread$/);
  await expect(bens.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await expect(glyph('Delivered')).toHaveCSS('color', GREY);
  const twoTicks = await glyph('Delivered').innerText();
  expect(twoTicks).not.toBe(oneTick);
  await expectAccessible(bens);

  await openChat(bens, 'Ana');
  await expect(bens.getByRole('heading', { name: '1 unread message' })).toBeVisible();
  await expect(glyph('Read')).toHaveCSS('color', BLUE);
  await expect(glyph('Read')).toHaveText(twoTicks);
  await expectAccessible(anas);

  await test.step('an open chat in the background is delivered to, but not read', async () => {
    await sendToBackground(bens);
    await say(anas, 'Still there?');
    await expect(ticks(bubble(anas, 'Still there?'), 'Delivered')).toBeVisible();
    await onMessage(anas, 'Still there?', 'Message info');
    await expect(anas.getByRole('list', { name: 'Delivered to', exact: true })).toContainText(
      'Ben',
    );
    await bringToForeground(bens);
    await expect(anas.getByRole('list', { name: 'Read by' })).toContainText('Ben');
  });
});

test("a group's ticks wait for its last member, and its admin runs it", async ({ open }) => {
  const [ana, ...others] = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev'].map((displayName) => createMember({ displayName })),
  );
  for (const other of others) await connect(ana, other);
  const [anas, bens, cleos] = await Promise.all(
    [ana, others[0], others[1]].map((member) => open(member)),
  );

  await press(anas, 'Start a chat');
  await choose(anas, 'New group');
  for (const name of ['Ben', 'Cleo']) await anas.getByRole('checkbox', { name }).click();
  await press(anas, 'Create group');
  await expect(anas.getByRole('alert')).toHaveText('Name the group.');
  await field(anas, 'Group name').fill('Climbers');
  await press(anas, 'Create group');
  await expect(chatRow(cleos, 'Climbers')).toContainText('Ana created the group');

  await goOffline(cleos);
  await openChat(bens, 'Climbers');
  await say(anas, 'Sunday?');
  await expect(bubble(bens, 'Sunday?').getByRole('button', { name: 'Ana' })).toBeVisible();
  await expect(ticks(bubble(anas, 'Sunday?'), 'Sent')).toBeVisible();
  await goOnline(cleos);
  await expect(ticks(bubble(anas, 'Sunday?'), 'Delivered')).toBeVisible();
  await openChat(cleos, 'Climbers');
  await expect(ticks(bubble(anas, 'Sunday?'), 'Read')).toBeVisible();

  await press(anas, /Group info$/);
  await expectAccessible(anas);
  await press(anas, 'Rename');
  await field(anas, 'Group name').fill('Crag club');
  await choose(anas, 'Save');
  await press(anas, 'Add members');
  await anas.getByRole('checkbox', { name: 'Dev' }).click();
  await press(anas, 'Add to group');
  await press(cleos, 'Back');
  await press(anas, /^Cleo @/);
  await choose(anas, 'Remove from group');
  await choose(anas, 'Remove');
  await expect(chatRow(cleos, 'Crag club')).toContainText('Ana removed you');
  await openChat(cleos, 'Crag club');
  await expect(
    cleos.getByText("You're no longer in this group, so you can't send messages."),
  ).toBeVisible();
  await expect(bubble(cleos, 'Sunday?')).toBeVisible();
  for (const line of [
    'Ana renamed the group to “Crag club”',
    'Ana added Dev',
    'Ana removed Cleo',
  ]) {
    await expect(messageList(bens).getByText(line)).toBeVisible();
  }

  await press(bens, /Group info$/);
  await expect(bens.getByRole('button', { name: /^Ana @.* Admin$/ })).toBeVisible();
  await expect(bens.getByRole('button', { name: 'Rename' })).toBeHidden();
  await press(anas, /^Ben @/);
  await choose(anas, 'Make admin');
  await choose(anas, 'Promote');
  await expect(bens.getByRole('button', { name: 'Rename' })).toBeVisible();
  await press(anas, 'Leave group');
  await choose(anas, 'Leave');
  await expect(bens.getByText('Group · 2 members')).toBeVisible();
});
