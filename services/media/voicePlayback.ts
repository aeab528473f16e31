import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { createObservable } from '@/utils/observable';

const RATES = [1, 1.5, 2];

interface Playback {
  id: string;
  isPlaying: boolean;
  positionSec: number;
  rate: number;
}

interface Note {
  id: string;
  uri: string;
  fromSec: number;
  onFailed: () => void;
  /** Runs as the note opens. What it returns runs when the note ends or makes way for another. */
  whileOpen: () => () => void;
}

const state = createObservable<Playback | null>(null);
let open: { player: ReturnType<typeof createAudioPlayer>; close(): void } | undefined;
let rate = 1;

function update(change: Partial<Playback>) {
  const current = state.get();
  if (current) state.set({ ...current, ...change });
}

function stop() {
  open?.close();
  open = undefined;
  state.set(null);
}

function load({ id, uri, fromSec, onFailed, whileOpen }: Note) {
  stop();
  const player = createAudioPlayer(uri, { updateInterval: 100 });
  let hasStarted = false;

  // A seek that is asked for before the file has loaded is lost.
  async function start() {
    hasStarted = true;
    player.setPlaybackRate(rate, 'high');
    if (fromSec > 0) await player.seekTo(fromSec);
    if (open?.player === player) player.play();
  }

  function follow({ error, didJustFinish, isLoaded, playing, currentTime }: AudioStatus) {
    if (error) onFailed();
    if (error || didJustFinish) stop();
    else if (hasStarted) update({ isPlaying: playing, positionSec: currentTime });
    else if (isLoaded) start().catch(onFailed);
  }

  const subscription = player.addListener('playbackStatusUpdate', follow);
  const onClosed = whileOpen();
  open = {
    player,
    close() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      onClosed();
    },
  };
  state.set({ id, isPlaying: true, positionSec: fromSec, rate });
  if (player.isLoaded) follow(player.currentStatus);
}

/** The app's one player of voice notes, so that a note at rest costs nothing and no two play at once. */
export const voicePlayback = {
  get: state.get,
  subscribe: state.subscribe,
  stop,
  async play(note: Note) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (state.get()?.id === note.id) open?.player.play();
    else load(note);
  },
  pause: () => open?.player.pause(),
  async seekTo(positionSec: number) {
    update({ positionSec });
    await open?.player.seekTo(positionSec);
  },
  /** The speed carries over to the next note. */
  nextRate() {
    rate = RATES[RATES.indexOf(rate) + 1] ?? 1;
    open?.player.setPlaybackRate(rate, 'high');
    update({ rate });
  },
};
