import { HOUR } from '@/domain/time';
import { press } from '@/test/support/accountPages';
import { db } from '@/test/support/admin';
import { newPair, post } from '@/test/support/chat';
import { beginInThePast } from '@/test/support/chatLab/past';
import {
  bubble,
  chatRow,
  choose,
  composer,
  holdMessage,
  onMessage,
  openChat,
  say,
  ticks,
} from '@/test/support/chatPages';
import { expect, goOffline, goOnline, test } from '@/test/support/fixture';
import { connect, disconnect } from '@/test/support/people';

async function textsOnServer(conversationId) {
  const { docs } = await db
    .collection(`conversations/${conversationId}/messages`)
    .orderBy('sentAt')
    .get();
  return docs.map((message) => message.get('text'));
}

test('what is typed is sent once and never lost', async ({ open }) => {
  const [ana, ben, id] = await newPair();
  const page = await open(ana);
  await openChat(page, 'Ben');

  await test.step('three quick taps on Send', async () => {
    await composer(page).fill('Once');
    await page
      .getByRole('button', { name: 'Send' })
      .evaluate((send: HTMLElement) => [1, 2, 3].forEach(() => send.click()));
    await expect(ticks(bubble(page, 'Once'), 'Sent')).toBeVisible();
  });

  await test.step('a text over the limit is refused and kept', async () => {
    await say(page, 'a'.repeat(5001));
    await expect(page.getByRole('alert')).toHaveText('Use at most 5,000 characters.');
    await expect(composer(page)).toHaveValue('a'.repeat(5001));
  });

  await test.step('a draft outlives leaving and a restart', async () => {
    await composer(page).fill('Half a');
    await press(page, 'Back');
    await expect(chatRow(page, 'Ben')).toHaveAccessibleName(/Draft: Half a$/);
    await page.reload();
    await openChat(page, 'Ben');
    await expect(composer(page)).toHaveValue('Half a');
  });

  await test.step('offline it waits, and a refusal offers Retry and Delete', async () => {
    await goOffline(page);
    await say(page, 'Kept');
    await say(page, 'Dropped');
    await expect(ticks(bubble(page, 'Kept'), 'Waiting to send')).toBeVisible();
    await disconnect(ben, ana);
    await goOnline(page);
    await expect(
      page.getByText("You're no longer connected, so you can't send messages."),
    ).toBeVisible();
    await expect(composer(page)).toBeHidden();
    await bubble(page, 'Dropped').getByRole('button', { name: 'Delete' }).click();
    await connect(ana, ben);
    await bubble(page, 'Kept').getByRole('button', { name: 'Retry' }).click();
    await expect(ticks(bubble(page, 'Kept'), 'Sent')).toBeVisible();
  });

  expect(await textsOnServer(id)).toEqual(['Once', 'Kept']);

  await test.step('any text fits its bubble and runs its own way', async () => {
    const [hebrew, unbroken] = ['שלום, מה שלומך?', 'w'.repeat(300)];
    for (const text of [hebrew, unbroken, 'See example.com/menu.']) await post(ben, id, text);
    await expect(bubble(page, hebrew).getByText(hebrew)).toHaveCSS('direction', 'rtl');
    await expect(bubble(page, unbroken).getByText(unbroken)).toBeInViewport({ ratio: 0.95 });

    const opened = await page.evaluateHandle(() => {
      const addresses = [];
      window.open = (address) => void addresses.push(address);
      return addresses;
    });
    await page.getByRole('link', { name: 'example.com/menu', exact: true }).click();
    expect(await opened.jsonValue()).toEqual(['https://example.com/menu']);
  });
});

test('typing shows, and an edit or a deletion reaches the other side @everyday', async ({
  open,
}) => {
  const [ana, ben, id] = await newPair();
  await beginInThePast(db, [id], 3 * HOUR);
  await post(ana, id, 'Old news', Date.now() - 2 * HOUR);
  const [anas, bens] = await Promise.all([open(ana), open(ben)]);
  await Promise.all([openChat(anas, 'Ben'), openChat(bens, 'Ana')]);

  await composer(anas).fill('Nine sharp');
  await expect(bens.getByText('typing…')).toBeVisible();
  await press(anas, 'Send');
  await expect(ticks(bubble(anas, 'Nine sharp'), 'Read')).toBeVisible();
  await expect(bens.getByText('typing…')).toBeHidden();

  await composer(anas).fill('A draft');
  await onMessage(anas, 'Nine sharp', 'Edit');
  await expect(composer(anas)).toHaveValue('Nine sharp');
  await composer(anas).fill('Half past nine');
  await press(anas, 'Save');
  await expect(bubble(bens, 'Half past nine')).toContainText('Edited');
  await expect(composer(anas)).toHaveValue('A draft');

  await onMessage(bens, 'Half past nine', 'Copy');
  await expect
    .poll(() => bens.evaluate(() => navigator.clipboard.readText()))
    .toBe('Half past nine');

  await test.step("the list's count and preview follow an unread message's deletion", async () => {
    await press(bens, 'Back');
    await say(anas, 'Wrong chat');
    await expect(chatRow(bens, 'Ana')).toHaveAccessibleName(/Wrong chat 1 unread$/);
    await onMessage(anas, 'Wrong chat', 'Delete for everyone');
    await choose(anas, 'Delete');
    await expect(chatRow(bens, 'Ana')).toHaveAccessibleName(/Message deleted$/);
    await expect(bubble(anas, 'Message deleted')).toBeVisible();
  });

  await test.step('after an hour a message can be deleted for oneself alone', async () => {
    await holdMessage(anas, 'Old news');
    await expect(anas.getByRole('button', { name: /^(Edit|Delete)/ })).toHaveText([
      'Delete for me',
    ]);
    await choose(anas, 'Delete for me');
    await choose(anas, 'Delete');
    await expect(bubble(anas, 'Old news')).toBeHidden();
    await openChat(bens, 'Ana');
    await expect(bubble(bens, 'Old news')).toBeVisible();
  });
});
