import { beforeAll, describe, expect, test, vi } from 'vitest';
import { ludoApi } from '@/domain/ludo/api';
import { MINUTE } from '@/domain/time';
import { ludo } from '@/functions/src/ludo';
import { seeds } from '@/functions/src/ludo/documents';
import { start as startGame } from '@/functions/src/ludo/invites';
import { db, serverContext } from '@/test/support/admin';
import { admit, randomId } from '@/test/support/client';
import { moveClock } from '@/test/support/clock';
import { createPlayers, inviteTo, playUntil, startedGame, storedGame } from '@/test/support/ludo';
import { block, connect, disconnect } from '@/test/support/people';
import { pushInbox } from '@/test/support/push';

let ana, ben, cleo, dev;
beforeAll(async () => {
  [ana, ben, cleo, dev] = await Promise.all(
    (await createPlayers(4)).map((member) => admit(member)),
  );
});

const ids = (...players) => players.map(({ uid }) => uid);
const join = (player, gameId, salt = randomId()) => player.call(ludoApi.join, { gameId, salt });
const start = (player, gameId, salt = randomId()) => player.call(ludoApi.start, { gameId, salt });

describe('inviting', () => {
  test('an invite notifies once however often it is sent, and declining takes the notice away', async () => {
    const inbox = await pushInbox(ben);
    const request = { gameId: randomId(), mode: 'classic', inviteeIds: ids(ben) };
    const { gameId } = request;
    await ana.call(ludoApi.create, request);
    const { seedHash } = await storedGame(gameId);
    await ana.call(ludoApi.create, request);

    expect(await storedGame(gameId)).toMatchObject({
      state: 'inviting',
      pendingIds: ids(ben),
      seedHash,
    });
    expect(await inbox.pushes()).toHaveLength(1);
    expect(await inbox.notices()).toMatchObject([
      { body: 'Ana Silva invited you to play.', link: `ludo/${gameId}` },
    ]);
    await expect(ben.call(ludoApi.create, { ...request, inviteeIds: ids(ana) })).rejects.toThrow(
      'no longer open',
    );

    await ben.call(ludoApi.leave, { gameId });
    expect(await storedGame(gameId)).toMatchObject({ playerIds: ids(ana), declinedIds: ids(ben) });
    expect(await inbox.notices()).toEqual([]);
    await expect(start(ana, gameId)).rejects.toThrow('needs 1 more player');
  });

  test('only the right number of connections can be invited', async () => {
    const create = (host, mode, inviteeIds) =>
      host.call(ludoApi.create, { gameId: randomId(), mode, inviteeIds });
    await expect(create(ben, 'classic', ids(cleo))).rejects.toThrow('not connected');
    await expect(create(ana, 'classic', ids(ana))).rejects.toThrow('not connected');
    await expect(create(ana, 'classic', [])).rejects.toThrow('Choose someone');
    await expect(create(ana, 'classic', ids(ben, ben))).rejects.toThrow('each person once');
    await expect(create(ana, 'classic', ['a/b'])).rejects.toThrow("isn't valid");
    await expect(create(ana, 'classic', [...ids(ben, cleo, dev), 'eve'])).rejects.toThrow(
      'at most 3',
    );
    await expect(create(ana, 'teamUp', ids(ben, cleo))).rejects.toThrow('needs 3 other players');
  });

  test('the host alone sets the teams, drops, invites and starts, once all have joined', async () => {
    const gameId = await inviteTo('teamUp', [ana, ben, cleo, dev]);
    await Promise.all([join(ben, gameId), join(cleo, gameId)]);
    await expect(start(ana, gameId)).rejects.toThrow('Waiting for everyone');
    for (const action of [ludoApi.drop, ludoApi.choosePartner]) {
      await expect(ben.call(action, { gameId, guestId: dev.uid })).rejects.toThrow('Only the host');
    }

    await ana.call(ludoApi.choosePartner, { gameId, guestId: ben.uid });
    await ana.call(ludoApi.drop, { gameId, guestId: dev.uid });
    await expect(join(dev, gameId)).rejects.toThrow('no longer open');
    await expect(start(ana, gameId)).rejects.toThrow('needs 1 more player');
    await ana.call(ludoApi.invite, { gameId, inviteeIds: ids(dev) });
    await join(dev, gameId);
    await expect(start(ben, gameId)).rejects.toThrow();
    await start(ana, gameId);

    expect(await storedGame(gameId)).toMatchObject({
      state: 'active',
      playerIds: ids(ana, cleo, ben, dev),
      teams: [{ playerIds: ids(ana, ben) }, { playerIds: ids(cleo, dev) }],
      seed: null,
    });
  });

  test("joining can be repeated, but a player's random value cannot be changed", async () => {
    const gameId = await inviteTo('classic', [ana, ben]);
    const salt = randomId();
    await join(ben, gameId, salt);
    await join(ben, gameId, salt);
    await expect(join(ben, gameId)).rejects.toThrow('already in this game');
    expect((await storedGame(gameId)).salts).toEqual({ [ben.uid]: salt });
  });

  test('an invite lapses after 30 minutes, whether or not it has been swept', async () => {
    const gameId = await inviteTo('classic', [ana, ben, cleo]);
    await moveClock(29 * MINUTE);
    await join(ben, gameId);
    await moveClock(MINUTE);
    await expect(join(cleo, gameId)).rejects.toThrow('no longer open');
    await ludo.sweep(await serverContext());
    expect(await storedGame(gameId)).toBeUndefined();
    expect((await seeds(db).doc(gameId).get()).exists).toBe(false);
  });
});

describe('a rematch', () => {
  const rematch = (player, gameId) =>
    player.call(ludoApi.rematch, { gameId, rematchId: randomId() });

  test('is one game with the same teams and new dice, whoever else asks for it', async () => {
    const gameId = await startedGame('teamUp', [ana, ben, cleo, dev]);
    await expect(rematch(ana, gameId)).rejects.toThrow('Finish this game first');
    await playUntil(gameId);
    const last = await storedGame(gameId);
    const offered = await rematch(ana, gameId);

    expect(offered).toMatchObject({ state: 'inviting', mode: 'teamUp', teams: last.teams });
    expect(offered.seedHash).not.toBe(last.seedHash);
    expect((await rematch(ben, gameId)).id).toBe(offered.id);

    await ana.call(ludoApi.leave, { gameId: offered.id });
    expect((await rematch(ben, gameId)).playerIds, 'connections only').toEqual(ids(ben, ana));
  });

  test('is refused to an outsider', async () => {
    const gameId = await startedGame('classic', [ana, ben]);
    await playUntil(gameId);
    await expect(rematch(cleo, gameId)).rejects.toThrow('no longer open');
  });
});

describe('when people part', () => {
  test('a block takes back invites both ways and stops new ones, but a running game goes on', async () => {
    const [blocker, blocked, friend] = await createPlayers(3);
    const sent = await inviteTo('classic', [blocker, blocked, friend]);
    const received = await inviteTo('classic', [blocked, blocker]);
    const running = await startedGame('classic', [blocked, blocker]);
    await block(blocker, blocked);

    expect((await storedGame(sent)).playerIds).toEqual(ids(blocker, friend));
    expect((await storedGame(received)).playerIds).toEqual(ids(blocked));
    await expect(inviteTo('classic', [blocked, blocker])).rejects.toThrow('not connected');
    await (await admit(blocked)).call(ludoApi.roll, { gameId: running, stateNumber: 0 });
    expect(await storedGame(running)).toMatchObject({ state: 'active', rollCount: 1 });
    await playUntil(running);
  });

  test('an invite from a removed connection cannot be taken up', async () => {
    const gameId = await inviteTo('classic', [ana, dev]);
    await disconnect(ana, dev);
    await expect(join(dev, gameId)).rejects.toThrow('not connected');
    await connect(ana, dev);
  });

  test("a deleted account's invites go, and its games go on without it", async () => {
    const [leaver, ...others] = await createPlayers(3);
    const hosted = await inviteTo('classic', [leaver, ...others]);
    const invited = await inviteTo('classic', [others[0], leaver]);
    const running = await startedGame('classic', [leaver, ...others]);
    await ludo.eraseMember(await serverContext(), leaver.uid);
    await ludo.eraseMember(await serverContext(), leaver.uid);

    expect(await storedGame(hosted)).toBeUndefined();
    expect((await storedGame(invited)).playerIds).toEqual(ids(others[0]));
    expect(await storedGame(running)).toMatchObject({
      state: 'active',
      leftIds: ids(leaver),
      turnUserId: others[0].uid,
    });
    await playUntil(running);
    expect((await storedGame(running)).state).toBe('finished');
  });
});

test('a game starts, and says so, even if its timer cannot be set', async () => {
  const [host, guest] = await createPlayers(2);
  const gameId = await inviteTo('classic', [host, guest]);
  await join(await admit(guest), gameId);
  const inbox = await pushInbox(guest);
  const timers = { schedule: () => Promise.reject(new Error('The queue is down.')) };
  const context = { ...(await serverContext()), uid: host.uid, timers, reportError: vi.fn() };

  await startGame(context, { gameId, salt: randomId() });
  expect(await inbox.notices()).toMatchObject([{ body: 'The game has started.' }]);
});
