import { unreadable } from '../refusals';
import type { Size } from '../sizes';
import { childrenOf, descend, typeAt, type LoadedBox } from './boxes';

export interface Range {
  start: number;
  end: number;
}

/** Version 1 of a header has 64-bit times, which push its later fields back. */
const isWide = (header: DataView) => header.getUint8(0) === 1;

/** `vide` for pictures, `soun` for sound. Any other track holds data, such as a route. */
export const handlerOf = (track: LoadedBox) => typeAt(descend(track, 'mdia', 'hdlr').body, 8);

export function trackIdOf(track: LoadedBox): number {
  const { body } = descend(track, 'tkhd');
  return body.getUint32(isWide(body) ? 20 : 12);
}

/** Reads a movie's `mvhd` or a track's `mdhd`. A length of all ones means that it is unknown. */
export function timingOf({ body }: LoadedBox) {
  const ticks = isWide(body) ? Number(body.getBigInt64(24)) : body.getUint32(16);
  return {
    ticksPerSecond: body.getUint32(isWide(body) ? 20 : 12),
    ticks: ticks === -1 || ticks === 0xffffffff ? 0 : ticks,
  };
}

/** The size as it is shown. A phone held upright stores its frames sideways, with a turn to apply. */
export function shownSizeOf(track: LoadedBox): Size {
  const { body } = descend(track, 'tkhd');
  const matrix = isWide(body) ? 52 : 40;
  const width = body.getUint16(matrix + 36);
  const height = body.getUint16(matrix + 40);
  return body.getInt32(matrix) === 0 ? { width: height, height: width } : { width, height };
}

/** Where in the file a track's samples lie, chunk by chunk. */
export function chunksOf(track: LoadedBox): Range[] {
  const table = descend(track, 'mdia', 'minf', 'stbl');
  const [longOffsets] = childrenOf(table, 'co64');
  const offsets = (longOffsets ?? descend(table, 'stco')).body;
  const runs = descend(table, 'stsc').body;
  const sizes = descend(table, 'stsz').body;
  const commonSize = sizes.getUint32(4);

  const chunks: Range[] = [];
  for (let chunk = 0, run = 0, sample = 0; chunk < offsets.getUint32(4); chunk++) {
    // A run gives the number of samples in each chunk, from a first chunk that is counted from 1.
    if (run + 1 < runs.getUint32(4) && runs.getUint32(20 + run * 12) === chunk + 1) run++;
    const count = runs.getUint32(12 + run * 12);
    const start = longOffsets
      ? Number(offsets.getBigUint64(8 + chunk * 8))
      : offsets.getUint32(8 + chunk * 4);
    let end = start + count * commonSize;
    for (let left = commonSize ? 0 : count; left > 0; left--)
      end += sizes.getUint32(12 + 4 * sample++);
    chunks.push({ start, end });
  }
  return chunks;
}

export function pictureTrackOf(movie: LoadedBox): LoadedBox {
  const track = childrenOf(movie, 'trak').find((candidate) => handlerOf(candidate) === 'vide');
  if (!track) throw unreadable('video');
  return track;
}
