import { compact } from 'es-toolkit/array/compact';
import { range } from 'es-toolkit/math/range';
import { Refusal } from '@/domain/refusal';
import { CLIP } from '@/services/ludo/clipEncoder';
import { openClips, type Clip } from '@/services/ludo/clips';
import { oneAtATime } from '@/utils/oneAtATime';
import type { Media } from '../media/startMedia';
import type { SessionCore } from '../session/core';
import { clipsChanged, selectClip } from './slice';

const CLIPS_KEPT = 5;
const CLOSING_FRAMES = 2 * CLIP.fps;

const stillName = ({ id }: Clip, index: number) => `${id}-${index}.jpg`;
const stillNames = (clip: Clip) => range(clip.stillCount).map((index) => stillName(clip, index));

const gone = () => new Refusal('not-found', 'This recording is no longer on this phone.');

/** Keeps each still as a file and only a count in memory, so a recording outlives the app. */
export async function startRecorder(core: SessionCore, media: Media) {
  const { store, clock, randomId } = core;
  const clips = await openClips(core.database);
  const stills = media.folder('cache', 'ludo-stills');
  const videos = media.folder('durable', 'ludo-clips');
  const inTurn = oneAtATime();

  const clipOf = (gameId: string) => selectClip(store.getState(), gameId);
  const reload = async () => store.dispatch(clipsChanged(await clips.all()));

  async function save(clip: Clip) {
    await clips.save(clip);
    await reload();
  }

  async function deleteStills(clip: Clip) {
    for (const name of stillNames(clip)) await stills.delete(name);
  }

  async function beginClip(gameId: string): Promise<Clip> {
    for (const old of (await clips.all()).slice(CLIPS_KEPT - 1)) {
      await deleteStills(old);
      if (old.localUri) await videos.delete(old.localUri);
      await clips.delete(old);
    }
    return {
      id: randomId(),
      gameId,
      localUri: null,
      createdAt: clock.now(),
      stillCount: 0,
      isRecording: 1,
    };
  }

  async function framesOf(clip: Clip): Promise<string[]> {
    const found = compact(await Promise.all(stillNames(clip).map(stills.find)));
    const last = found.at(-1);
    if (!last) throw gone();
    return [...found, ...Array<string>(CLOSING_FRAMES).fill(last)];
  }

  await reload();

  return {
    /** Turning it on again goes on with the same clip. */
    setRecording: (gameId: string, isOn: boolean) =>
      inTurn(async () => {
        const clip = clipOf(gameId) ?? (await beginClip(gameId));
        await save({ ...clip, isRecording: isOn ? 1 : 0 });
      }),

    /** `capture` gives the URI of a temporary picture, or null if the board is no longer up. */
    addStill: (gameId: string, capture: () => Promise<string> | null) =>
      inTurn(async () => {
        const clip = clipOf(gameId);
        const uri = clip?.isRecording ? await capture() : null;
        if (!clip || !uri) return;
        await stills.moveIn(stillName(clip, clip.stillCount), uri);
        await save({ ...clip, stillCount: clip.stillCount + 1 });
      }),

    /** The URI of a game's video. The first call has it encoded, and then drops the stills. */
    async videoOf(gameId: string, encode: (frames: string[]) => Promise<string>): Promise<string> {
      const clip = await inTurn(async () => clipOf(gameId));
      if (!clip) throw gone();
      const made = clip.localUri && (await videos.find(clip.localUri));
      if (made) return made;

      const localUri = `ludo-${clip.id}.mp4`;
      const uri = await videos.moveIn(localUri, await encode(await framesOf(clip)));
      await save({ ...clip, localUri, isRecording: 0 });
      await deleteStills(clip);
      return uri;
    },
  };
}
