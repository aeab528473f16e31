import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { timerCollection } from '@/dev/functions/time';
import { ludoApi } from '@/domain/ludo/api';
import { TURN_TIME } from '@/domain/ludo/game';
import { ludo } from '@/functions/src/ludo';
import { serverContext } from '@/test/support/admin';
import { admit } from '@/test/support/client';
import { moveClock, moveClockTo } from '@/test/support/clock';
import { choicesAt, createPlayers, playUntil, startedGame, storedGame } from '@/test/support/ludo';
import { pushInbox } from '@/test/support/push';

let ana, ben, cleo, gameId;
beforeAll(async () => {
  [ana, ben, cleo] = await Promise.all((await createPlayers(3)).map((member) => admit(member)));
});
beforeEach(async () => {
  gameId = await startedGame('classic', [ana, ben]);
  return () => playUntil(gameId);
});

const game = () => storedGame(gameId);
const serverAt = async (now) => ({ ...(await serverContext()), now });

async function untilAnaChooses() {
  const { before, event } = await playUntil(
    gameId,
    (step) => step.event.uid === ana.uid && choicesAt(step) > 1,
  );
  return { gameId, stateNumber: before.stateNumber, token: event.token };
}

describe('a turn', () => {
  test('Roll sent twice rolls once', async () => {
    const roll = () => ana.call(ludoApi.roll, { gameId, stateNumber: 0 });
    await Promise.all([roll(), roll()]);
    await roll();
    expect((await game()).rollCount).toBe(1);
  });

  test('is refused to the wrong player, an outsider, and a token that cannot move', async () => {
    const turn = { gameId, stateNumber: 0 };
    await expect(ben.call(ludoApi.roll, turn)).rejects.toThrow("It isn't your turn.");
    await expect(cleo.call(ludoApi.roll, turn)).rejects.toThrow('no longer open');
    await expect(ana.call(ludoApi.move, { ...turn, token: 0 })).rejects.toThrow("can't move");
    await expect(ana.call(ludoApi.move, { ...turn, token: 4 })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
    await cleo.call(ludoApi.leave, { gameId });
    expect((await game()).stateNumber).toBe(0);
  });

  test('a roll and its move share their 30 seconds', async () => {
    const { before, event } = await playUntil(
      gameId,
      ({ after }) => choicesAt({ before: after }) > 1,
    );
    const { deadline } = await game();
    await moveClock(TURN_TIME / 2);
    await (event.uid === ana.uid ? ana : ben).call(ludoApi.roll, {
      gameId,
      stateNumber: before.stateNumber,
    });
    expect(await game()).toMatchObject({ awaiting: 'move', lastRoll: event.value, deadline });
  });
});

describe('a timeout', () => {
  test('meets a move: exactly one takes effect', async () => {
    const move = await untilAnaChooses();
    const onTime = await serverAt((await game()).deadline);
    await moveClock(TURN_TIME / 2);
    await Promise.all([ana.call(ludoApi.move, move), ludo.onTimer(onTime, gameId)]);
    expect((await game()).stateNumber).toBe(move.stateNumber + 1);
  });

  test('beats a late move even when its timer is lost', async () => {
    const move = await untilAnaChooses();
    const { deadline, tokens } = await game();
    const { docs } = await timerCollection().where('id', '==', gameId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    await moveClockTo(deadline);
    await ana.call(ludoApi.move, move);
    expect(await game()).toMatchObject({ tokens, timeouts: { [ana.uid]: 1 }, turnUserId: ben.uid });
  });

  test('counts once, whether its timer is early or repeated or the sweep comes first', async () => {
    const { deadline } = await game();
    await ludo.onTimer(await serverAt(deadline - 1), gameId);
    expect((await game()).stateNumber).toBe(0);
    await ludo.sweep(await serverAt(deadline));
    expect((await game()).stateNumber).toBe(1);
    await ludo.onTimer(await serverAt(deadline), gameId);
    expect(await game()).toMatchObject({ stateNumber: 1, deadline: deadline + TURN_TIME });
  });

  test('with every app closed, timers alone take a game to its end', async () => {
    const inbox = await pushInbox(ana);
    for (const missed of [1, 2, 3, 4, 5]) {
      await moveClockTo((await game()).deadline);
      await expect.poll(game).toMatchObject({ stateNumber: missed });
    }
    expect(await game()).toMatchObject({
      state: 'abandoned',
      timeouts: { [ana.uid]: 3, [ben.uid]: 2 },
      winnerIds: [ben.uid],
      seed: 'a fixed seed',
    });
    await expect
      .poll(inbox.notices)
      .toMatchObject([{ body: "You missed 3 turns, so you're out of the game." }]);
  });
});
