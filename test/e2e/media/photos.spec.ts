import { readFile, writeFile } from 'node:fs/promises';
import { chatRow } from '@/test/support/chatPages';
import { expect, goOffline, goOnline, test } from '@/test/support/fixture';
import { ffmpeg, padTo, photoFile, probe, scratchPath } from '@/test/support/mediaFiles';
import {
  attach,
  button,
  enterChat,
  pickWith,
  previewOn,
  saveFromViewer,
  twoFriends,
} from '@/test/support/mediaPages';

const STORE = /\/media\/\w+_[0-9a-f]{32}/;

const expectDrawn = (tile, width) =>
  expect(tile.locator('img').last()).toHaveJSProperty('naturalWidth', width);

/** How bright the top and the bottom half are, as the pixels are stored. */
const halvesOf = async (path) =>
  readFile(
    await ffmpeg('gray', '-noautorotate', ['-i', path], '-vf scale=1:2 -pix_fmt gray -f rawvideo'),
  );

test('photos arrive upright, resized and without their place, and open in the viewer', async ({
  open,
}) => {
  const members = await twoFriends();
  const [ana, ben] = await Promise.all(
    members.map(async (member, at) => enterChat(await open(member), members[1 - at])),
  );
  const tiles = button(ben, 'Photo');

  await test.step('a file that is too large, or no photo, is refused', async () => {
    await attach(ana, await padTo(await photoFile(), 16_200_000));
    await expect(ana.getByRole('alert')).toHaveText(
      'A photo can be up to 15 MB. This one is 16.2 MB.',
    );
    const broken = scratchPath('jpg');
    await writeFile(broken, 'no picture');
    await attach(ana, broken);
    await expect(ana.getByRole('alert')).toContainText("can't read this photo");
  });

  await test.step('a bubble has its size and a blur before the file loads', async () => {
    await ben.route(STORE, (route) => route.abort());
    await attach(ana, await photoFile({ width: 1800, height: 2400, sideways: true, gps: true }));
    await previewOn(ana).getByRole('textbox', { name: 'Caption' }).fill('From the ridge');
    await button(previewOn(ana), 'Send').click();

    const waiting = button(ben, 'Photo, not loaded');
    await expect(ben.getByText('From the ridge').last()).toBeVisible();
    await expect(waiting.locator('img').last()).toHaveAttribute('src', /^blob:/);
    const before = await waiting.boundingBox();
    await ben.unroute(STORE);
    await expectDrawn(tiles, 1536);
    expect(await tiles.boundingBox()).toEqual(before);
  });

  await test.step('the viewer zooms, and saves the file', async () => {
    await tiles.click();
    const photo = ben.getByRole('img', { name: 'Photo' }).last();
    await photo.dblclick({ delay: 30 });
    await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(390 * 2.5);

    const saved = await saveFromViewer(ben);
    const [sky, hills] = await halvesOf(saved);
    expect((await probe(saved)).streams[0]).toMatchObject({ width: 1536, height: 2048 });
    expect(sky).toBeGreaterThan(hills + 20);
    expect((await readFile(saved)).includes('Exif')).toBe(false);
    await button(ben, 'Close').click();
  });

  await test.step('of several, one is removed, and the small ones are not enlarged', async () => {
    await attach(ana, ...(await Promise.all([800, 700, 600].map((width) => photoFile({ width })))));
    await button(ana, 'Show photo 2 of 3').click();
    await button(ana, 'Remove').click();
    await button(previewOn(ana), 'Send').click();
    await expectDrawn(tiles.nth(1), 800);
    await expectDrawn(tiles.nth(2), 600);

    await tiles.nth(1).click();
    await expect(ben.getByText('2 of 3')).toBeVisible();
    await button(ben, 'Next').click();
    await expect(ben.getByText('3 of 3')).toBeVisible();
    expect((await probe(await saveFromViewer(ben))).streams[0].width).toBe(600);

    await ben.mouse.move(195, 300);
    await ben.mouse.down();
    await ben.mouse.move(195, 600, { steps: 8 });
    await ben.mouse.up();
    await expect(button(ben, 'Save or share')).toBeHidden();
  });

  await test.step('a queued photo can be cancelled', async () => {
    await goOffline(ana);
    await button(ana, 'Attach').click();
    await pickWith(ana, 'Take photo', await photoFile({ width: 500 }));
    await button(previewOn(ana), 'Send').click();
    await button(ana, 'Cancel upload').click();
    await expect(button(ana, 'Photo')).toHaveCount(3);
    await goOnline(ana);
  });

  await test.step('killed during an upload, with its cache cleared, the app still sends it', async () => {
    await ana.route(STORE, () => undefined);
    await attach(ana, await photoFile({ width: 400 }));
    const uploading = ana.waitForRequest((request) => request.method() === 'PUT');
    await button(previewOn(ana), 'Send').click();
    await uploading;
    await expect(ana.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
    // The upload starts while the message is being stored. The list shows it only once it is.
    await button(ana, 'Back').click();
    await expect(chatRow(ana, 'Ben').getByRole('img', { name: 'Waiting to send' })).toBeVisible();

    await ana.evaluate(async (uid) => {
      const disk = await navigator.storage.getDirectory();
      await disk.removeEntry(`cache-${uid}-media`, { recursive: true });
    }, members[0].uid);
    await ana.goto('about:blank');
    await ana.unroute(STORE);
    await expect(tiles).toHaveCount(3);
    await ana.goto('/');

    await expectDrawn(tiles.nth(3), 400);
    await expect(tiles).toHaveCount(4);
  });
});
