import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mediaKeyFor, uploaderOf } from '@/domain/media/keys';
import { checkSize, checkVideoLength, MAX_VIDEO_SEC, wholeSeconds } from '@/domain/media/limits';
import { isPlaceholder } from '@/domain/media/placeholder';
import { centredSquare, fitWithin, tileSize } from '@/domain/media/sizes';
import { decodeWaveform, encodeWaveform, loudnessOf } from '@/domain/media/waveform';

const edge = fc.integer({ min: 1, max: 20_000 });
const size = fc.record({ width: edge, height: edge });

describe('limits', () => {
  const check =
    (seconds, max = MAX_VIDEO_SEC) =>
    () =>
      checkVideoLength(wholeSeconds(seconds), max);

  test('a video of 180 s is sent, also with the few frames that a camera adds', () => {
    expect(check(180)).not.toThrow();
    expect(check(180.07)).not.toThrow();
  });

  test("a refusal names the limit and the file's own figure", () => {
    expect(check(181)).toThrow('A video can be up to 3 min long. This one is 3 min 1 s.');
    expect(check(31, 30)).toThrow('A video can be up to 30 s long. This one is 31 s.');
    expect(() => checkSize('photo', 15_000_001)).toThrow(
      'A photo can be up to 15 MB. This one is 15.1 MB.',
    );
    expect(() => checkSize('video', 123_400_000)).toThrow(
      'A video can be up to 100 MB. This one is 123.4 MB.',
    );
  });

  test('a file of just the limit is sent', () => {
    expect(() => checkSize('photo', 15_000_000)).not.toThrow();
    expect(() => checkSize('video', 100_000_000)).not.toThrow();
  });
});

describe('sizes', () => {
  test('a photo keeps its shape, is cut down to the long edge, and is never enlarged', () => {
    fc.assert(
      fc.property(size, (photo) => {
        const { width, height } = fitWithin(photo, 2048);
        const longEdge = Math.max(photo.width, photo.height);
        expect(Math.max(width, height)).toBe(Math.min(2048, longEdge));
        expect(Math.min(width, height)).toBeGreaterThan(0);
        expect(Math.abs(width * photo.height - height * photo.width)).toBeLessThanOrEqual(longEdge);
      }),
    );
  });

  test('an avatar is the middle of its photo', () => {
    expect(centredSquare({ width: 801, height: 600 })).toEqual({
      originX: 100,
      originY: 0,
      width: 600,
      height: 600,
    });
  });

  test('a tile can be seen and tapped, whatever size its sender claims', () => {
    fc.assert(
      fc.property(fc.double(), fc.double(), (width, height) => {
        const tile = tileSize({ width, height }, 240);
        return tile.width === 240 && tile.height >= 120 && tile.height <= 320;
      }),
    );
  });
});

describe('waveforms', () => {
  test('a note of any length has 48 bars, and its loudest moment fills the height', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -160, max: 6 }), { minLength: 1, maxLength: 500, size: 'max' }),
        (decibels) => {
          const levels = decibels.map((level) => loudnessOf(level));
          const waveform = encodeWaveform(levels);
          expect(waveform).toMatch(/^[0-9a-f]{48}$/);
          expect(Math.max(...decodeWaveform(waveform, 28))).toBeCloseTo(
            Math.min(1, Math.max(...levels) / 0.3),
            1,
          );
        },
      ),
    );
  });

  test('any text from another member draws as bars', () => {
    fc.assert(
      fc.property(fc.string(), (text) =>
        decodeWaveform(text, 28).every((level) => level >= 0 && level <= 1),
      ),
    );
  });
});

test('a key names its uploader, and nothing that could be a path is a key', () => {
  const random = 'a'.repeat(32);
  expect(uploaderOf(mediaKeyFor('ana_1', random))).toBe('ana_1');
  for (const text of [
    '',
    random,
    `../ana_${random}`,
    `ana_${random}/x`,
    `ana_${random}\n`,
    'ana_123',
  ]) {
    expect(uploaderOf(text)).toBeNull();
  }
});

test('only a well-formed placeholder is drawn', () => {
  const placeholder = 'UqJ?;{S%Wpjt}rWXS3jt$Oj@fQfQJDa|fQfQ';
  expect(
    [placeholder, placeholder.slice(0, -1), 'https://example.com/a.png', '', null].filter(
      isPlaceholder,
    ),
  ).toEqual([placeholder]);
});
