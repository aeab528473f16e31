import { MINUTE } from '@/domain/time';
import { expect, test } from '@/test/support/fixture';
import {
  button,
  enterChat,
  holdMicrophone,
  recordedFor,
  twoFriends,
} from '@/test/support/mediaPages';

/** The app's audio elements are not in the document, so the test keeps hold of them. */
const collectAudio = (context) =>
  context.addInitScript(() => {
    window.sounds = [];
    window.Audio = new Proxy(Audio, {
      construct(Original, [source]) {
        // The first note loops, so that it cannot end before the test is done with it.
        window.sounds.push(
          Object.assign(new Original(source), { loop: window.sounds.length === 0 }),
        );
        return window.sounds.at(-1);
      },
    });
  });

const sounding = (page) =>
  page.evaluate(() =>
    window.sounds
      .filter((sound) => !sound.paused)
      .map((sound) => ({
        rate: sound.playbackRate,
        isHeard: sound.webkitAudioDecodedByteCount > 0,
      })),
  );

test('voice notes are recorded with or without holding, and play one at a time', async ({
  open,
}) => {
  const members = await twoFriends();
  const [ana, ben] = await Promise.all([
    open(members[0], { permissions: ['notifications'] }).then((page) =>
      enterChat(page, members[1]),
    ),
    open(members[1], { prepare: collectAudio }).then((page) => enterChat(page, members[0])),
  ]);
  const notes = ben.getByRole('slider', { name: 'Voice note' });
  const play = button(ben, 'Play voice note');

  await test.step('without permission the controls are off, and wake when it is given', async () => {
    const allow = button(ana.getByRole('dialog'), 'Allow in Settings');
    await button(ana, 'Voice notes are off').click();
    await expect(allow).toBeVisible();
    await ana.keyboard.press('Escape');
    await button(ana, 'Attach').click();
    await expect(button(ana, 'Take photo')).toBeDisabled();
    await expect(button(ana, 'Choose from library')).toBeEnabled();

    await ana.context().grantPermissions(['camera']);
    await expect(button(ana, 'Take photo')).toBeEnabled();
    await expect(button(ana, 'Record video')).toBeDisabled();
    await expect(allow).toBeVisible();
    await ana.context().grantPermissions(['microphone']);
    await expect(allow).toBeHidden();
    await ana.keyboard.press('Escape');
  });

  await test.step('a tap gives a hint and no note, and the hint records hands-free', async () => {
    await button(ana, 'Record voice note').click();
    await expect(ana.getByText('Hold to record')).toBeVisible();
    await button(ana, 'Start recording hands-free').click();
    await recordedFor(ana, 4);
    // A swipe to reply gives the covered field the keyboard, and a key must not cost the note.
    const field = ana.getByRole('textbox', { name: 'Message', exact: true });
    await field.fill('a');
    await expect(ana.getByRole('timer')).toBeVisible();
    await field.clear();
    await expect(ana.getByRole('slider')).toHaveCount(0);
    await button(ana, 'Send voice note').click();
    await expect(notes).toHaveCount(1);
  });

  await test.step('sliding left cancels; letting go sends', async () => {
    await (await holdMicrophone(ana)).slideBy(-150, 0);
    await expect(ana.getByRole('timer')).toBeHidden();
    await ana.mouse.up();

    await holdMicrophone(ana);
    await ana.mouse.up();
    await expect(notes).toHaveCount(2);
    await expect(ana.getByText('Hold to record')).toBeHidden();
  });

  await test.step('sliding up goes on hands-free, and stops at 15 minutes', async () => {
    await (await holdMicrophone(ana)).slideBy(0, -100);
    await ana.mouse.up();
    await ana.clock.setSystemTime(Date.now() + 16 * MINUTE);
    await expect(ana.getByRole('timer')).toHaveText('15:00');
    await expect(ana.getByText('15 min is the limit')).toBeVisible();
    await button(ana, 'Delete recording').click();
  });

  await test.step('a note plays, seeks and speeds up, and makes way for another', async () => {
    await play.first().click();
    await expect.poll(() => sounding(ben)).toEqual([{ rate: 1, isHeard: true }]);
    await button(ben, 'Pause voice note').click();

    const length = Number(await notes.first().getAttribute('aria-valuemax'));
    await notes.first().click();
    await expect
      .poll(() => ben.evaluate(() => window.sounds.at(-1).currentTime))
      .toBeCloseTo(length / 2, 0);
    await button(ben, 'Speed 1×').click();
    await button(ben, 'Speed 1.5×').click();
    expect(await ben.evaluate(() => window.sounds.at(-1).playbackRate)).toBe(2);
    await button(ben, 'Speed 2×').click();

    await play.first().click();
    await expect(play).toHaveCount(1);
    await play.click();
    await expect(play).toHaveCount(2);
    expect(await sounding(ben)).toEqual([]);
    await expect(notes).toHaveCount(2);
  });
});
