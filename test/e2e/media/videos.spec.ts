import { readFile } from 'node:fs/promises';
import { expect, test } from '@/test/support/fixture';
import { padTo, PLACE, probe, videoFile } from '@/test/support/mediaFiles';
import {
  attach,
  button,
  enterChat,
  previewOn,
  saveFromViewer,
  twoFriends,
} from '@/test/support/mediaPages';

const STATING_NO_LENGTH = '-movflags frag_keyframe+empty_moov';

test('acceptance 5: a 4-minute video is refused with the length limit; shorter ones arrive and play', async ({
  open,
}) => {
  const members = await twoFriends();
  const [ana, ben] = await Promise.all(
    members.map(async (member, at) => enterChat(await open(member), members[1 - at])),
  );
  const refusal = ana.getByRole('alert');

  await attach(ana, await videoFile({ seconds: 240 }));
  await expect(refusal).toHaveText('A video can be up to 3 min long. This one is 4 min.');
  await expect(previewOn(ana)).toBeHidden();

  await test.step('one over 100 MB is refused', async () => {
    await attach(ana, await padTo(await videoFile(), 100_500_000));
    await expect(refusal).toHaveText('A video can be up to 100 MB. This one is 100.5 MB.');
  });

  await test.step('of 181 s and 180 s, each is measured, and only the second goes', async () => {
    await attach(
      ana,
      await videoFile({ seconds: 181, options: STATING_NO_LENGTH }),
      await videoFile({ seconds: 180, location: true, extension: 'mov' }),
    );
    await expect(refusal).toHaveText('A video can be up to 3 min long. This one is 3 min 1 s.');
    await button(previewOn(ana), 'Send').click();
  });

  await test.step('it shows its first frame, plays, and holds no place', async () => {
    const tile = button(ben, 'Video, 3:00');
    await expect(tile.locator('img').last()).toHaveJSProperty('naturalWidth', 320);
    await expect(ben.getByRole('button', { name: /^Video, / })).toHaveCount(1);
    await tile.click();
    await expect
      .poll(() => ben.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0.2);

    const saved = await saveFromViewer(ben);
    expect(Number((await probe(saved)).format.duration)).toBe(180);
    expect((await readFile(saved)).includes(PLACE)).toBe(false);
  });
});
