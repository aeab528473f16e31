import { pairId } from '@/domain/ids';
import { fillIn, press } from '@/test/support/accountPages';
import { newGroup, post, watch } from '@/test/support/chat';
import {
  bubble,
  chatRow,
  choose,
  hold,
  holdMessage,
  onMessage,
  openChat,
} from '@/test/support/chatPages';
import { openPhone, stopClients } from '@/test/support/client';
import { expect, expectAccessible, goOffline, goOnline, test } from '@/test/support/fixture';
import { photoFile } from '@/test/support/mediaFiles';
import { pickFromLibrary } from '@/test/support/mediaPages';
import { block } from '@/test/support/people';

test.afterEach(stopClients);

test('a reaction, a poll, a forward and the gallery in a group @everyday', async ({ open }) => {
  const [ana, ben, cleo, id] = await newGroup();
  await post(ben, id, 'The forecast is dry');
  const [anas, bens] = await Promise.all([open(ana), open(ben)]);
  await Promise.all([openChat(anas, 'Climbers'), openChat(bens, 'Climbers')]);

  await test.step('reactions, one of them made offline', async () => {
    await goOffline(anas);
    await onMessage(anas, 'The forecast is dry', 'React with 👍');
    await expect(anas.getByRole('button', { name: '1 reaction: 👍' })).toBeVisible();
    await goOnline(anas);
    await onMessage(bens, 'The forecast is dry', 'More reactions');
    await bens.getByRole('searchbox').fill('victory');
    await press(bens, /^Change the skin tone/);
    await choose(bens, 'victory hand');
    await press(anas, /^2 reactions/);
    await expect(anas.getByRole('listitem')).toHaveText([/You.*👍/, /Ben.*✌🏻/]);
    await choose(anas, 'Remove');
    await expect(bens.getByRole('button', { name: '1 reaction: ✌🏻' })).toBeVisible();
  });

  await test.step('a poll', async () => {
    await press(anas, 'Attach');
    await choose(anas, 'Create a poll');
    await fillIn(anas, { Question: 'Where to?', 'Option 1': 'Quarry', 'Option 2': 'Quarry' });
    await press(anas, 'Send poll');
    await expect(anas.getByRole('alert')).toHaveText('Make each option different.');
    await fillIn(anas, { 'Option 2': 'Cliffs' });
    await press(anas, 'Send poll');
    await bens.getByRole('radio', { name: 'Quarry, 0 votes' }).click();
    await anas.getByRole('radio', { name: 'Quarry, 1 vote' }).click();
    await bens.getByRole('radio', { name: 'Cliffs' }).click();
    await expectAccessible(bens);
    await press(anas, 'See who voted (2)');
    await expect(anas.getByRole('list', { name: 'Cliffs' })).toContainText('Ben');
    await expect(anas.getByRole('list', { name: 'Quarry' }).getByRole('listitem')).toHaveText([
      /You/,
    ]);
    await choose(anas, 'Close');
  });

  await test.step('several photos, and the gallery', async () => {
    await press(anas, 'Attach');
    await pickFromLibrary(
      anas,
      ...(await Promise.all(['red', 'blue'].map((color) => photoFile({ color })))),
    );
    await choose(anas, 'Send');
    await expect(
      bens.getByRole('article').getByRole('button', { name: 'Photo', exact: true }),
    ).toHaveCount(2);
    await press(bens, 'Chat options');
    await choose(bens, 'Photos and videos');
    await expect(bens.getByRole('heading', { name: 'Photos and videos' })).toBeVisible();
    await expect(bens.getByRole('button', { name: 'Photo', exact: true })).toHaveCount(2);
    await press(bens, 'Back');
  });

  await test.step('a forward to two chats', async () => {
    await onMessage(anas, 'The forecast is dry', 'Forward');
    for (const name of ['Ben', 'Cleo']) await anas.getByRole('checkbox', { name }).click();
    await choose(anas, 'Forward to 2 chats');
    await press(bens, 'Back');
    await openChat(bens, 'Ana');
    await expect(bubble(bens, 'The forecast is dry')).toContainText('Forwarded');
    await expect
      .poll(watch(await openPhone(cleo), pairId(ana.uid, cleo.uid)).texts)
      .toEqual(['The forecast is dry']);
  });

  await test.step("a blocked member's message is folded, and can be reported", async () => {
    await block(ana, cleo);
    await post(cleo, id, 'Something rude');
    const folded = anas.getByRole('button', { name: 'Message from someone you blocked' });
    await expect(folded).toBeVisible();
    await expect(anas.getByText('Something rude')).toHaveCount(0);
    await folded.click();
    await holdMessage(anas, 'Something rude');
    await expectAccessible(anas);
    await choose(anas, 'Report');
    await expect(anas.getByRole('heading', { name: /^Report/ })).toBeVisible();
  });
});

test("pin, mute and archive are the same on all of one's devices @everyday", async ({ open }) => {
  const [ana, ben] = await newGroup();
  const [page, tablet] = await Promise.all([open(ana), open(ana)]);
  const topOf = async (title: string) => (await chatRow(tablet, title).boundingBox()).y;

  await hold(chatRow(page, 'Cleo'));
  await choose(page, 'Pin');
  await post(ben, pairId(ana.uid, ben.uid), 'Newest');
  await expect(chatRow(tablet, 'Cleo')).toHaveAccessibleName(/Pinned$/);
  await expect(chatRow(tablet, 'Ben')).toContainText('Newest');
  expect(await topOf('Cleo')).toBeLessThan(await topOf('Ben'));
  expect(await topOf('Ben')).toBeLessThan(await topOf('Climbers'));

  await hold(chatRow(page, 'Ben'));
  await press(page, 'Mute');
  await choose(page, 'Mute for 8 hours');
  await expect(chatRow(tablet, 'Ben')).toHaveAccessibleName(/Muted 1 unread$/);

  await hold(chatRow(page, 'Climbers'));
  await choose(page, 'Archive');
  await expect(chatRow(tablet, 'Climbers')).toBeHidden();
  await press(tablet, 'Archived 1');
  await hold(chatRow(tablet, 'Climbers'));
  await choose(tablet, 'Unarchive');
  await expect(chatRow(page, 'Climbers')).toBeVisible();

  await goOffline(page);
  await page.getByRole('searchbox').fill('climb');
  await expect(page.getByRole('heading', { name: 'Chats', level: 2 })).toBeVisible();
  await openChat(page, 'Climbers');
  await goOnline(page);

  await press(page, 'Attach');
  await choose(page, 'Play Ludo');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});
