import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { DAY, MINUTE } from '@/domain/time';
import { press } from '@/test/support/accountPages';
import { db } from '@/test/support/admin';
import { newPair, post } from '@/test/support/chat';
import { beginInThePast } from '@/test/support/chatLab/past';
import {
  bubble,
  chatRow,
  choose,
  messageList,
  onMessage,
  openChat,
  say,
} from '@/test/support/chatPages';
import { expect, test } from '@/test/support/fixture';
import { settle } from '@/test/support/settle';

const note = (index: number) => `Note ${index}.${' Some more words.'.repeat(index % 4)}`;

const topsOf = (page: Page) =>
  page
    .getByRole('article')
    .evaluateAll((articles) =>
      Object.fromEntries(
        articles.map((article) => [article.textContent, article.getBoundingClientRect().top]),
      ),
    );

/** Scrolls up a step, and gives how much further than that a message in view has moved. */
async function slipOnScrollingUp(page: Page) {
  const [text, top] = Object.entries(await topsOf(page)).find(([, y]) => y > 60 && y < 300);
  const scrolled = await messageList(page).evaluate((list) => {
    const step = Math.min(list.scrollTop, 450);
    list.scrollTop -= step;
    return step;
  });
  await settle(page);
  return Math.abs((await topsOf(page))[text] - top - scrolled);
}

test('the list holds its place, and a reply or a search hit leads far back @everyday', async ({
  open,
}) => {
  const [ana, ben, id] = await newPair();
  const past = await beginInThePast(db, [id], 2 * DAY, MINUTE);
  const [originalId] = await past.post(
    ['The Café is on Mill Lane', ...range(75).map(note)].map((body, index) => ({
      conversationId: id,
      senderId: index <= 50 ? ana.uid : ben.uid,
      body,
    })),
  );
  const page = await open(ana);

  await test.step('a chat opens at its first unread message', async () => {
    await expect(chatRow(page, 'Ben')).toHaveAccessibleName(/25 unread$/);
    await openChat(page, 'Ben');
    await expect(page.getByRole('heading', { name: '25 unread messages' })).toBeInViewport();
    await press(page, 'Go to the latest message');
    await expect(bubble(page, note(74))).toBeInViewport({ ratio: 0.95 });
    await press(page, 'Back');
    await openChat(page, 'Ben');
    await expect(bubble(page, note(74))).toBeInViewport({ ratio: 0.95 });
  });

  await test.step('nothing jumps while older messages load', async () => {
    await settle(page);
    while (await bubble(page, 'Mill Lane').isHidden())
      expect.soft(await slipOnScrollingUp(page)).toBeLessThan(2);
  });

  await test.step('arrivals leave a reader in place, and a button counts them', async () => {
    const before = await bubble(page, note(6)).boundingBox();
    await post(ben, id, 'Found it');
    await post(ben, id, {
      kind: 'text',
      text: 'This one?',
      replyTo: { id: originalId, senderId: ana.uid },
    });
    await expect(page.getByRole('button', { name: '2 new messages' })).toBeVisible();
    expect(await bubble(page, note(6)).boundingBox()).toEqual(before);
    await press(page, '2 new messages');
    await expect(bubble(page, 'This one?')).toBeInViewport({ ratio: 0.95 });
  });

  await test.step('a quote leads to its original, and sending leads back', async () => {
    await page.reload();
    await bubble(page, 'This one?').getByRole('button', { name: 'Mill Lane' }).click();
    await expect(bubble(page, /^The Café/)).toBeInViewport({ ratio: 0.95 });
    await onMessage(page, note(0), 'Reply');
    await say(page, 'From the sheet');
    await expect(
      bubble(page, 'From the sheet').getByRole('button', { name: note(0) }),
    ).toBeInViewport();
  });

  await test.step('a swipe replies too', async () => {
    await settle(page);
    const { y } = await bubble(page, 'Found it').boundingBox();
    await page.mouse.move(60, y + 20);
    await page.mouse.down();
    await page.mouse.move(200, y + 20, { steps: 6 });
    await page.mouse.up();
    await expect(page.getByText('Replying to Ben')).toBeVisible();
    await say(page, 'By a swipe');
    await expect(
      bubble(page, 'By a swipe').getByRole('button', { name: 'Found it' }),
    ).toBeVisible();
  });

  await test.step('a search ignores case and accents', async () => {
    await press(page, 'Back');
    await page.getByRole('searchbox').fill('CAFE');
    await press(page, /Mill Lane/);
    await expect(bubble(page, /^The Café/)).toBeInViewport({ ratio: 0.95 });
    await post(ben, id, 'Where are you?');
    await expect(page.getByRole('button', { name: '1 new message' })).toBeVisible();
    await press(page, 'Chat options');
    await choose(page, 'Search');
    await page.getByRole('searchbox').fill('note 60');
    await choose(page, /Note 60/);
    await expect(bubble(page, note(60))).toBeInViewport({ ratio: 0.95 });
  });

  await test.step('with a few unread it opens at its end, and follows what comes', async () => {
    await press(page, 'Back');
    await press(page, 'Clear');
    for (const text of ['One more', 'And another', 'And a third']) await post(ben, id, text);
    await expect(chatRow(page, 'Ben')).toHaveAccessibleName(/3 unread$/);
    await openChat(page, 'Ben');
    await expect(bubble(page, 'Where are you?')).toBeInViewport();
    await post(ben, id, 'The last');
    await expect(bubble(page, 'The last')).toBeInViewport({ ratio: 0.95 });
    await expect(page.getByRole('heading', { name: '3 unread messages' })).toBeInViewport();
  });
});
