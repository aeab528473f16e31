import { fileNameFor } from '@/domain/media/formats';
import { checkSize, checkVideoLength, wholeSeconds } from '@/domain/media/limits';
import { readMovie } from '@/domain/media/mp4/readMovie';
import { copyBlanked } from '@/domain/media/mp4/scrub';
import { unreadable } from '@/domain/media/refusals';
import { centredSquare, fitWithin } from '@/domain/media/sizes';
import type { Local, Photo, Video, Visual } from '@/domain/media/types';
import { randomId } from '../random';
import type { MediaAdapters } from './adapters';
import { readerOf, type Folder } from './deviceFiles';
import type { Picked, Wanted } from './picker';
import { renderImage } from './renderImage';

const PHOTO_EDGE = 2048;
const AVATAR_EDGE = 512;

interface Tools extends Pick<MediaAdapters, 'files' | 'pictures'> {
  drafts: Folder;
}

async function preparePhoto(
  { files, pictures, drafts }: Tools,
  original: string,
  { avatar }: Wanted,
): Promise<Local<Photo>> {
  checkSize('photo', await files.size(original));
  const photo = await renderImage(original, (image, upright) => {
    const square = centredSquare(upright);
    if (avatar) image.crop(square).resize(fitWithin(square, AVATAR_EDGE));
    else if (Math.max(upright.width, upright.height) > PHOTO_EDGE)
      image.resize(fitWithin(upright, PHOTO_EDGE));
  }).catch(() => {
    throw unreadable('photo');
  });
  const uri = await drafts.moveIn(fileNameFor(randomId(), 'photo'), photo.uri);
  return {
    ...photo,
    kind: 'photo',
    uri,
    placeholder: await pictures.blurhashOf(uri).catch(() => null),
  };
}

async function prepareVideo(
  { files, pictures, drafts }: Tools,
  original: string,
  { maxVideoSec }: Wanted,
): Promise<Local<Video>> {
  const file = await readerOf(files, original);
  const { seconds, size, blanks } = await readMovie(file);
  const durationSec = wholeSeconds(seconds);
  checkVideoLength(durationSec, maxVideoSec);
  checkSize('video', file.size);

  const uri = await drafts.write(fileNameFor(randomId(), 'video'), (append) =>
    copyBlanked(file, blanks, append),
  );
  // A video that this device cannot draw may still play on another, so it goes without.
  const placeholder = await pictures
    .stillOf(uri)
    .then((still) => pictures.blurhashOf(still).finally(() => files.discard(still)))
    .catch(() => null);
  return { kind: 'video', uri, ...size, durationSec, placeholder };
}

/** Makes a picked file fit to send, or refuses it. Either way the picker's copy is deleted. */
export async function prepare(
  tools: Tools,
  { kind, uri }: Picked,
  wanted: Wanted,
): Promise<Local<Visual>> {
  try {
    return await (kind === 'photo' ? preparePhoto : prepareVideo)(tools, uri, wanted);
  } finally {
    await tools.files.discard(uri);
  }
}
