import { field, fillIn, press, submitSignIn } from '@/test/support/accountPages';
import { choose } from '@/test/support/chatPages';
import { expect, signIn, test } from '@/test/support/fixture';
import { waitForCode } from '@/test/support/inbox';
import { photoFile } from '@/test/support/mediaFiles';
import { pickFromLibrary } from '@/test/support/mediaPages';
import { createMember, newDetails } from '@/test/support/members';

test('two-step sign-in guards a second device, which the first then signs out', async ({
  open,
}) => {
  const member = await createMember();
  const [first, second] = [await open(member), await open(member)];

  await press(first, 'Settings');
  await press(first, 'Two-step sign-in Off');
  await press(first, 'Turn on');
  await fillIn(first, { Code: await waitForCode(member.contact) });

  await submitSignIn(second, member);
  await expect(field(second, 'Code')).toBeVisible();
  await waitForCode(member.contact);
  await second.reload();
  await submitSignIn(second, member);
  await fillIn(second, { Code: await waitForCode(member.contact) });
  await expect(second.getByRole('heading', { name: 'Chats' })).toBeVisible();

  await press(first, 'Devices');
  await press(first, 'Sign out Browser');
  await choose(first, 'Sign out');
  await expect(first.getByText("You're signed in nowhere else.")).toBeVisible();
  await expect(second.getByText('This device was signed out of your account.')).toBeVisible();

  await press(first, 'Back');
  await press(first, 'Two-step sign-in On');
  await fillIn(first, { Password: member.password });
  await press(first, 'Turn off');
  await expect(first.getByRole('button', { name: 'Two-step sign-in Off' })).toBeVisible();
  await signIn(second, member);
});

test('a member changes their names, password and contact, and signs in with the new ones', async ({
  open,
}) => {
  const member = await createMember();
  const changed = newDetails();
  const page = await open(member);

  await press(page, 'Settings');
  await press(page, 'Edit profile');
  await fillIn(page, { 'Display name': changed.displayName, Username: `@${changed.username}` });
  await press(page, 'Back');
  await choose(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByText(`@${changed.username}`)).toBeVisible();

  await press(page, 'Add a photo');
  await pickFromLibrary(page, await photoFile());
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();

  await press(page, 'Change password');
  await fillIn(page, { 'Current password': 'wrong 123', 'New password': changed.password });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText("That password isn't right.");
  await fillIn(page, { 'Current password': member.password });
  await press(page, 'Save');

  await press(page, /^E-mail or phone/);
  await fillIn(page, { 'New e-mail or phone': changed.contact, Password: changed.password });
  await press(page, 'Send code');
  await fillIn(page, { Code: await waitForCode(changed.contact) });
  await expect(page.getByRole('button', { name: changed.contact })).toBeVisible();

  await press(page, 'Appearance System');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await press(page, 'Back');
  await press(page, 'Sign out');
  await choose(page, 'Sign out');

  await signIn(page, changed);
  await press(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Appearance Dark' })).toBeVisible();
});
