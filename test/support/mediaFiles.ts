import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { appendFile, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

const run = promisify(execFile);
const folder = mkdtempSync(join(tmpdir(), 'morrow-media-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

/** Where a test video with a location was filmed. */
export const PLACE = '+48.8584+002.2945/';

export const scratchPath = (extension) => join(folder, `${randomUUID()}.${extension}`);

/** Makes a new file. Options are split at spaces; an array is passed as it is. */
export async function ffmpeg(extension, ...options) {
  const path = scratchPath(extension);
  const words = options.flatMap((option) => (Array.isArray(option) ? option : option.split(' ')));
  await run('ffmpeg', ['-v', 'error', ...words.filter(Boolean), path]);
  return path;
}

export async function probe(path) {
  const { stdout } = await run('ffprobe', ['-of', 'json', '-show_format', '-show_streams', path]);
  return JSON.parse(stdout);
}

/** An EXIF segment with an orientation and, if asked for, a latitude. */
function exif({ sideways, gps }) {
  const entries = [
    `0112 0003 00000001 000${sideways ? 6 : 1}0000`,
    ...(gps ? ['8825 0004 00000001 00000026'] : []),
  ];
  const north = '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000';
  const latitude = '00000030 00000001 00000033 00000001 0000001e 00000001';
  const fields = `457869660000 4d4d002a00000008 000${entries.length} ${entries.join('')} 00000000`;
  const body = Buffer.from(`${fields}${gps ? north + latitude : ''}`.replaceAll(' ', ''), 'hex');
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** A sun over hills, with the sky at the top. */
const SUNSET = [
  ['r', 255, '70+400*Y/H', 120, 50],
  ['g', 236, '60+190*Y/H', 50, 28],
  ['b', 170, '190-110*Y/H', 130, 84],
]
  .map(
    ([channel, sun, sky, far, near]) =>
      `${channel}='if(gt(Y/H,0.8+0.06*sin(5*X/W+2)),${near},if(gt(Y/H,0.64+0.05*sin(8*X/W)),${far},` +
      `if(lt(hypot(X-0.62*W,Y-0.5*H),0.13*min(W,H)),${sun},min(255,${sky}))))'`,
  )
  .join(':');

/** A JPEG that is shown at `width` by `height`: a sunset, or one plain `color`. */
export async function photoFile({
  width = 800,
  height = 600,
  color = '',
  sideways = false,
  gps = false,
} = {}) {
  const sketch = `${Math.min(width, 600)}x${Math.round((height * Math.min(width, 600)) / width)}`;
  const picture = color ? `color=${color}` : `color=s=${sketch},format=gbrp,geq=${SUNSET}`;
  const filters = `${picture},scale=${width}:${height},setsar=1${sideways ? ',transpose=cclock' : ''}`;
  const path = await ffmpeg('jpg', `-f lavfi -i ${filters} -frames:v 1 -q:v 3`);
  if (sideways || gps) {
    const jpeg = await readFile(path);
    await writeFile(path, [jpeg.subarray(0, 2), exif({ sideways, gps }), jpeg.subarray(2)]);
  }
  return path;
}

/** H.264 with sound. A long one has few frames, to be quick to make. */
export function videoFile({ seconds = 2, location = false, extension = 'mp4', options = '' } = {}) {
  return ffmpeg(
    extension,
    `-f lavfi -i testsrc2=s=320x240:r=${seconds > 20 ? 1 : 15}:d=${seconds}`,
    `-f lavfi -i sine=r=8000:d=${Math.min(seconds, 20)}`,
    '-c:v libx264 -preset ultrafast -crf 32 -pix_fmt yuv420p -c:a aac',
    location ? `-metadata location=${PLACE}` : '',
    options,
  );
}

export const voiceFile = ({ seconds = 3 } = {}) =>
  ffmpeg('m4a', `-f lavfi -i sine=r=16000:d=${seconds} -c:a aac`);

/** Grows a photo or video to an exact size, with a filler that decoders skip. */
export async function padTo(path, bytes) {
  const filler = Buffer.from('\0\0\0\0free');
  filler.writeUInt32BE(bytes - (await stat(path)).size);
  await appendFile(path, filler);
  await truncate(path, bytes);
  return path;
}

const placeholder = 'UqJ?;{S%Wpjt}rWXS3jt$Oj@fQfQJDa|fQfQ';
const uriOf = (path) => pathToFileURL(path).href;

export async function localPhoto({ width = 800, height = 600, ...look } = {}) {
  const uri = uriOf(await photoFile({ width, height, ...look }));
  return { kind: 'photo' as const, uri, width, height, placeholder };
}

export async function localVideo({ seconds = 2 } = {}) {
  const uri = uriOf(await videoFile({ seconds }));
  return {
    kind: 'video' as const,
    uri,
    width: 320,
    height: 240,
    placeholder,
    durationSec: seconds,
  };
}

export async function localVoice({ seconds = 3 } = {}) {
  const uri = uriOf(await voiceFile({ seconds }));
  const waveform = '1259cb7421148dfc96311247ab8532126adeb74223696421';
  return { kind: 'voice' as const, uri, durationSec: seconds, waveform };
}
