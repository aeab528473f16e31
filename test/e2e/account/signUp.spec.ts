import { field, fillIn, press, submitSignIn, submitSignUp } from '@/test/support/accountPages';
import { expect, goOffline, goOnline, test } from '@/test/support/fixture';
import { waitForCode } from '@/test/support/inbox';
import { codeOtherThan, createMember, newDetails, newPhoneNumber } from '@/test/support/members';

const NO_CHATS = 'No chats yet. Find people in Discover.';

test('acceptance 1: a new account, verified by its code, lands on an empty Chats list', async ({
  openSignedOut,
}) => {
  const details = { ...newDetails(), displayName: '👨‍👩‍👧‍👦'.repeat(40) };
  const page = await openSignedOut();
  await press(page, 'Create account');
  await submitSignUp(page, { ...details, password: 'no digits' });
  await expect(page.getByRole('alert')).toHaveText(/at least 8 characters/);
  await submitSignUp(page, details);

  const code = await waitForCode(details.contact);
  await fillIn(page, { Code: codeOtherThan(code) });
  await expect(page.getByRole('alert')).toHaveText("That code isn't right.");
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText(NO_CHATS)).toBeVisible();

  await page.reload();
  await expect(page.getByText(NO_CHATS)).toBeVisible();
  await press(page, 'Settings');
  await expect(page.getByText(details.contact)).toBeVisible();
});

test('who loses a username while fetching the code is told, and keeps what they typed', async ({
  openSignedOut,
}) => {
  const details = newDetails();
  const page = await openSignedOut();
  await press(page, 'Create account');
  await submitSignUp(page, { ...details, username: details.username.toUpperCase() });
  const code = await waitForCode(details.contact);
  await createMember({ username: details.username });

  await fillIn(page, { Code: code });
  await expect(page.getByRole('alert')).toHaveText('That username is taken. Try another.');
  await expect(field(page, 'Display name')).toHaveValue(details.displayName);

  await fillIn(page, { Username: newDetails().username });
  await press(page, 'Continue');
  await fillIn(page, { Code: await waitForCode(details.contact) });
  await expect(page.getByText(NO_CHATS)).toBeVisible();
});

test("a failed sign-in says why, and a phone account's password is reset by SMS", async ({
  openSignedOut,
}) => {
  const { contact } = await createMember({ contact: newPhoneNumber() });
  const typed = { contact: contact.replace('+44', '0'), password: 'forgotten 1' };
  const page = await openSignedOut({
    locale: 'en-GB',
    prepare: (context) => context.clock.install(),
  });

  await field(page, 'Password').waitFor();
  await goOffline(page);
  await submitSignIn(page, typed);
  await expect(page.getByRole('alert')).toHaveText(/Can't reach Morrow/);
  await goOnline(page);
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail, phone or password/);

  await page.route(/signInWithPassword/, () => {}, { times: 1 });
  await Promise.all([page.waitForRequest(/signInWithPassword/), press(page, 'Sign in')]);
  await page.clock.fastForward('00:15');
  await expect(page.getByRole('alert')).toHaveText(/Can't reach Morrow/);
  await expect(field(page, 'Password')).toHaveValue(typed.password);

  await press(page, 'Forgot password');
  await press(page, 'Continue');
  await waitForCode(contact);
  await expect(page.getByText(/ask for a new code in/)).toBeVisible();
  await page.clock.fastForward('00:30');
  await press(page, 'Send a new code');
  await fillIn(page, { Code: await waitForCode(contact), 'New password': 'remembered 2' });
  await press(page, 'Reset password');
  await expect(page.getByText(NO_CHATS)).toBeVisible();
});
