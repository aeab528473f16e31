import { readFile } from 'node:fs/promises';
import { chunk } from 'es-toolkit';
import { distinctMoves, legalMoves } from '@/domain/ludo/moves';
import { moveClockTo } from '@/test/support/clock';
import { expect, test } from '@/test/support/fixture';
import { createPlayers, startedGame, storedGame } from '@/test/support/ludo';
import {
  button,
  heading,
  openGame,
  playUntilRollFor,
  roll,
  rollAndMove,
  wins,
} from '@/test/support/ludoPages';
import { ffmpeg, probe } from '@/test/support/mediaFiles';

/** A headless browser grants no wake lock, so this one grants them and counts those held. */
const prepare = (context) =>
  context.addInitScript(() => {
    window.wakeLocks = 0;
    const request = async () => {
      window.wakeLocks++;
      return { release: () => window.wakeLocks-- };
    };
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
  });

/** The board's part of each frame, small and grey. */
async function boardsIn(video) {
  const raw = await ffmpeg(
    'gray',
    ['-i', video],
    '-vf crop=680:680,scale=60:60 -f rawvideo -pix_fmt gray',
  );
  return chunk([...(await readFile(raw))], 60 * 60);
}

const differs = (a, b) => a.filter((shade, pixel) => Math.abs(shade - b[pixel]) > 25).length > 3;

test('acceptance 11: a recorded game is shared as a video of the board', async ({ open }) => {
  const members = await createPlayers(2);
  const [ana, ben] = await Promise.all([open(members[0], { prepare }), open(members[1])]);
  const pageOf = (uid) => (uid === members[0].uid ? ana : ben);
  const gameId = await startedGame('classic', members, 'a stack, then a capture 0');
  await Promise.all([openGame(ana, /Your turn/), openGame(ben, /Ana's turn/)]);
  const wakeLocks = () => ana.evaluate(() => window.wakeLocks);
  const record = ana.getByRole('switch', { name: 'Record' });

  await test.step('recording keeps the screen awake', async () => {
    expect(await wakeLocks()).toBe(0);
    await record.click();
    await expect(record).toBeChecked();
    await expect.poll(wakeLocks).toBe(1);
  });

  await test.step('Ana misses a turn with her app closed, and finds the game as it stands', async () => {
    const board = ana.url();
    await ana.goto('about:blank');
    await moveClockTo((await storedGame(gameId)).deadline);
    await expect(ben.getByText('Ana ran out of time.')).toBeVisible();
    await ana.goto(board);
    await expect(ana.getByRole('button', { name: /^You, .* 1 of 3 turns missed/ })).toBeVisible();
    await expect(heading(ana, "Ben's turn")).toBeVisible();
    await expect(
      ana.getByRole('progressbar', { name: /^[12]\d seconds left/ }),
      "on the server's clock",
    ).toBeVisible();
    await expect(record).toBeChecked();
  });

  await test.step('she taps the lower token of a stack', async () => {
    const turn = await playUntilRollFor(gameId, ({ ownerId, from }, play) => {
      const isStacked = from > 0 && play.tokens[ownerId].filter((at) => at === from).length > 1;
      return pageOf(ownerId) === ana && isStacked && distinctMoves(legalMoves(play)).length > 1;
    });
    await rollAndMove(ana, turn);
    await expect
      .poll(async () => (await storedGame(gameId)).tokens[turn.uid][turn.move.token])
      .toBe(turn.move.to);
  });

  await test.step('she captures as a screen reader would, by what each move says that it does', async () => {
    const turn = await playUntilRollFor(
      gameId,
      ({ ownerId, captures }, play) =>
        pageOf(ownerId) === ana &&
        captures.length === 1 &&
        distinctMoves(legalMoves(play)).length > 1,
    );
    await roll(ana, turn);
    await ana.getByRole('button', { name: "capturing Ben's token" }).first().click();
    await expect(ben.getByText('Ana captured your token!')).toBeVisible();
  });

  await test.step('the game ends, and the screen may sleep', async () => {
    const turn = await playUntilRollFor(gameId, wins);
    await rollAndMove(pageOf(turn.uid), turn);
    await expect(heading(ana, / won/)).toBeVisible();
    await expect.poll(wakeLocks).toBe(0);
  });

  // In a browser, the share sheet is a download.
  const [shared] = await Promise.all([
    ana.waitForEvent('download'),
    button(ana, 'Share clip').click(),
  ]);
  const video = await shared.path();
  expect(shared.suggestedFilename()).toBe('Ludo.mp4');
  expect((await probe(video)).streams).toMatchObject([
    { codec_name: 'h264', width: 720, height: 900 },
  ]);

  const boards = await boardsIn(video);
  const changes = boards.filter((board, index) => index > 0 && differs(board, boards[index - 1]));
  expect(changes.length, 'the board changes').toBeGreaterThanOrEqual(3);
  expect(boards.length, 'the waits are left out').toBeLessThanOrEqual(20);

  await test.step('Ben leaves the rematch, which Ana wins and has no clip of', async () => {
    await button(ben, 'Rematch').click();
    await button(ana, 'Join the rematch').click();
    await button(ben, 'Start game').click();
    for (const name of ['Game options', 'Leave game', 'Leave']) await button(ben, name).click();
    await expect(ana.getByText('Everyone else left.')).toBeVisible();
    await expect(heading(ana, 'You won!')).toBeVisible();
    await expect(button(ana, 'Share clip')).toBeHidden();
    await expect(ben.getByRole('button', { name: /Classic · .* won/ })).toHaveCount(2);
  });
});
