/** Synthesizes the WAV files in assets/sounds and prints their levels. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { sum } from '@/lib';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const SILENCE_SEC = 0.1;
const WAV_HEADER_BYTES = 44;
const MAX_SAMPLE_VALUE = 32_767;

/** −1 dBFS, which leaves headroom for resampling on the device. */
const PEAK_AMPLITUDE = 0.89;
/** Saturation raises the average level without raising the peak. */
const SATURATION_GAIN = 1.8;
const ATTACK_SEC = 0.003;
const RELEASE_SEC = 0.02;
/** The decay time constant as a fraction of the note's duration. */
const DECAY_RATIO = 0.6;

/**
 * A phone speaker emits little below 1 kHz, and hearing is most sensitive from 2 to 4 kHz. Struck,
 * decaying notes in that range are not mistaken for a whistle, which is one sustained pitch.
 */
const PITCH_HZ = { e6: 1318.5, gSharp6: 1661.2, b6: 1975.5, e7: 2637 };
const HARMONIC_AMPLITUDES = [1, 0.55, 0.15];

type Note = [pitch: keyof typeof PITCH_HZ, durationSec: number];

/** A name must be a valid Android resource name. */
const NOTES_BY_FILE_NAME: Record<string, Note[]> = {
  prepare_subs: [
    ['e6', 0.16],
    ['gSharp6', 0.16],
    ['e7', 0.16],
    ['b6', 0.42],
  ],
  subs_due: [
    ['b6', 0.18],
    ['b6', 0.37],
  ],
  period_end: [
    ['b6', 0.24],
    ['gSharp6', 0.24],
    ['e6', 0.42],
  ],
  break_end: [
    ['e6', 0.13],
    ['b6', 0.25],
    ['e6', 0.13],
    ['b6', 0.34],
  ],
};

function renderNote([pitch, durationSec]: Note): number[] {
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * PITCH_HZ[pitch] * timeSec;
    const harmonics = HARMONIC_AMPLITUDES.map(
      (amplitude, index) => amplitude * Math.sin((index + 1) * phase),
    );
    const decay = Math.exp(-timeSec / (durationSec * DECAY_RATIO));
    const fade = Math.min(1, timeSec / ATTACK_SEC, (durationSec - timeSec) / RELEASE_SEC);
    return PEAK_AMPLITUDE * fade * Math.tanh(SATURATION_GAIN * decay * sum(harmonics));
  });
}

/** Encodes samples from −1 to 1 as mono 16-bit PCM, which both platforms accept for alerts. */
function encodeWav(samples: readonly number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return buffer;
}

function formatLevel(amplitude: number): string {
  return `${(20 * Math.log10(amplitude)).toFixed(1)} dBFS`;
}

function formatMeasurements(samples: readonly number[]): string {
  const durationSec = samples.length / SAMPLE_RATE_HZ;
  const peak = Math.max(...samples.map(Math.abs));
  const rms = Math.sqrt(sum(samples.map((sample) => sample ** 2)) / samples.length);
  return `${durationSec.toFixed(2)} s, peak ${formatLevel(peak)}, RMS ${formatLevel(rms)}`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, notes] of Object.entries(NOTES_BY_FILE_NAME)) {
  const samples = notes.flatMap(renderNote);
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}.wav`, encodeWav(samples));
  console.log(`${fileName}.wav: ${formatMeasurements(samples)}`);
}

// The sound of a vibration-only notification on iOS.
const silentSamples = new Array<number>(SILENCE_SEC * SAMPLE_RATE_HZ).fill(0);
writeFileSync(`${OUTPUT_DIRECTORY}/silence.wav`, encodeWav(silentSamples));
