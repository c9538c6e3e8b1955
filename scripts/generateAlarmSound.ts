/** Writes assets/drift_alarm.wav. Run it with `npx tsx scripts/generateAlarmSound.ts`. */
import { writeFileSync } from "node:fs";

const SAMPLE_RATE_HZ = 22_050;
const TONE_SECONDS = 0.25;
const FADE_SECONDS = 0.008;
const HEADER_BYTES = 44;
/** A phone's speaker is loudest from 1 to 4 kHz, above the noise of wind and engines. 0 is a rest. */
const FREQUENCIES_HZ = [1320, 1760, 1320, 1760, 1320, 1760, 0, 0];

/** Returns a value from -1 to 1: the first two harmonics of a square wave, faded to avoid clicks. */
function computeSample(seconds: number): number {
  const toneSeconds = seconds % TONE_SECONDS;
  const phase = 2 * Math.PI * FREQUENCIES_HZ[Math.floor(seconds / TONE_SECONDS)] * toneSeconds;
  const gain = Math.min(1, Math.min(toneSeconds, TONE_SECONDS - toneSeconds) / FADE_SECONDS);
  return gain * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

const sampleCount = FREQUENCIES_HZ.length * TONE_SECONDS * SAMPLE_RATE_HZ;
const wave = Buffer.alloc(HEADER_BYTES + 2 * sampleCount);
wave.write("RIFF", 0);
wave.writeUInt32LE(wave.length - 8, 4);
wave.write("WAVEfmt ", 8);
wave.writeUInt32LE(16, 16); // Size of the format chunk
wave.writeUInt16LE(1, 20); // PCM
wave.writeUInt16LE(1, 22); // Channels
wave.writeUInt32LE(SAMPLE_RATE_HZ, 24);
wave.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes per second
wave.writeUInt16LE(2, 32); // Bytes per frame
wave.writeUInt16LE(16, 34); // Bits per sample
wave.write("data", 36);
wave.writeUInt32LE(2 * sampleCount, 40);
for (let index = 0; index < sampleCount; index++) {
  const sample = Math.round(32_767 * computeSample(index / SAMPLE_RATE_HZ));
  wave.writeInt16LE(sample, HEADER_BYTES + 2 * index);
}
writeFileSync("assets/drift_alarm.wav", wave);
