// Writes the workout's tones to assets/sounds/ as 16-bit mono WAV files.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Tone } from '@/services/deviceServices';

interface Note {
  frequencyHz: number;
  durationMs: number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;
const ATTACK_SAMPLE_COUNT = 0.004 * SAMPLE_RATE_HZ;

/** Phone speakers are weak below about 500 Hz. */
const TONES: Record<Tone, Note[]> = {
  tick: [{ frequencyHz: 784, durationMs: 130 }],
  start: [{ frequencyHz: 1568, durationMs: 420 }],
  rep: [{ frequencyHz: 1319, durationMs: 140 }],
  warning: [
    { frequencyHz: 659, durationMs: 130 },
    { frequencyHz: 523, durationMs: 200 },
  ],
  finish: [
    { frequencyHz: 1047, durationMs: 140 },
    { frequencyHz: 1319, durationMs: 140 },
    { frequencyHz: 1568, durationMs: 140 },
    { frequencyHz: 2093, durationMs: 420 },
  ],
};

/** A sine wave that ramps up from and decays to zero, so that it does not click. */
function synthesizeNote({ frequencyHz, durationMs }: Note): number[] {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_, index) => {
    const attack = Math.min(1, index / ATTACK_SAMPLE_COUNT);
    const decay = 1 - (index / sampleCount) ** 2;
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    return Math.round(PEAK_AMPLITUDE * attack * decay * Math.sin(phase));
  });
}

function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, notes] of Object.entries(TONES)) {
  const wav = encodeWav(notes.flatMap(synthesizeNote));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wav);
}
