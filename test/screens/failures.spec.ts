import { press } from '@/test/support/accountPages';
import { test } from '@/test/support/fixture';
import { createMember } from '@/test/support/members';
import { picture } from '@/test/support/screens';

function breakStorage() {
  const failure = new Error('The storage cannot be read.');
  Storage.prototype.getItem = () => {
    throw failure;
  };
  // The app leaves this one unhandled on purpose, for the crash reports.
  addEventListener('unhandledrejection', (event) => {
    if (event.reason === failure) event.preventDefault();
  });
}

test('a start that fails', async ({ openSignedOut }) => {
  const page = await openSignedOut({ prepare: (context) => context.addInitScript(breakStorage) });
  await page.getByText("Morrow couldn't start").waitFor();
  await picture(page, 'failures/start');
});

test('a damaged database', async ({ open }) => {
  const page = await open(await createMember());
  // The next start then tries to make tables that are there already.
  await page.evaluate(async () =>
    (await globalThis.morrow).sessions.get().session.database.run('DELETE FROM migrations'),
  );
  await page.reload();
  await page.getByText("Your chats didn't open").waitFor();
  await picture(page, 'failures/session');
  await press(page, 'Sign out');
  await picture(page, 'failures/session-sign-out');
});
