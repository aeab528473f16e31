import { clamp, range } from 'es-toolkit';

const STORED_BARS = 48;
const LOUDEST = 15;
const SILENCE_DB = -55;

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

export function encodeWaveform(levels: number[]): string {
  return resample(levels, STORED_BARS)
    .map((level) => Math.round(level * LOUDEST).toString(16))
    .join('');
}

/** The heights of `count` bars, from 0 to 1. */
export function decodeWaveform(waveform: string, count: number): number[] {
  return resample(
    [...waveform].map((digit) => (parseInt(digit, 16) || 0) / LOUDEST),
    count,
  );
}
