import { HOUR } from '@/domain/time';
import { openPhone } from '@/test/support/client';
import { expect, goOffline, test } from '@/test/support/fixture';
import { localPhoto, photoFile } from '@/test/support/mediaFiles';
import { pickFromLibrary } from '@/test/support/mediaPages';
import { createMember } from '@/test/support/members';
import { connect } from '@/test/support/people';
import { button, openTab } from '@/test/support/peoplePages';
import { picture } from '@/test/support/screens';
import { post, textStatus, uploaded } from '@/test/support/status';

const named = (displayName) => createMember({ displayName });
const portrait = { width: 900, height: 1600 };
const longest = 'We walked until the road ran out, and then a little further. '
  .repeat(12)
  .slice(0, 700);

test('the Status tab and the viewer', async ({ open }) => {
  const [ana, ben, chika] = await Promise.all([
    named('Ana Silva'),
    named('Ben Lindqvist'),
    named('Chika Eze'),
  ]);
  await Promise.all([connect(ana, ben), connect(ana, chika)]);
  const [photo] = await uploaded(ben, await localPhoto(portrait));
  await post(ben, textStatus('Who is up for Ludo tonight? 🎲'), 5 * HOUR);
  await post(ben, { ...textStatus(longest), bgColor: 'Ember' }, 4 * HOUR);
  await post(ben, { ...photo, text: 'Last light over the harbour' }, 3 * HOUR);
  for (const age of [2 * HOUR, HOUR, HOUR / 2]) await post(chika, textStatus(), age);
  const id = await post(ana, { ...textStatus('New job, day one!'), bgColor: 'Orchid' }, HOUR);
  const bens = await openPhone(ben);
  bens.status.markViewed({ id, ownerId: ana.uid });

  const page = await open(ana);
  await openTab(page, 'Status');
  await page.getByRole('button', { name: ben.displayName }).click();
  await button(page, 'Pause').click();
  for (const name of ['text', 'longest-text', 'photo']) {
    await picture(page, `status/viewer-${name}`);
    await button(page, 'Next status').click();
  }
  await picture(page, 'status/tab');

  await page.getByRole('button', { name: 'My status' }).click();
  await button(page, 'Pause').click();
  await picture(page, 'status/viewer-own');
  await button(page, 'Viewed by 1').click();
  await picture(page, 'status/viewed-by');
  await bens.kill();
});

test('the status composer', async ({ open }) => {
  const page = await open(await named('Ana Silva'));
  await openTab(page, 'Status');
  await expect(page.getByText('No statuses right now.')).toBeVisible();
  await picture(page, 'status/tab-empty');

  await button(page, 'Add').click();
  await page.getByRole('textbox', { name: 'Status text' }).fill('Off to the coast for the weekend');
  await picture(page, 'status/composer-text');
  await button(page, 'Photo or video').click();
  await pickFromLibrary(page, await photoFile(portrait));
  await expect(button(page, 'Remove photo')).toBeVisible();
  await goOffline(page);
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await picture(page, 'status/composer-photo-failed');
});
