import type { Route } from '@playwright/test';
import { DAY, HOUR, SECOND } from '@/domain/time';
import { bubble } from '@/test/support/chatPages';
import { moveClock } from '@/test/support/clock';
import { expect, goOffline, goOnline, test } from '@/test/support/fixture';
import { localPhoto, localVideo, photoFile, videoFile } from '@/test/support/mediaFiles';
import { pickFromLibrary } from '@/test/support/mediaPages';
import { createMember } from '@/test/support/members';
import { block, connect } from '@/test/support/people';
import { button, confirm, openTab } from '@/test/support/peoplePages';
import { settle } from '@/test/support/settle';
import { post, textStatus, uploaded, viewersOf } from '@/test/support/status';

let ana, ben;
test.beforeEach(async () => {
  [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map((displayName) => createMember({ displayName })),
  );
  await connect(ana, ben);
});

const withClock = { prepare: (context) => context.clock.install() };
const story = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} .`) });
const expectPlace = (page, place) =>
  expect(page.getByRole('progressbar', { name: `Status ${place}` })).toBeVisible();

async function openStory(page, name) {
  await openTab(page, 'Status');
  await story(page, name).click();
}

test('acceptance 7: a photo status is viewed, listed under "Viewed by", and gone after 24 h', async ({
  open,
}) => {
  const [anas, bens] = await Promise.all([open(ana), open(ben)]);
  await openTab(anas, 'Status');
  await button(anas, 'Add').click();
  await anas.getByRole('textbox', { name: 'Status text' }).fill('Last light');
  await button(anas, 'Photo or video').click();
  await pickFromLibrary(anas, await videoFile({ seconds: 31 }));
  await expect(anas.getByText('A video can be up to 30 s long. This one is 31 s.')).toBeVisible();
  await button(anas, 'Photo or video').click();
  await pickFromLibrary(anas, await photoFile());

  await test.step('a failure loses nothing', async () => {
    await expect(anas.getByRole('textbox', { name: 'Caption' })).toHaveValue('Last light');
    await goOffline(anas);
    await button(anas, 'Post').click();
    await expect(anas.getByText("Can't reach Morrow.")).toBeVisible();
    await goOnline(anas);
    await button(anas, 'Post').click();
  });

  await story(anas, 'My status Just').click();
  await button(anas, 'Viewed by 0').click();
  await openStory(bens, 'Ana');
  await button(bens, 'Pause').click();
  await expect(bens.getByRole('img', { name: 'Photo status' }).last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await expect(bens.getByText('Last light')).toBeVisible();
  await expect(
    anas.getByRole('dialog', { name: 'Viewed by' }).getByRole('button', { name: /^Ben .*\d:\d\d/ }),
  ).toBeVisible();

  await moveClock(DAY);
  await expect(bens.getByText('No statuses right now.')).toBeVisible();
  await expect(button(anas, 'My status Shows for 24 hours')).toBeVisible();
});

test('the viewer moves by time, tap, hold and swipe, and a reply reaches the chat', async ({
  open,
}) => {
  const cleo = await createMember({ displayName: 'Cleo' });
  await connect(ben, cleo);
  await post(cleo, textStatus('From Cleo'), HOUR);
  const [video] = await uploaded(ana, await localVideo({ seconds: 1 }));
  for (const content of [textStatus('One'), textStatus('Two'), textStatus('Three'), video])
    await post(ana, content);
  const page = await open(ben, withClock);

  await openStory(page, 'Ana');
  await expectPlace(page, '1 of 4');
  await page.clock.fastForward(5 * SECOND);
  await expectPlace(page, '2 of 4');
  await page.touchscreen.tap(90, 400);
  await expectPlace(page, '1 of 4');

  await test.step('a hold pauses, and a swipe down closes', async () => {
    await page.mouse.move(250, 300);
    await page.mouse.down();
    await page.clock.runFor(SECOND / 2);
    await settle(page);
    await page.clock.fastForward(6 * SECOND);
    await page.mouse.up();
    await expectPlace(page, '1 of 4');
    await page.mouse.down();
    await page.mouse.move(250, 560, { steps: 6 });
    await page.mouse.up();
  });

  await test.step('it opens at the first unviewed, and waits for a reply', async () => {
    await story(page, 'Ana 2 new').click();
    await expectPlace(page, '3 of 4');
    await page.getByRole('textbox', { name: 'Reply' }).fill('Count me in');
    await page.clock.fastForward(6 * SECOND);
    await expectPlace(page, '3 of 4');
    await button(page, 'Send reply').click();
  });

  await test.step("a video's end leads to the next person, whose block closes the viewer", async () => {
    await page.touchscreen.tap(250, 400);
    await expect(story(page, 'Cleo')).toBeVisible();
    await button(page, 'Pause').click();
    await block(cleo, ben);
    await expect(page.getByRole('heading', { name: 'Viewed' })).toBeVisible();
    await expect(story(page, 'Cleo')).toBeHidden();
  });

  await openTab(page, 'Chats');
  await page.getByRole('button', { name: 'Count me in' }).click();
  await expect(bubble(page, 'Count me in')).toContainText(/Their status\s*Three/);
});

test('a photo that takes 4 s to load counts as viewed only then, and still shows for 5 s', async ({
  open,
}) => {
  const [photo] = await uploaded(ana, await localPhoto());
  const id = await post(ana, photo);
  const unseenId = await post(ana, textStatus());
  const page = await open(ben, withClock);
  const held = new Promise<Route>((hold) => void page.route(/\/media\/.*signature=/, hold));

  await openStory(page, 'Ana');
  const download = await held;
  await page.clock.fastForward(4 * SECOND);
  expect([await viewersOf(id), await viewersOf(unseenId)]).toEqual([[], []]);

  const now = () => page.evaluate(() => performance.now());
  const loadedAt = await now();
  await download.continue();
  await expectPlace(page, '2 of 2');
  expect((await now()) - loadedAt).toBeGreaterThanOrEqual(5 * SECOND);
  expect(await viewersOf(id)).toEqual([ben.uid]);
});

test('"Viewed by" pauses the viewer, a screen reader stops it, and the owner can delete', async ({
  open,
}) => {
  await post(ana, textStatus('Earlier'));
  const page = await open(ana, withClock);
  await openTab(page, 'Status');
  await button(page, 'Add').click();
  const field = page.getByRole('textbox', { name: 'Status text' });
  await field.fill('a'.repeat(701));
  await expect(page.getByText('Use at most 700 characters.')).toBeVisible();
  await field.fill('Later');
  await page.getByRole('radio', { name: 'Pine' }).click();
  await button(page, 'Close').click();
  await confirm(page, 'Discard this status?', 'Keep editing');
  await button(page, 'Post').click();

  await story(page, 'My status').click();
  await button(page, 'Viewed by 0').click();
  await expect(page.getByText('No views yet.')).toBeVisible();
  await page.clock.fastForward(6 * SECOND);
  await confirm(page, 'Viewed by', 'Close');
  await expectPlace(page, '1 of 2');
  await page.clock.fastForward(5 * SECOND);
  await expectPlace(page, '2 of 2');
  await button(page, 'Close').click();

  await page.evaluate(() => localStorage.setItem('screenReader', 'on'));
  await story(page, 'My status').click();
  await expectPlace(page, '1 of 2');
  await page.clock.fastForward(6 * SECOND);
  await button(page, 'Delete status').click();
  await confirm(page, 'Delete this status?', 'Delete');
  await expectPlace(page, '1 of 1');
  await expect(page.getByText('Later')).toBeVisible();
  await expect(page.getByText('Earlier')).toBeHidden();
});
