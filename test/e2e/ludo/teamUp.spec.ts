import { isSafe, ringSquare } from '@/domain/ludo/board';
import { areOneSide, seatOf } from '@/domain/ludo/play';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  signIn,
  test,
} from '@/test/support/fixture';
import { createPlayers, storedGame } from '@/test/support/ludo';
import {
  button,
  heading,
  openLobby,
  playUntilRollFor,
  rollAndMove,
  wins,
} from '@/test/support/ludoPages';
import { hasRegistered, tapNotice } from '@/test/support/push';

const partnerOf = (play, uid) =>
  play.playerIds.find((other) => other !== uid && areOneSide(play, uid, other));

function landsOnPartner({ ownerId, to, captures }, play) {
  const partner = partnerOf(play, ownerId);
  const squares = play.tokens[partner].map((at) => ringSquare(seatOf(play, partner), at));
  return (
    !isSafe(to) && captures.length === 0 && squares.includes(ringSquare(seatOf(play, ownerId), to))
  );
}

test('acceptance 10: four connections play Team Up, teammates share a square, and eight home wins', async ({
  open,
  openSignedOut,
}) => {
  const members = await createPlayers(4);
  const pages = await Promise.all([
    ...members.slice(0, 3).map((member) => open(member)),
    openSignedOut(),
  ]);
  const [ana, ben, cleo, dev] = pages;
  const pageOf = (uid) => pages[members.findIndex((member) => member.uid === uid)];
  await hasRegistered(members[2]);
  let link;

  await test.step('Ana invites three connections and picks her partner', async () => {
    await openLobby(ana);
    await ana.getByRole('button', { name: 'Team Up' }).click();
    for (const name of ['Ben', 'Cleo', 'Dev']) {
      await expect(button(ana, 'Invite')).toBeDisabled();
      await ana.getByRole('checkbox', { name }).click();
    }
    await button(ana, 'Invite').click();
    await button(ana, 'Team up with Ben Okafor').click();
    await expect(ana.getByRole('group', { name: 'Your team' })).toContainText('Ben Okafor');
    await expect(button(ana, 'Start game')).toBeDisabled();
    await button(ana, 'Copy invite link').click();
    await ana.getByText('Link copied.').waitFor();
    link = await ana.evaluate(() => navigator.clipboard.readText());
  });

  await test.step('they join from the lobby, from the notice, and by the link after signing in', async () => {
    await ben.getByRole('tab', { name: 'Ludo, 1 new' }).click();
    await tapNotice(cleo, 'Ludo: Team Up');
    await dev.goto(link);
    await signIn(dev, members[3]);
    for (const page of [ben, cleo, dev]) await button(page, 'Join').click();
    await button(ana, 'Start game').click();
    await expect(heading(ana, 'Your turn')).toBeVisible();
    for (const page of [ben, cleo, dev]) await expect(heading(page, "Ana's turn")).toBeVisible();
    await expect(button(ben, 'Roll')).toBeDisabled();
  });

  const gameId = link.split('/').at(-1);

  await test.step("a token lands on its teammate's, off the safe squares, and both stay", async () => {
    const turn = await playUntilRollFor(gameId, landsOnPartner);
    const page = pageOf(turn.uid);
    await rollAndMove(page, turn);
    await expect(page.getByText(`You moved ${turn.move.to - turn.move.from}.`)).toBeVisible();
    for (const player of [/^You, /, /, your partner, /]) {
      await expect(page.getByRole('button', { name: player })).toHaveAccessibleName(
        new RegExp(`[:;] square ${turn.move.to}[;.]`),
      );
    }
    const partner = partnerOf(turn.play, turn.uid);
    await expect
      .poll(async () => (await storedGame(gameId)).tokens)
      .toMatchObject({
        [turn.uid]: turn.play.tokens[turn.uid].with(turn.move.token, turn.move.to),
        [partner]: turn.play.tokens[partner],
      });
    await expectAccessible(page);
  });

  await test.step('the eighth token home wins, on every screen', async () => {
    const turn = await playUntilRollFor(gameId, wins);
    await rollAndMove(pageOf(turn.uid), turn);
    const winners = [turn.uid, partnerOf(turn.play, turn.uid)];
    for (const { uid } of members) {
      const result = winners.includes(uid)
        ? /^You and \w+ won!$/
        : /^(Ana and Ben|Cleo and Dev) won$/;
      await expect(heading(pageOf(uid), result)).toBeVisible();
    }
    const { tokens } = await storedGame(gameId);
    expect(winners.flatMap((uid) => tokens[uid])).toEqual(Array(8).fill(57));
    await expect(button(ana, 'Share clip')).toBeHidden();
  });

  await test.step('Cleo checks the dice', async () => {
    await button(cleo, 'Check the dice').click();
    await expect(heading(cleo, 'The dice were fair')).toBeVisible();
    await expect(cleo.getByText("Your phone's random value went into every roll.")).toBeVisible();
    await expect(cleo.getByRole('group', { name: 'Rolls of' })).toHaveCount(4);
  });

  await test.step('Ana offers a rematch, which Ben joins and Dev declines once he is back online', async () => {
    await button(dev, 'Back').click();
    await openLobby(dev);
    await goOffline(dev);
    await expect(dev.getByText("You're offline.").filter({ visible: true }).last()).toBeVisible();
    await expect(button(dev, 'New game')).toBeDisabled();

    await button(ana, 'Rematch').click();
    await button(ben, 'Join the rematch').click();
    await expect(ana.getByRole('group', { name: 'Your team' })).toContainText(
      /Ben Okafor\s*Joined/,
    );
    await goOnline(dev);
    await button(dev, 'Decline').click();
    await expect(ana.getByText("Dev can't play.")).toBeVisible();
    await expect(dev.getByRole('button', { name: /Team Up · .* won/ })).toBeVisible();

    await button(ana, 'Cancel game').click();
    await button(ana.getByRole('dialog'), 'Cancel game').click();
    await expect(ben.getByText('This game is no longer open.')).toBeVisible();
  });
});
