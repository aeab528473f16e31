import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

const STORED_BARS = 48;
const LOUDEST = 15;
const SILENCE_DB = -55;
const QUIETEST_PEAK = 0.3;

/** A microphone's level, in decibels below full scale, as a loudness from 0 to 1. */
export function loudnessOf(decibels = SILENCE_DB): number {
  return clamp(1 - decibels / SILENCE_DB, 0, 1);
}

/** Stretches or squeezes levels to a number of bars, keeping the peaks. */
function resample(levels: number[], count: number): number[] {
  const edge = (bar: number) => Math.floor((bar * levels.length) / count);
  return range(count).map((bar) =>
    Math.max(0, ...levels.slice(edge(bar), Math.max(edge(bar) + 1, edge(bar + 1)))),
  );
}

/** A quiet voice fills the height as a loud one does, but near silence stays flat. */
export function encodeWaveform(levels: number[]): string {
  const bars = resample(levels, STORED_BARS);
  const peak = Math.max(QUIETEST_PEAK, ...bars);
  return bars.map((level) => Math.round((level / peak) * LOUDEST).toString(16)).join('');
}

/** The heights of `count` bars, from 0 to 1. */
export function decodeWaveform(waveform: string, count: number): number[] {
  return resample(
    [...waveform].map((digit) => (parseInt(digit, 16) || 0) / LOUDEST),
    count,
  );
}
