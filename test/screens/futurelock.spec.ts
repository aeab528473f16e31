import { openPhone } from '@/test/support/client';
import { expect, goOffline, test } from '@/test/support/fixture';
import { dayIn, released, seal } from '@/test/support/futurelock';
import { addFile, heading, lockRow, messageField } from '@/test/support/futurelockPages';
import { localPhoto, photoFile } from '@/test/support/mediaFiles';
import { twoFriends } from '@/test/support/mediaPages';
import { createMember } from '@/test/support/members';
import { connect } from '@/test/support/people';
import { button, openTab } from '@/test/support/peoplePages';
import { picture } from '@/test/support/screens';

const text =
  "A year ago tonight we missed the last train and walked home over the hills.\n\nYou swore you'd learn to sail by now. Well? I'm free on Saturday.";

test('writing a FutureLock', async ({ open }) => {
  const [ana] = await twoFriends();
  const page = await open(ana);
  await openTab(page, 'FutureLock');
  await expect(page.getByText('Nothing scheduled.')).toBeVisible();
  await picture(page, 'futurelock/empty');

  await button(page, 'Write').click();
  await button(page, 'Seal it').click();
  await picture(page, 'futurelock/composer-refused');
  await lockRow(page, 'To Future me').click();
  await picture(page, 'futurelock/recipient');
  await page.getByRole('dialog').getByRole('button', { name: 'Ben Okafor' }).click();
  await page.getByRole('button', { name: 'Choose a day' }).click();
  await picture(page, 'futurelock/day');
  await button(page, 'Choose this day').click();

  await page.getByRole('radio', { name: 'In a year' }).click();
  await messageField(page).fill(text);
  await addFile(page, await photoFile());
  await expect(button(page, 'Photo')).toBeVisible();
  await picture(page, 'futurelock/composer');
  await button(page, 'Seal it').click();
  await picture(page, 'futurelock/confirm');
  await button(page, 'Seal and send').click();
  await expect(heading(page, 'Sealed')).toBeVisible();
  await picture(page, 'futurelock/sealed');
  await button(page, 'Done').click();
  await lockRow(page, 'To Ben Okafor').click();
  await picture(page, 'futurelock/locked-own');
});

test('waiting for a FutureLock, and opening one', async ({ open }) => {
  const [ana, ben] = await twoFriends();
  const maria = await createMember({ displayName: 'Maria da Conceição Albuquerque Teixeira' });
  await connect(ana, maria);
  const phone = await openPhone(ben);
  const attachment = await phone.futureLocks.attachments.encrypt(await localPhoto());
  await phone.media.upload({ kind: 'sealed', mediaKey: attachment.mediaKey });
  await phone.kill();
  await released(ben, ana, { text, attachment });
  await released(ana, ana);
  await seal(maria, ana, { day: dayIn(3600), zone: 'America/Sao_Paulo' });
  await seal(ana, ben, { day: dayIn(40) });

  const page = await open(ana, { timezoneId: 'UTC' });
  await openTab(page, 'FutureLock');
  await expect(lockRow(page, 'From Maria')).toBeVisible();
  await picture(page, 'futurelock/received');
  await lockRow(page, 'From Maria').click();
  await picture(page, 'futurelock/locked');
  await button(page, 'Back').click();

  await lockRow(page, 'From Ben Okafor').click();
  await picture(page, 'futurelock/ready');
  await button(page, 'Break the seal').click();
  await expect(button(page, 'Photo')).toBeVisible();
  await picture(page, 'futurelock/opened');
  await button(page, 'Back').click();

  await goOffline(page);
  await openTab(page, 'Opened');
  await picture(page, 'futurelock/offline');
});
