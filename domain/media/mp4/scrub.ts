import { partition } from 'es-toolkit/array/partition';
import { unreadable } from '../refusals';
import { childrenOf, descend, type Box, type FileReader, type LoadedBox } from './boxes';
import { chunksOf, handlerOf, type Range } from './tracks';

/** A stretch of the file to fill with one byte. Nothing moves, so every offset in the index holds. */
interface Blank extends Range {
  fill?: number;
}

/** What playing takes. Each camera has its own spot for the place, so every other box is blanked. */
const NEEDED = {
  file: ['ftyp', 'styp', 'moov', 'mdat', 'moof', 'mfra', 'sidx'],
  movie: ['mvhd', 'mvex', 'trak'],
  track: ['tkhd', 'tapt', 'edts', 'mdia'],
  media: ['mdhd', 'hdlr', 'minf'],
};

const PIECE_BYTES = 2 ** 20;

/** Turns a box into an empty one of the type that players skip. */
function freeBox({ start, bodyStart, end }: Box): Blank[] {
  const type = [...'free'].map((letter, index) => ({
    start: start + 4 + index,
    end: start + 5 + index,
    fill: letter.charCodeAt(0),
  }));
  return [...type, { start: bodyStart, end }];
}

const freeAllBut = (needed: string[], boxes: Box[]) =>
  boxes.filter(({ type }) => !needed.includes(type)).flatMap(freeBox);

export function blanksFor(fileSize: number, boxes: Box[], movie: LoadedBox): Blank[] {
  const [played, data] = partition(childrenOf(movie, 'trak'), (track) =>
    ['vide', 'soun'].includes(handlerOf(track)),
  );
  // The index does not say where a fragment keeps its data, so such a file cannot be vouched for.
  if (data.length > 0 && boxes.some(({ type }) => type === 'moof')) throw unreadable('video');

  return [
    ...freeAllBut(NEEDED.file, boxes),
    ...freeAllBut(NEEDED.movie, childrenOf(movie)),
    ...played.flatMap((track) => freeAllBut(NEEDED.track, childrenOf(track))),
    ...played.flatMap((track) => freeAllBut(NEEDED.media, childrenOf(descend(track, 'mdia')))),
    ...data.flatMap(freeBox),
    ...data.flatMap(chunksOf),
    { start: boxes.at(-1)?.end ?? 0, end: fileSize },
  ];
}

/** Copies a file piece by piece, with the blanks applied. */
export async function copyBlanked(
  file: FileReader,
  blanks: Blank[],
  append: (bytes: Uint8Array) => Promise<void>,
  pieceBytes = PIECE_BYTES,
): Promise<void> {
  for (let at = 0; at < file.size; at += pieceBytes) {
    const piece = await file.read(at, pieceBytes);
    for (const { start, end, fill = 0 } of blanks) {
      if (end > at) piece.fill(fill, Math.max(0, start - at), end - at);
    }
    await append(piece);
  }
}
