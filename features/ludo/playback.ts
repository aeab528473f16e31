import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { LogEntry, StartedGame } from '@/domain/ludo/game';
import type { Play } from '@/domain/ludo/play';
import { stepOf, type Step } from '@/domain/ludo/step';
import { acting, actingTime, settling, settlingTime, waiting, type Scene } from './scene';

/** A board further behind than this many events jumps to the present: the turn's clock is running. */
const MAX_LAG = 6;

/** Plays a game's events on the board one at a time, however quickly they arrive. */
export function createPlayback(
  first: StartedGame,
  draw: (game: StartedGame, scene: Scene) => void,
) {
  let game = first;
  let scene = waiting(game);
  /** The player's own move, shown before the server has confirmed it. */
  let guess: LogEntry | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const logged = (n: number) => game.moveLog.find((entry) => entry.n === n);

  function show(next: Scene, time?: number, then?: () => void) {
    clearTimeout(timer);
    if (then) timer = setTimeout(then, time);
    scene = next;
    draw(game, scene);
  }

  function playOn(play: Play, last: Step | null) {
    const entry = guess?.n === play.stateNumber ? guess : logged(play.stateNumber);
    if (!entry) return show(waiting(play, last));
    const step = stepOf(play, entry);
    show(acting(step), actingTime(step), () =>
      show(settling(step), settlingTime(step), () => playOn(step.after, step)),
    );
  }

  function jumpToPresent() {
    guess = undefined;
    show(waiting(game));
  }

  draw(game, scene);

  return {
    receive(latest: StartedGame) {
      game = latest;
      const isGuessWrong = guess && game.stateNumber > guess.n && !isEqual(logged(guess.n), guess);
      if (guess && game.stateNumber > guess.n) guess = undefined;

      if (isGuessWrong || game.stateNumber - scene.play.stateNumber > MAX_LAG) jumpToPresent();
      else if (scene.phase === 'waiting') playOn(scene.play, scene.step);
      else draw(game, scene);
    },

    /** Starts on an event that the server is expected to log. The function returned takes it back. */
    anticipate(entry: LogEntry) {
      guess = entry;
      playOn(scene.play, scene.step);
      return () => guess === entry && jumpToPresent();
    },

    stop: () => clearTimeout(timer),
  };
}

export type Playback = ReturnType<typeof createPlayback>;
