// Writes the call tones in assets/tones. Run it from the project's root.
import { Buffer } from 'node:buffer';
import { mkdirSync, writeFileSync } from 'node:fs';

const RATE = 16_000;
const FADE = 0.01;

const sine = (pitch, time) => Math.sin(2 * Math.PI * pitch * time);
const chime = (pitch, time) =>
  (sine(pitch, time) + sine(2 * pitch, time) / 4) * Math.exp(-5 * time);

/** Each tone is one turn of a loop. A note is its pitch in hertz and its start in seconds. */
const tones = {
  ring: {
    voice: chime,
    level: 0.4,
    noteSeconds: 1,
    seconds: 3,
    notes: [
      [587, 0],
      [740, 0.16],
      [880, 0.32],
      [1175, 0.48],
      [880, 0.96],
      [1175, 1.12],
    ],
  },
  ringback: { voice: sine, level: 0.15, noteSeconds: 1, seconds: 4, notes: [[425, 0]] },
  busy: { voice: sine, level: 0.2, noteSeconds: 0.4, seconds: 0.8, notes: [[425, 0]] },
};

function render({ voice, level, noteSeconds, seconds, notes }) {
  const envelope = (time) => Math.max(0, Math.min(1, time / FADE, (noteSeconds - time) / FADE));
  const sampleAt = (time) =>
    notes.reduce(
      (sum, [pitch, start]) => sum + voice(pitch, time - start) * envelope(time - start),
      0,
    );
  return Int16Array.from(
    { length: seconds * RATE },
    (_, index) => 32_767 * level * sampleAt(index / RATE),
  );
}

/** 16-bit mono PCM. */
function toWav(samples) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(2 * RATE, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

mkdirSync('assets/tones', { recursive: true });
for (const [name, tone] of Object.entries(tones)) {
  writeFileSync(`assets/tones/${name}.wav`, toWav(render(tone)));
}
