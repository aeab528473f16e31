import { distinctMoves, legalMoves } from '@/domain/ludo/moves';
import { logPages } from '@/functions/src/ludo/documents';
import { join } from '@/functions/src/ludo/invites';
import { leave } from '@/functions/src/ludo/leaving';
import { db, serverContext } from '@/test/support/admin';
import { randomId } from '@/test/support/client';
import { goOffline, goOnline, test } from '@/test/support/fixture';
import { as, createPlayers, inviteTo, playUntil, startedGame } from '@/test/support/ludo';
import {
  button,
  heading,
  openLobby,
  playUntilRollFor,
  roll,
  rollAndMove,
  wins,
} from '@/test/support/ludoPages';
import { picture } from '@/test/support/screens';

test('the Ludo lobby', async ({ open }) => {
  const [ana, ben, cleo, dev] = await createPlayers(4);
  const page = await open(ana);
  await openLobby(page);
  await page.getByText('No games yet').waitFor();
  await picture(page, 'ludo/lobby-empty');

  await button(page, 'How to play').click();
  await picture(page, 'ludo/rules');
  await button(page, 'Got it').click();

  await page.getByRole('button', { name: 'Team Up' }).click();
  for (const name of ['Ben', 'Cleo']) await page.getByRole('checkbox', { name }).click();
  await picture(page, 'ludo/new-game');
  await page.getByRole('checkbox', { name: 'Dev' }).click();
  await button(page, 'Invite').click();
  await page.waitForURL(/ludo\/\w+/);
  await join(await as(ben), { gameId: page.url().split('/').at(-1), salt: randomId() });
  await page.getByText('Joined').waitFor();
  await picture(page, 'ludo/waiting-room');
  await button(page, 'Back').click();

  await playUntil(await startedGame('classic', [ana, ben]));
  await playUntil(await startedGame('classic', [ben, ana]));
  const invite = await inviteTo('classic', [cleo, ana]);
  const running = await startedGame('classic', [ana, dev, ben]);
  await page.getByText('Your turn').waitFor();
  await picture(page, 'ludo/lobby');
  await playUntil(running);

  await page.getByRole('button', { name: 'Cleo Marsh' }).click();
  await picture(page, 'ludo/invite');
  await leave(await serverContext(), invite, cleo.uid);
  await page.getByText('no longer open').waitFor();
  await picture(page, 'ludo/gone');
  await button(page, 'Back').click();

  await goOffline(page);
  await picture(page, 'ludo/lobby-offline');
});

test('the Ludo board', async ({ open }) => {
  const players = await createPlayers(4);
  const [ana, ben] = players;
  const page = await open(ana);
  await openLobby(page);

  const duel = await startedGame('classic', [ben, ana]);
  await page.getByText("Ben's turn").click();
  await picture(page, 'ludo/board-opening');
  await goOffline(page);
  await picture(page, 'ludo/board-offline');
  await goOnline(page);
  await playUntil(duel);
  const [{ ref }] = (await logPages(db, duel).get()).docs;
  const [first, ...rest] = (await ref.get()).get('entries');
  await ref.update({ entries: [{ ...first, value: (first.value % 5) + 1 }, ...rest] });
  await button(page, 'Check the dice').click();
  await heading(page, "The dice don't check out").waitFor();
  await picture(page, 'ludo/dice-altered');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  const gameId = await startedGame('teamUp', players, 'a win for Ana 17');
  await page.getByText('Your turn').click();
  await page.getByRole('switch', { name: 'Record' }).click();
  await playUntil(
    gameId,
    ({ before }) =>
      before.rollCount > 80 && before.turnUserId === ana.uid && before.awaiting === 'roll',
  );
  await picture(page, 'ludo/board-roll');
  const choice = await playUntilRollFor(gameId, ({ ownerId, captures }, play) => {
    const isLate = play.rollCount > 150;
    return (
      isLate &&
      ownerId === ana.uid &&
      captures.length > 0 &&
      distinctMoves(legalMoves(play)).length > 3
    );
  });
  await roll(page, choice);
  await page.getByText('Capture').first().waitFor();
  await picture(page, 'ludo/board-choose');

  await rollAndMove(page, await playUntilRollFor(gameId, wins));
  await button(page, 'Share clip').waitFor();
  await picture(page, 'ludo/result');
  await button(page, 'Check the dice').click();
  await heading(page, 'The dice were fair').waitFor();
  await picture(page, 'ludo/dice');
  await button(page, 'Back').click();

  // Holds the encoder at its third still.
  await page.evaluate(() => {
    const decode = createImageBitmap;
    let decoded = 0;
    window.createImageBitmap = (still) => (++decoded < 3 ? decode(still) : new Promise(() => {}));
  });
  await button(page, 'Share clip').click();
  await page
    .locator('[role=progressbar]:not([aria-valuenow="0"])[aria-label="Making your clip"]')
    .waitFor();
  await picture(page, 'ludo/making-clip');
});
