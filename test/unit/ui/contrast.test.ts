import { describe, expect, test } from 'vitest';
import { palettes } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const family = (prefix) => Object.keys(palettes.light).filter((name) => name.startsWith(prefix));
const surfaces = ['page', 'card', 'sunken', 'tint'];

const groundsOfText = [
  ['ink', surfaces],
  ['muted', surfaces],
  ['accent', surfaces],
  ['danger', [...surfaces, 'dangerSoft']],
  ['success', [...surfaces, 'successSoft']],
  ['warning', [...surfaces, 'warningSoft']],
  ['read', ['page', 'card']],
  ['onPrimary', ['primary', 'dangerFill', 'successFill', ...family('canvas')]],
  ['onPrimary', ['seatRed', 'seatGreen', 'seatBlue']],
  ['onSeatYellow', ['seatYellow']],
  ['onInverse', ['inverse']],
  ['onMedia', ['media', 'call', 'callControl']],
  ['onMediaMuted', ['media', 'call', 'callControl']],
  ...family('avatar').map((name) => [name.replace('avatar', 'onAvatar'), [name]]),
];

describe.each(Object.entries(palettes))('the %s scheme', (_, palette) => {
  test.each(groundsOfText)('%s is legible on %j', (text, grounds) => {
    for (const ground of grounds) {
      expect(contrast(palette[text], palette[ground]), ground).toBeGreaterThanOrEqual(4.5);
    }
  });
});
