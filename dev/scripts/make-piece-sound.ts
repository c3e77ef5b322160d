// Synthesises the click of a boxwood piece on a kaya board: `npx tsx dev/scripts/make-piece-sound.ts`.
import { writeFileSync } from 'node:fs';

const OUTPUT = 'mobile/assets/sounds/piece.wav';
const SAMPLE_RATE = 44_100;
const SECONDS = 0.16;
const PEAK = 0.8;

/** The thick board rings low and long, and the small piece high and briefly. */
const RESONANCES = [
  { hertz: 310, level: 0.3, decaySeconds: 0.022 },
  { hertz: 740, level: 0.45, decaySeconds: 0.017 },
  { hertz: 1280, level: 0.7, decaySeconds: 0.012 },
  { hertz: 2150, level: 1, decaySeconds: 0.008 },
  { hertz: 3370, level: 0.8, decaySeconds: 0.005 },
  { hertz: 5230, level: 0.55, decaySeconds: 0.003 },
  { hertz: 7900, level: 0.35, decaySeconds: 0.0015 },
];

/** A player sets the piece's tip down first, then snaps it flat. */
const IMPACTS = [
  { atSeconds: 0, force: 0.25 },
  { atSeconds: 0.009, force: 1 },
];

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function ringing(seconds: number): number {
  if (seconds < 0) return 0;
  return sum(
    RESONANCES.map(
      ({ hertz, level, decaySeconds }) =>
        level * Math.exp(-seconds / decaySeconds) * Math.sin(2 * Math.PI * hertz * seconds),
    ),
  );
}

/** Mono 16-bit PCM, from samples between -1 and 1. */
function toWav(samples: number[]): Buffer {
  const data = Buffer.alloc(2 * samples.length);
  samples.forEach((sample, index) => data.writeInt16LE(Math.round(sample * 32_767), 2 * index));
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // the size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const click = Array.from({ length: Math.round(SECONDS * SAMPLE_RATE) }, (_, index) =>
  sum(IMPACTS.map(({ atSeconds, force }) => force * ringing(index / SAMPLE_RATE - atSeconds))),
);
const loudest = Math.max(...click.map(Math.abs));
writeFileSync(OUTPUT, toWav(click.map((sample) => (PEAK * sample) / loudest)));
