import { readFile, writeFile } from 'node:fs/promises';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readMovie } from '@/domain/media/mp4/readMovie';
import { copyBlanked } from '@/domain/media/mp4/scrub';
import { Refusal } from '@/domain/refusal';
import {
  ffmpeg,
  photoFile,
  PLACE,
  probe,
  scratchPath,
  videoFile,
  voiceFile,
} from '@/test/support/mediaFiles';

const readerOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

const measure = async (path) => readMovie(readerOf(await readFile(path)));

async function scrub(bytes, pieceBytes?) {
  const pieces = [];
  const { blanks } = await readMovie(readerOf(bytes));
  await copyBlanked(readerOf(bytes), blanks, async (piece) => void pieces.push(piece), pieceBytes);
  return Buffer.concat(pieces);
}

async function scrubbedCopy(path) {
  const copy = scratchPath('mp4');
  await writeFile(copy, await scrub(await readFile(path)));
  return copy;
}

function box(type, body) {
  const bytes = Buffer.concat([Buffer.from(`size${type}`), Buffer.from(body)]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

const decoded = async (path) => readFile(await ffmpeg('md5', ['-i', path], '-f md5'), 'utf8');

describe.concurrent('measuring a video', () => {
  test.each([
    ['with its index last', {}],
    ['with its index first', { options: '-movflags faststart' }],
    ['in a MOV file', { extension: 'mov' }],
    ['that states no length', { options: '-g 30 -movflags frag_keyframe+empty_moov' }],
    ['that states only its first part', { options: '-g 30 -movflags frag_keyframe' }],
  ])('%s', async (_name, making) => {
    const { seconds, size } = await measure(await videoFile({ seconds: 61, ...making }));
    expect(seconds).toBeCloseTo(61, 0);
    expect(size).toEqual({ width: 320, height: 240 });
  });

  test('that was filmed upright and stored sideways', async () => {
    const bytes = await readFile(await videoFile());
    const quarterTurn = '00000000 00010000 00000000 ffff0000 00000000'.replaceAll(' ', '');
    bytes.write(quarterTurn, bytes.indexOf('tkhd') + 44, 'hex');
    expect((await readMovie(readerOf(bytes))).size).toEqual({ width: 240, height: 320 });
  });

  test('refuses what is no whole video', async () => {
    const [photo, sound, video] = await Promise.all(
      [photoFile(), voiceFile(), videoFile({ options: '-movflags faststart' })].map(async (path) =>
        readFile(await path),
      ),
    );
    for (const bytes of [Buffer.alloc(0), photo, sound, video.subarray(0, -100)]) {
      await expect(readMovie(readerOf(bytes))).rejects.toThrow("can't read this video");
    }
  });

  test('answers a damaged index with a measure or a refusal, never a fault', async () => {
    const bytes = await readFile(
      await videoFile({ location: true, options: '-timecode 00:00:00:00' }),
    );
    const spot = fc.integer({ min: bytes.lastIndexOf('moov') - 4, max: bytes.length - 1 });
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(spot, fc.nat(255)), { minLength: 1, maxLength: 30 }),
        async (damage) => {
          const damaged = Buffer.from(bytes);
          damage.forEach(([at, value]) => damaged.writeUInt8(value, at));
          await readMovie(readerOf(damaged)).then(
            ({ seconds }) => expect(seconds).toBeGreaterThan(0),
            (error) => expect(error).toBeInstanceOf(Refusal),
          );
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe.concurrent(
  'a video with a location keeps its picture and sound, and loses the place',
  () => {
    test.each([
      ['in a loci box', {}],
      ['in a ©xyz box', { extension: 'mov' }],
      [
        'under a QuickTime key',
        {
          extension: 'mov',
          options: `-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=${PLACE}`,
        },
      ],
      ['in a fragmented file', { options: '-movflags frag_keyframe+empty_moov' }],
    ])('%s', async (_name, making) => {
      const original = await videoFile({ location: true, ...making });
      const copy = await scrubbedCopy(original);

      expect(JSON.stringify(await probe(original))).toContain('+48.858');
      expect(JSON.stringify(await probe(copy))).not.toMatch(/"location|48\.858/);
      expect((await readFile(copy)).toString('latin1')).not.toMatch(/loci|©xyz|48\.858/);
      expect(await decoded(copy)).toBe(await decoded(original));
    });

    test('in a track of its own, as drones and action cameras write it', async () => {
      const route = scratchPath('srt');
      await writeFile(
        route,
        [0, 1, 2].map((at) => `${at + 1}\n00:00:0${at},000 --> 00:00:0${at},900\n${PLACE}\n\n`),
      );
      const original = await ffmpeg(
        'mp4',
        ['-i', await videoFile({ seconds: 3 }), '-i', route],
        '-c copy -c:s mov_text',
      );
      const copy = await scrubbedCopy(original);

      expect((await readFile(original)).includes(PLACE)).toBe(true);
      expect((await readFile(copy)).includes(PLACE)).toBe(false);
      expect(await decoded(copy)).toBe(await decoded(original));
    });

    test('in XMP or in a trailer, wherever the pieces of the copy are cut', async () => {
      const video = await readFile(await videoFile({ location: true, extension: 'mov' }));
      const bytes = Buffer.concat([
        video,
        box('uuid', `<GPS>${PLACE}</GPS>`),
        Buffer.from(`tail${PLACE}`),
      ]);
      const whole = await scrub(bytes);

      expect(whole.includes(PLACE)).toBe(false);
      expect(whole).toHaveLength(bytes.length);
      await fc.assert(
        fc.asyncProperty(fc.integer({ min: 50, max: 5000 }), async (pieceBytes) =>
          whole.equals(await scrub(bytes, pieceBytes)),
        ),
      );
    });

    test('without reading more than a little of a large file at a time', async () => {
      const large = readerOf(
        Buffer.concat([await readFile(await videoFile()), box('mdat', Buffer.alloc(20e6))]),
      );
      const asked = [];
      const file = {
        ...large,
        read: (offset, length) => (asked.push(length), large.read(offset, length)),
      };

      await copyBlanked(file, (await readMovie(file)).blanks, async () => {});
      expect(Math.max(...asked)).toBe(2 ** 20);
    });
  },
);
