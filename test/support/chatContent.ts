import { createHash } from 'node:crypto';

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed) {
  let count = 0;
  return () => createHash('md5').update(`${seed} ${count++}`).digest().readUInt32BE() / 2 ** 32;
}

const WORDS =
  `are we still on for tonight I will be there at eight bring the tickets and some snacks
  that sounds great did you see what happened yesterday no way let me check with everyone first
  running late sorry train again café déjà über mañana 明日 ありがとう مرحبا שלום 😂 👍 🎉 ❤️
  https://example.com/menu`.split(/\s+/);

/** Gives a function that makes message after message: mostly short texts, some long, some files. */
export function mixedContent(seed = 1) {
  const random = seededRandom(seed);
  const words = (count) => {
    const [start, stride] = [random(), random()].map((each) => Math.ceil(each * WORDS.length));
    return Array.from(
      { length: count },
      (_, index) => WORDS[(start + index * stride + index ** 2) % WORDS.length],
    ).join(' ');
  };

  return (senderId) => {
    const roll = random();
    const mediaKey = `${senderId}_${createHash('md5').update(String(roll)).digest('hex')}`;
    if (roll < 0.06) {
      const placeholder = 'UqJ?;{S%Wpjt}rWXS3jt$Oj@fQfQJDa|fQfQ';
      return {
        kind: 'photo',
        text: roll < 0.02 ? words(4) : '',
        mediaKey,
        width: 2048,
        height: 1536,
        placeholder,
      };
    }
    if (roll < 0.08)
      return { kind: 'voice', text: '', mediaKey, durationSec: 12, waveform: '159cb742'.repeat(6) };
    return { kind: 'text', text: words(roll < 0.16 ? 45 : 1 + Math.floor(random() * 12)) };
  };
}
