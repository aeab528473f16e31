import { unreadable } from '../refusals';
import { descend, load, topBoxes, type FileReader } from './boxes';
import { secondsBeforeFragments, secondsInFragment } from './fragments';
import { blanksFor } from './scrub';
import { pictureTrackOf, shownSizeOf, timingOf } from './tracks';

async function inspect(file: FileReader) {
  const boxes = await topBoxes(file);
  const ofType = (type: string) => boxes.filter((box) => box.type === type);
  const [index, secondIndex] = ofType('moov');
  if (!index || secondIndex || ofType('mdat').length === 0) throw unreadable('video');

  const movie = await load(file, index);
  const track = pictureTrackOf(movie);
  const { ticks, ticksPerSecond } = timingOf(descend(movie, 'mvhd'));
  let inFragments = 0;
  for (const fragment of ofType('moof')) {
    inFragments += secondsInFragment(movie, track, await load(file, fragment));
  }

  const seconds = inFragments
    ? secondsBeforeFragments(track) + inFragments
    : ticks / ticksPerSecond;
  const size = shownSizeOf(track);
  if (!(Number.isFinite(seconds) && seconds > 0 && size.width && size.height))
    throw unreadable('video');
  return { seconds, size, blanks: blanksFor(file.size, boxes, movie) };
}

/** Measures an MP4 or MOV file from its index, and finds every part that could tell a place. */
export async function readMovie(file: FileReader) {
  try {
    return await inspect(file);
  } catch (error) {
    // A damaged box sends a read past its own end.
    throw error instanceof RangeError ? unreadable('video') : error;
  }
}
