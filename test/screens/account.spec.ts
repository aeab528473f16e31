import { admitDevice } from '@/functions/src/account/admission';
import { signOutOtherDevices } from '@/functions/src/account/devices';
import { field, fillIn, press, submitSignIn, submitSignUp } from '@/test/support/accountPages';
import { choose } from '@/test/support/chatPages';
import { serverContext } from '@/test/support/admin';
import { goOffline, goOnline, test } from '@/test/support/fixture';
import { waitForCode } from '@/test/support/inbox';
import { codeOtherThan, createMember, newDetails, newPhoneNumber } from '@/test/support/members';
import { picture } from '@/test/support/screens';

test('signed out', async ({ openSignedOut }) => {
  const details = { ...newDetails(), displayName: 'Ana Silva' };
  const page = await openSignedOut();
  await field(page, 'Password').waitFor();
  await picture(page, 'account/welcome');
  await submitSignIn(page, details);
  await page.getByRole('alert').waitFor();
  await picture(page, 'account/welcome-refused');

  await press(page, 'Forgot password');
  await picture(page, 'account/forgot-password');
  await press(page, 'Continue');
  await page.getByText('Check your inbox').waitFor();
  await picture(page, 'account/reset-link-sent');
  await press(page, 'Use a code instead');
  await field(page, 'Code').waitFor();
  await picture(page, 'account/new-password');
  await press(page, 'Back');
  await press(page, 'Back to sign in');

  await press(page, 'Create account');
  await picture(page, 'account/create');
  await press(page, 'Continue');
  await picture(page, 'account/create-refused');
  await submitSignUp(page, details);
  await fillIn(page, { Code: codeOtherThan(await waitForCode(details.contact)) });
  await page.getByRole('alert').waitFor();
  await picture(page, 'account/code-refused');
});

test('settings', async ({ open }) => {
  const member = await createMember({ displayName: 'Ana Silva', contact: newPhoneNumber() });
  const elsewhere = await admitDevice(await serverContext(), {
    ...member,
    deviceName: 'iPhone 17 Pro Max',
  });
  const page = await open(member);
  await press(page, 'Settings');
  await picture(page, 'account/settings');
  await press(page, 'Add a photo');
  await picture(page, 'account/photo');
  await page.keyboard.press('Escape');

  const pages = {
    'edit-profile': 'Edit profile',
    'change-contact': /^E-mail or phone/,
    'change-password': 'Change password',
    devices: 'Devices',
    appearance: /^Appearance/,
    delete: 'Delete account',
  };
  for (const [name, row] of Object.entries(pages)) {
    await press(page, row);
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await picture(page, `account/${name}`);
    await press(page, 'Back');
  }
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await picture(page, 'account/settings-end');
  await press(page, 'Sign out');
  await picture(page, 'account/sign-out');
  await choose(page, 'Cancel');

  await press(page, 'Two-step sign-in Off');
  await picture(page, 'account/two-step-off');
  await press(page, 'Turn on');
  await field(page, 'Code').waitFor();
  await picture(page, 'account/code');
  await fillIn(page, { Code: await waitForCode(member.contact) });
  await press(page, 'Two-step sign-in On');
  await picture(page, 'account/two-step-on');
  await press(page, 'Back');

  await goOffline(page);
  await press(page, 'Devices');
  await picture(page, 'account/devices-offline');

  await signOutOtherDevices({ ...(await serverContext()), ...elsewhere });
  await goOnline(page);
  await field(page, 'Password').waitFor();
  await picture(page, 'account/welcome-signed-out');
});
