import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { recordEvent } from '@/domain/ludo/game';
import { createPlayback } from '@/features/ludo/playback';
import { newGame } from './playedGame';
import { move, roll, timeout } from './positions';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const withEvents = (start, ...events) =>
  events.reduce((game, event) => recordEvent(game, { uid: game.turnUserId, ...event }, 0), start);

function watch(game) {
  const scenes = [];
  const playback = createPlayback(
    game,
    (_, scene) => scene !== scenes.at(-1) && scenes.push(scene),
  );
  const acted = () =>
    scenes.filter(({ phase }) => phase === 'acting').map(({ step }) => step.event.kind);
  return { playback, acted, now: () => scenes.at(-1) };
}

const choosing = withEvents(newGame(), roll(6), move(0), roll(6));
const guess = { kind: 'move', uid: 'a', token: 0, n: choosing.stateNumber };

test('events that arrive together are shown one after another', () => {
  const { playback, acted, now } = watch(newGame());
  playback.receive(withEvents(newGame(), roll(6), move(0)));
  playback.receive(choosing);
  expect(acted()).toEqual(['roll']);
  vi.runAllTimers();
  expect(acted()).toEqual(['roll', 'move', 'roll']);
  expect(now()).toMatchObject({
    phase: 'waiting',
    play: { stateNumber: 3, tokens: choosing.tokens },
  });
});

test('a board that is far behind jumps to the present', () => {
  const { playback, acted, now } = watch(newGame());
  playback.receive(withEvents(newGame(), ...Array(7).fill(roll(1))));
  expect(acted()).toEqual([]);
  expect(now().play.stateNumber).toBe(7);
});

test("one's own move starts at once, and is not shown again when the server confirms it", () => {
  const { playback, acted, now } = watch(choosing);
  const takeBack = playback.anticipate(guess);
  expect(acted()).toEqual(['move']);
  vi.runAllTimers();
  playback.receive(withEvents(choosing, move(0)));
  takeBack();
  vi.runAllTimers();
  expect(acted()).toEqual(['move']);
  expect(now().play.tokens.a[0]).toBe(7);
});

test('a move that lost to its timeout is undone', () => {
  const { playback, now } = watch(choosing);
  playback.anticipate(guess);
  playback.receive(withEvents(choosing, timeout));
  vi.runAllTimers();
  expect(now().play).toMatchObject({ turnUserId: 'b', tokens: choosing.tokens });
});

test('a move that never reached the server is undone', () => {
  const { playback, now } = watch(choosing);
  const takeBack = playback.anticipate(guess);
  vi.runAllTimers();
  takeBack();
  expect(now().play).toMatchObject({ awaiting: 'move', tokens: choosing.tokens });
});
