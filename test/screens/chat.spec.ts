import { pairId } from '@/domain/ids';
import { DAY, HOUR } from '@/domain/time';
import { field, fillIn, press } from '@/test/support/accountPages';
import { db } from '@/test/support/admin';
import { makeGroup, post, watch } from '@/test/support/chat';
import { beginInThePast } from '@/test/support/chatLab/past';
import {
  bubble,
  chatRow,
  choose,
  composer,
  hold,
  holdMessage,
  onMessage,
  openChat,
  say,
  ticks,
} from '@/test/support/chatPages';
import { openPhone, stopClients } from '@/test/support/client';
import { expect, goOffline, goOnline, test } from '@/test/support/fixture';
import { localPhoto, localVoice } from '@/test/support/mediaFiles';
import { createMember } from '@/test/support/members';
import { block, connect, disconnect } from '@/test/support/people';
import { picture } from '@/test/support/screens';

test.afterEach(stopClients);

async function friends(...names: string[]) {
  const [ana, ...others] = await Promise.all(
    ['Ana Silva', ...names].map((displayName) => createMember({ displayName })),
  );
  for (const other of others) {
    await connect(ana, other);
    await beginInThePast(db, [pairId(ana.uid, other.uid)], 3 * DAY);
  }
  return [ana, ...others];
}

test('the chats list', async ({ open }) => {
  const [ana, ben, cleo, dev, eli] = await friends(
    'Ben Okafor',
    'Cleo Marchetti-Villanueva de la Torre',
    'Dev Patel',
    'Eli Novak',
  );
  const withAna = ({ uid }) => pairId(ana.uid, uid);
  await post(ana, withAna(cleo), 'I left the keys under the blue pot', Date.now() - DAY);
  await post(dev, await makeGroup(ana, [ben, dev], 'Sunday climbers'), 'Who has the long rope?');
  await post(ben, withAna(ben), 'Are you around?');
  await post(ben, withAna(ben), 'The café by the station opens at nine, see you there');

  const page = await open(ana);
  await openChat(page, 'Dev Patel');
  await expect(page.getByText('No messages yet').filter({ visible: true })).toBeVisible();
  await picture(page, 'chat/conversation-empty');
  await composer(page).fill('About Saturday,');
  await press(page, 'Back');
  await hold(chatRow(page, 'Sunday climbers'));
  await picture(page, 'chat/list-options');
  await choose(page, 'Pin');
  await hold(chatRow(page, eli.displayName));
  await choose(page, 'Archive');
  await picture(page, 'chat/list');

  await page.getByRole('searchbox').fill('cafe');
  await expect(page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await picture(page, 'chat/search');
  await press(page, 'Clear');
  await press(page, /^Archived/);
  await picture(page, 'chat/archived');
  await press(page, 'Back');

  await press(page, 'Start a chat');
  await choose(page, 'New chat');
  await picture(page, 'chat/new-chat');
  await press(page, 'Back');
  await press(page, 'Start a chat');
  await choose(page, 'New group');
  await field(page, 'Group name').fill('Book club');
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await picture(page, 'chat/new-group');
});

test('a direct chat', async ({ open }) => {
  const [ana, ben] = await friends('Ben Okafor', 'Dev Patel');
  const id = pairId(ana.uid, ben.uid);
  const question = await post(ana, id, 'Are we still on for tomorrow?', Date.now() - DAY);
  await post(
    ben,
    id,
    {
      kind: 'text',
      text: 'Yes! The menu is at example.com/menu',
      replyTo: { id: question.id, senderId: ana.uid },
    },
    Date.now() - HOUR,
  );
  await post(ben, id, 'مرحبا، أراك غدا في المقهى عند الساعة التاسعة صباحا');
  await post(ben, id, '🥐☕️');
  const phone = await openPhone(ben);
  const bens = watch(phone, id);
  const stopReading = phone.chat.view(id);

  const page = await open(ana);
  await openChat(page, 'Ben Okafor');
  await say(page, 'Perfect, I will book a table');
  await expect(ticks(bubble(page, 'Perfect'), 'Read')).toBeVisible();
  await phone.chat.react(bens.last(), '❤️');
  stopReading();
  await say(page, 'Nine sharp');
  await expect(ticks(bubble(page, 'Nine sharp'), 'Delivered')).toBeVisible();
  await picture(page, 'chat/conversation');

  await holdMessage(page, 'Nine sharp');
  await picture(page, 'chat/message-options');
  await choose(page, 'More reactions');
  await expect(page.getByText('😀')).toBeVisible();
  await picture(page, 'chat/emoji');
  await choose(page, 'Close');
  await press(page, /^1 reaction/);
  await picture(page, 'chat/reactions');
  await choose(page, 'Close');
  await onMessage(page, 'Nine sharp', 'Forward');
  await page.getByRole('checkbox', { name: 'Dev Patel' }).click();
  await picture(page, 'chat/forward');
  await choose(page, 'Close');

  await goOffline(page);
  await say(page, 'In the tunnel now');
  await onMessage(page, 'Nine sharp', 'Reply');
  await composer(page).fill('Make that half past, the trains are slow on a Sunday morning');
  await picture(page, 'chat/offline-reply');
  await disconnect(ben, ana);
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await picture(page, 'chat/failed-and-closed');
});

test('a group', async ({ open }) => {
  const [ana, ben, cleo, dev] = await friends('Ben Okafor', 'Cleo Marchetti', 'Dev Patel');
  const id = await makeGroup(ana, [ben, cleo, dev], 'Sunday climbers');
  await block(ana, dev);
  const phone = await openPhone(ben);
  const bens = watch(phone, id);
  phone.chat.view(id);
  await post(cleo, id, 'The forecast looks dry');
  await post(dev, id, 'Hello all');

  const page = await open(ana);
  await openChat(page, 'Sunday climbers');
  await press(page, 'Attach');
  await picture(page, 'chat/attach');
  await choose(page, 'Create a poll');
  await press(page, 'Add an option');
  await fillIn(page, {
    Question: 'Where to?',
    'Option 1': 'The quarry',
    'Option 2': 'Sea cliffs',
    'Option 3': 'Indoors',
  });
  await picture(page, 'chat/new-poll');
  await press(page, 'Send poll');
  await expect.poll(bens.texts).toContain('Where to?');
  await phone.chat.vote(bens.last(), [1]);
  await page.getByRole('radio', { name: 'Sea cliffs, 1 vote' }).click();
  await picture(page, 'chat/group');
  await press(page, /^See who voted/);
  await picture(page, 'chat/votes');
  await choose(page, 'Close');
  await onMessage(page, 'Where to?', 'Message info');
  await expect(page.getByRole('list', { name: 'Not yet delivered to' })).toBeVisible();
  await picture(page, 'chat/message-info');
  await choose(page, 'Close');

  const photos = await Promise.all(
    ['coral', 'teal', 'gold', 'slateblue', 'seagreen'].map((color) => localPhoto({ color })),
  );
  await phone.chat.sendMedia(id, photos, { caption: 'Last time, just before the rain came in' });
  await expect(page.getByRole('button', { name: 'Photo', exact: true })).toHaveCount(5);
  await phone.chat.sendMedia(id, [await localVoice()]);
  await expect(page.getByRole('button', { name: 'Play voice note' })).toBeVisible();
  await picture(page, 'chat/media');

  await press(page, /Group info$/);
  await picture(page, 'chat/group-info');
  await press(page, 'Rename');
  await picture(page, 'chat/rename');
  await choose(page, 'Close');
  await press(page, 'Photos and videos');
  await expect(page.getByRole('button', { name: 'Photo', exact: true })).toHaveCount(5);
  await picture(page, 'chat/gallery');
});
