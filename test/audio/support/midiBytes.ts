// Builds Standard MIDI Files byte by byte, so that tests can also build irregular and damaged ones.

/** The bytes of one event, starting with its delta time. */
type EventBytes = number[];

export const END_OF_TRACK: EventBytes = [0, 0xff, 0x2f, 0];

function encodeBigEndian(value: number, byteCount: number): number[] {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return [...bytes];
}

export function createTempoEvent(deltaTicks: number, tempoBpm: number): EventBytes {
  return [deltaTicks, 0xff, 0x51, 3, ...encodeBigEndian(60_000_000 / tempoBpm, 3)];
}

export function createChunk(type: string, data: number[]): Buffer {
  return Buffer.from([...Buffer.from(type), ...encodeBigEndian(data.length, 4), ...data]);
}

/** By default a tick lasts 5 ms: 100 ticks per beat at 120 BPM. */
export function createMidiBytes(
  tracks: EventBytes[][],
  { format = 1, timeDivision = 100 } = {},
): Buffer {
  const header = [format, tracks.length, timeDivision].flatMap((field) =>
    encodeBigEndian(field, 2),
  );
  return Buffer.concat([
    createChunk('MThd', header),
    ...tracks.map((track) => createChunk('MTrk', track.flat())),
  ]);
}
