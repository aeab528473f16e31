import { sumBy } from 'es-toolkit/math/sumBy';
import { childrenOf, descend, type LoadedBox } from './boxes';
import { timingOf, trackIdOf } from './tracks';

// Each flag says that an optional field is present.
const HEADER = { baseOffset: 0x1, description: 0x2, duration: 0x8 };
const RUN = { dataOffset: 0x1, firstFlags: 0x4 };
const SAMPLE = { duration: 0x100, size: 0x200, flags: 0x400, timeOffset: 0x800 };

const has = (box: DataView, flag: number) => (box.getUint32(0) & flag) !== 0;

const bytesOf = (box: DataView, fields: Record<string, number>) =>
  4 * Object.values(fields).filter((flag) => has(box, flag)).length;

const toSeconds = (track: LoadedBox, ticks: number) =>
  ticks / timingOf(descend(track, 'mdia', 'mdhd')).ticksPerSecond;

function ticksInRun({ body }: LoadedBox, ticksPerSample: number): number {
  const count = body.getUint32(4);
  if (!has(body, SAMPLE.duration)) return count * ticksPerSample;
  const first = 8 + bytesOf(body, RUN);
  const stride = bytesOf(body, SAMPLE);
  let ticks = 0;
  for (let sample = 0; sample < count; sample++) ticks += body.getUint32(first + sample * stride);
  return ticks;
}

/** A recorder that writes as it goes states no length, so its fragments have to be added up. */
export function secondsInFragment(movie: LoadedBox, track: LoadedBox, fragment: LoadedBox): number {
  const isOfTrack = ({ body }: LoadedBox) => body.getUint32(4) === trackIdOf(track);
  const defaults = childrenOf(descend(movie, 'mvex'), 'trex').find(isOfTrack);
  const pieces = childrenOf(fragment, 'traf').filter((piece) => isOfTrack(descend(piece, 'tfhd')));

  const ticks = sumBy(pieces, (piece) => {
    const { body } = descend(piece, 'tfhd');
    const at = 8 + (has(body, HEADER.baseOffset) ? 8 : 0) + (has(body, HEADER.description) ? 4 : 0);
    const ticksPerSample = has(body, HEADER.duration)
      ? body.getUint32(at)
      : defaults?.body.getUint32(12);
    return sumBy(childrenOf(piece, 'trun'), (run) => ticksInRun(run, ticksPerSample ?? 0));
  });
  return toSeconds(track, ticks);
}

/** The index may list the first samples itself, as runs of samples that last equally long. */
export function secondsBeforeFragments(track: LoadedBox): number {
  const { body } = descend(track, 'mdia', 'minf', 'stbl', 'stts');
  let ticks = 0;
  for (let run = 0; run < body.getUint32(4); run++) {
    ticks += body.getUint32(8 + run * 8) * body.getUint32(12 + run * 8);
  }
  return toSeconds(track, ticks);
}
