import { WaveFile } from 'wavefile';

export const CHANNEL_COUNT = 2;

const BYTES_PER_FRAME = CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT;
/** Many WAV readers treat chunk sizes as signed 32-bit integers. */
const MAX_DATA_BYTES = 2_000_000_000;

export const MAX_FRAME_COUNT = MAX_DATA_BYTES / BYTES_PER_FRAME;

export function encodeWavFile(interleavedSamples: Float32Array, sampleRateHz: number): Uint8Array {
  const { buffer, byteOffset, byteLength } = interleavedSamples;
  const wavFile = new WaveFile();
  wavFile.fromScratch(CHANNEL_COUNT, sampleRateHz, '32f', []);
  // Float WAV requires the 18-byte format chunk and a fact chunk; `fromScratch` writes neither.
  wavFile.fmt = { ...wavFile.fmt, chunkSize: 18 };
  wavFile.fact = { chunkId: 'fact', chunkSize: 4, dwSampleLength: byteLength / BYTES_PER_FRAME };
  // The samples are already little-endian IEEE 754; `fromScratch` would re-encode each one.
  const samples = new Uint8Array(buffer, byteOffset, byteLength);
  wavFile.data = { chunkId: 'data', chunkSize: byteLength, samples };
  return wavFile.toBuffer();
}
