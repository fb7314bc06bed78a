import * as fc from 'fast-check';

import {
  createChunk,
  createMidiBytes,
  createTempoEvent,
  END_OF_TRACK,
} from '@/test/audio/support/midiBytes';

import { readMidiSequence } from './midiSequence';
import { RenderError } from './RenderError';

// At 100 ticks per beat and the default 120 BPM, a tick lasts 5 ms.
const NOTE_TRACK = [[0, 0x90, 60, 100], [100, 0x80, 60, 0], END_OF_TRACK];

function readTimes(tracks, options) {
  return readMidiSequence(createMidiBytes(tracks, options)).messages.map(
    ({ timeSeconds }) => timeSeconds,
  );
}

function readMessages(tracks) {
  const { messages } = readMidiSequence(createMidiBytes(tracks));
  return messages.map(({ status, data1, data2 }) => [status, data1, data2]);
}

describe('timing', () => {
  test.each([0, 1])('a format %d file without a tempo event plays at 120 BPM', (format) => {
    expect(readTimes([NOTE_TRACK], { format })).toEqual([0, 0.5]);
  });

  test('a tempo change on a later track applies to every track from its tick', () => {
    const tempoTrack = [createTempoEvent(50, 60), END_OF_TRACK];

    expect(readTimes([NOTE_TRACK, tempoTrack])).toEqual([0, 0.25 + 0.5]);
  });

  test.each([
    [24, 24],
    [25, 25],
    [29, 30_000 / 1001],
    [30, 30],
  ])('SMPTE rate code %d counts ticks per frame and ignores the tempo', (rateCode, frameRateHz) => {
    const timeDivision = ((256 - rateCode) << 8) + 4;

    const times = readTimes([[createTempoEvent(0, 60), ...NOTE_TRACK]], { timeDivision });

    expect(times[1]).toBeCloseTo(100 / 4 / frameRateHz, 9);
  });

  test('the duration extends to the latest End of Track', () => {
    const longerTrack = [[120, 0xff, 0x2f, 0]];

    expect(readMidiSequence(createMidiBytes([longerTrack, NOTE_TRACK])).durationSeconds).toBe(0.6);
  });
});

describe('messages', () => {
  test.each([
    ['note-off', [0x83, 60, 64]],
    ['note-on on the percussion channel', [0x99, 60, 100]],
    ['key pressure', [0xa1, 60, 90]],
    ['controller', [0xbf, 64, 127]],
    ['lowest pitch bend', [0xe2, 0, 0]],
    ['fine pitch bend', [0xe2, 1, 64]],
    ['highest pitch bend', [0xe2, 127, 127]],
  ])('a %s keeps its bytes', (_name, bytes) => {
    expect(readMessages([[[0, ...bytes], END_OF_TRACK]])).toEqual([bytes]);
  });

  test('channel pressure has one data byte', () => {
    expect(readMessages([[[0, 0xd4, 90], END_OF_TRACK]])).toEqual([[0xd4, 90, 0]]);
  });

  test('running status repeats the previous status, and velocity 0 is a note-off', () => {
    expect(readMessages([[[0, 0x92, 60, 100], [0, 64, 90], [10, 60, 0], END_OF_TRACK]])).toEqual([
      [0x92, 60, 100],
      [0x92, 64, 90],
      [0x82, 60, 0],
    ]);
  });

  test('program changes, system exclusive and text events do not play', () => {
    const track = [[0, 0xc0, 5], [0, 0xf0, 2, 0x7e, 0xf7], [0, 0xff, 0x03, 1, 0x41], END_OF_TRACK];

    expect(readMessages([track])).toEqual([]);
  });

  test('padding after End of Track does not play', () => {
    expect(readMessages([[...NOTE_TRACK, [0, 0, 0, 0]]])).toHaveLength(2);
  });
});

describe('events on one tick', () => {
  const on60 = [0x90, 60, 100];
  const off60 = [0x80, 60, 0];
  const on64 = [0x90, 64, 100];

  test.each([
    ['legato', [on64, off60]],
    ['detached', [off60, on64]],
  ])('keep the order of %s notes', (_name, [first, second]) => {
    const track = [
      [0, ...on60],
      [10, ...first],
      [0, ...second],
    ];

    expect(readMessages([track])).toEqual([on60, first, second]);
  });

  test('keep the order of a note of zero length', () => {
    expect(
      readMessages([
        [
          [10, ...on60],
          [0, ...off60],
        ],
      ]),
    ).toEqual([on60, off60]);
  });

  test('end a note before an earlier track repeats it', () => {
    const secondNote = [
      [10, ...on60],
      [10, ...off60],
    ];
    const firstNote = [
      [0, ...on60],
      [10, ...off60],
    ];

    expect(readMessages([secondNote, firstNote])).toEqual([on60, off60, on60, off60]);
  });
});

describe('file structure', () => {
  const validBytes = createMidiBytes([NOTE_TRACK, NOTE_TRACK]);
  const headerByteCount = 14;

  test('a vendor chunk before the tracks is skipped', () => {
    const bytes = Buffer.concat([
      validBytes.subarray(0, headerByteCount),
      createChunk('XFIH', [1, 2, 3]),
      validBytes.subarray(headerByteCount),
    ]);

    expect(readMidiSequence(bytes)).toEqual(readMidiSequence(validBytes));
  });

  test('bytes after the last track are ignored', () => {
    const bytes = Buffer.concat([validBytes, Buffer.from('\r\n')]);

    expect(readMidiSequence(bytes)).toEqual(readMidiSequence(validBytes));
  });

  test('a file cut at any length is rejected as truncated', () => {
    for (let byteCount = 4; byteCount < validBytes.length; byteCount++) {
      expect(() => readMidiSequence(validBytes.subarray(0, byteCount))).toThrow('truncated');
    }
  });

  test.each([
    ['is empty', Buffer.alloc(0)],
    ['has no MThd header', Buffer.from('<preset version="1"/>')],
    ['has no tracks', createMidiBytes([])],
    ['format 2 is not supported', createMidiBytes([NOTE_TRACK], { format: 2 })],
    ['time division is 0', createMidiBytes([NOTE_TRACK], { timeDivision: 0 })],
    ['tempo event has no beat duration', createMidiBytes([[[0, 0xff, 0x51, 3, 0, 0, 0]]])],
    ['lacks a data byte', createMidiBytes([[[0, 0x90, 60]]])],
    ['delta time overflows', createMidiBytes([[[0x8f, 0xff, 0xff, 0xff, 0x7f, 0x90, 60, 100]]])],
    ['Unrecognised MIDI event', createMidiBytes([[[0, 60, 100]]])],
  ])('a damaged file is rejected with "%s"', (reason, bytes) => {
    expect(() => readMidiSequence(bytes)).toThrow(reason);
  });

  test('a file with any one byte replaced is rejected or has finite, ascending times', () => {
    fc.assert(
      fc.property(fc.nat(validBytes.length - 1), fc.nat(255), (offset, value) => {
        let times;
        try {
          const { messages, durationSeconds } = readMidiSequence(
            Buffer.from(validBytes.with(offset, value)),
          );
          times = [...messages.map(({ timeSeconds }) => timeSeconds), durationSeconds];
        } catch (error) {
          return error instanceof RenderError;
        }
        return times.every(
          (time, index) => Number.isFinite(time) && time >= (times[index - 1] ?? 0),
        );
      }),
      { numRuns: 1000 },
    );
  });
});
