import { expect, goOffline, goOnline, test } from '@/test/support/fixture';
import { photoFile, videoFile } from '@/test/support/mediaFiles';
import {
  attach,
  button,
  enterChat,
  holdMicrophone,
  previewOn,
  recordedFor,
  twoFriends,
} from '@/test/support/mediaPages';
import { picture } from '@/test/support/screens';

test('photos and videos', async ({ open }) => {
  const [ana, ben] = await twoFriends();
  const page = await enterChat(await open(ana, { permissions: ['notifications'] }), ben);

  await button(page, 'Attach').click();
  await picture(page, 'media/camera-refused');
  await page.keyboard.press('Escape');

  await attach(page, await photoFile({ width: 900, height: 1200 }), await videoFile());
  await previewOn(page).getByRole('textbox').fill('The view from the ridge tonight');
  await picture(page, 'media/preview');

  await goOffline(page);
  await button(previewOn(page), 'Send').click();
  await expect(button(page, 'Cancel upload')).toHaveCount(2);
  await picture(page, 'media/uploading');
  await goOnline(page);
  await expect(button(page, 'Cancel upload')).toHaveCount(0);

  await button(page, 'Photo').click();
  await picture(page, 'media/viewer');
  await button(page, 'Next').click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await picture(page, 'media/viewer-video');

  const cutOff = await open(ben);
  await cutOff.route(/\/pass$/, (route) => route.abort());
  await enterChat(cutOff, ana);
  await goOffline(cutOff);
  await expect(button(cutOff, 'Photo, not loaded')).toBeVisible();
  await picture(cutOff, 'media/not-loaded');
  await button(cutOff, 'Photo, not loaded').click();
  await expect(button(cutOff, 'Try again')).toBeVisible();
  await picture(cutOff, 'media/viewer-error');
});

test('voice notes', async ({ open }) => {
  const members = await twoFriends();
  const [page, friend] = await Promise.all(
    members.map(async (member, at) => enterChat(await open(member), members[1 - at])),
  );

  for (const speaker of [friend, page]) {
    await holdMicrophone(speaker);
    await recordedFor(speaker, 4);
    await speaker.mouse.up();
  }
  await button(page, 'Play voice note').nth(1).click();
  await expect(page.getByRole('slider').last()).toHaveAttribute('aria-valuenow', /[1-9]/);
  await button(page, 'Pause voice note').click();
  await button(page, 'Record voice note').click();
  await picture(page, 'media/voice-hint');

  await button(page, 'Start recording hands-free').click();
  await recordedFor(page, 3);
  await picture(page, 'media/voice-hands-free');
  await button(page, 'Delete recording').click();

  await holdMicrophone(page);
  await picture(page, 'media/voice-held');
});
