import { fillIn, press, submitSignIn } from '@/test/support/accountPages';
import { newPair, post } from '@/test/support/chat';
import { bubble, chatRow, choose, openChat, say, ticks } from '@/test/support/chatPages';
import { expect, goOffline, goOnline, signIn, test } from '@/test/support/fixture';
import { createMember } from '@/test/support/members';

test('a deleted member is signed out, shows as Deleted user, and leaves nothing for the next', async ({
  open,
}) => {
  const [ana, ben, chatId] = await newPair(['Ana Silva', 'Ben Okafor']);
  await post(ana, chatId, 'See you around');
  const [page, bensPage] = await Promise.all([open(ana), open(ben)]);
  await expect(chatRow(bensPage, 'Ana Silva')).toBeVisible();

  await test.step('signing out warns of a queued message', async () => {
    await openChat(page, 'Ben Okafor');
    await goOffline(page);
    await say(page, 'One more thing');
    await expect(ticks(bubble(page, 'One more thing'), 'Waiting to send')).toBeVisible();
    await press(page, 'Back');
    await press(page, 'Settings');
    await press(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('you lose 1 unsent message.');
    await choose(page, 'Cancel');
    await goOnline(page);
  });

  await press(page, 'Delete account');
  await fillIn(page, { Password: ana.password, 'Type DELETE to confirm': 'yes' });
  await press(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText('Type DELETE in capital letters.');
  await fillIn(page, { Password: 'wrong 123', 'Type DELETE to confirm': 'DELETE' });
  await press(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText("That password isn't right.");
  await fillIn(page, { Password: ana.password });
  await press(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await openChat(bensPage, 'Deleted user');
  await expect(bubble(bensPage, 'See you around')).toBeVisible();
  await expect(bensPage.getByText('Ana Silva')).toHaveCount(0);

  await submitSignIn(page, ana);
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail, phone or password/);
  await signIn(page, await createMember());
  await expect(page.getByText('No chats yet. Find people in Discover.')).toBeVisible();
  await expect(page.getByText('Ben Okafor')).toHaveCount(0);
});
