import { parseMidi, type MidiData } from 'midi-file';

import { RenderError } from './RenderError';

const CHUNK_TYPE_BYTES = 4;
const CHUNK_PREFIX_BYTES = 8;

export function createInvalidMidiError(reason: string): RenderError {
  return new RenderError(`Not a valid MIDI file: ${reason}`);
}

function getChunkType(chunk: Buffer): string {
  return chunk.toString('latin1', 0, CHUNK_TYPE_BYTES);
}

function readChunk(bytes: Buffer, offset: number): Buffer {
  if (offset + CHUNK_PREFIX_BYTES <= bytes.length) {
    const endOffset = offset + CHUNK_PREFIX_BYTES + bytes.readUInt32BE(offset + CHUNK_TYPE_BYTES);
    if (endOffset <= bytes.length) return bytes.subarray(offset, endOffset);
  }
  throw createInvalidMidiError(`it is truncated after ${bytes.length} bytes`);
}

function parseChunks(chunks: Buffer[]): MidiData {
  try {
    return parseMidi(Buffer.concat(chunks));
  } catch (error) {
    // midi-file throws strings.
    throw createInvalidMidiError(String(error));
  }
}

/**
 * Selects the chunks before parsing, because midi-file accepts a truncated file and rejects the
 * vendor chunks that the format requires a reader to skip.
 */
export function parseMidiFile(bytes: Buffer): MidiData {
  if (bytes.length === 0) throw createInvalidMidiError('it is empty');
  if (getChunkType(bytes) !== 'MThd') throw createInvalidMidiError('it has no MThd header');

  const headerChunk = readChunk(bytes, 0);
  const { format, numTracks: trackCount } = parseChunks([headerChunk]).header;
  if (!(trackCount > 0)) throw createInvalidMidiError('it has no tracks');
  if (format > 1) throw new RenderError(`MIDI format ${format} is not supported; use 0 or 1`);

  const trackChunks = [];
  let offset = headerChunk.length;
  while (trackChunks.length < trackCount) {
    const chunk = readChunk(bytes, offset);
    if (getChunkType(chunk) === 'MTrk') trackChunks.push(chunk);
    offset += chunk.length;
  }
  return parseChunks([headerChunk, ...trackChunks]);
}
