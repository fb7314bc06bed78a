import { pressKey, setTempo } from './support/actions';
import { expectNear } from './support/assertions';
import {
  createLfoProbe,
  measureLfoOutput,
  measureLfoPeriodSeconds,
  PROBE_NOTE,
} from './support/gainProbe';
import { createPatch, createRoute } from './support/patches';
import { renderPatch } from './support/renderPatch';
import { getSampleAt, sliceSignal } from './support/signal';

const TRIPLET = 2 / 3;
const DOTTED = 3 / 2;

function createSyncedPatch(settings, otherRoutes) {
  return createPatch(createLfoProbe('lfo1', { sync: true, ...settings }, otherRoutes));
}

function measurePeriodAtTempo(patch, tempoBpm, durationSeconds) {
  const { left } = renderPatch(patch, durationSeconds, [
    [0, setTempo(tempoBpm), pressKey(PROBE_NOTE)],
  ]);
  return measureLfoPeriodSeconds(left);
}

test('acceptance 5: LFO 1 synchronized at 1/8 and 120 BPM has a period of 0.25 s ±1%', () => {
  expectNear(measurePeriodAtTempo(createSyncedPatch({ division: '1/8' }), 120, 1.1), 0.25, 0.0025);
});

test.each([
  ['1/32', 1 / 32],
  ['1/16T', TRIPLET / 16],
  ['1/16', 1 / 16],
  ['1/8T', TRIPLET / 8],
  ['1/16D', DOTTED / 16],
  ['1/8', 1 / 8],
  ['1/4T', TRIPLET / 4],
  ['1/8D', DOTTED / 8],
  ['1/4', 1 / 4],
  ['1/2T', TRIPLET / 2],
  ['1/4D', DOTTED / 4],
  ['1/2', 1 / 2],
  ['1/2D', DOTTED / 2],
  ['1bar', 1],
  ['2bars', 2],
  ['4bars', 4],
])('division %s has a period of (60/bpm)·4·division', (division, wholeNotes) => {
  const expectedSeconds = (60 / 280) * 4 * wholeNotes;

  const periodSeconds = measurePeriodAtTempo(
    createSyncedPatch({ division }),
    280,
    2 * expectedSeconds + 0.1,
  );

  expectNear(periodSeconds / expectedSeconds, 1, 0.001);
});

test('LFO 2 synchronizes to its own division', () => {
  const patch = createPatch(createLfoProbe('lfo2', { sync: true, division: '1/16' }));

  expectNear(measurePeriodAtTempo(patch, 120, 0.5), 0.125, 0.0002);
});

test('a synchronized rate may exceed 20 Hz', () => {
  expectNear(1 / measurePeriodAtTempo(createSyncedPatch({ division: '1/32' }), 300, 0.5), 40, 0.04);
});

test('with sync off, the tempo and division have no effect', () => {
  const patch = createSyncedPatch({ sync: false, rateHz: 5, division: '1/32' });

  expectNear(measurePeriodAtTempo(patch, 77, 0.5), 0.2, 0.0002);
});

test('a running LFO follows a tempo change', () => {
  const { left } = renderPatch(createSyncedPatch({ division: '1/8' }), 1.2, [
    [0, pressKey(PROBE_NOTE)],
    [0.3, setTempo(100)],
  ]);

  expectNear(measureLfoPeriodSeconds(sliceSignal(left, 0.3)), 0.3, 0.0003);
});

test.each([
  ['the host tempo', { tempoBpm: 150 }, 0.2],
  ['120 BPM when the host gives no tempo', {}, 0.25],
])('a synchronized LFO uses %s', (_name, hostTiming, expectedSeconds) => {
  const { left } = renderPatch(
    createSyncedPatch({ division: '1/8' }),
    0.6,
    [[0, pressKey(PROBE_NOTE)]],
    {
      getHostTiming: () => hostTiming,
    },
  );

  expectNear(measureLfoPeriodSeconds(left), expectedSeconds, 0.0003);
});

describe('a 1/4 LFO in a host that starts half a beat into the song', () => {
  const FREE_RUNNING_OUTPUT = 1;
  const SONG_POSITION_OUTPUT = -1;

  /** The output a quarter beat after the start, at 120 BPM. */
  function measureOutput(patch, isPlaying = true) {
    const { left } = renderPatch(patch, 0.2, [[0, pressKey(PROBE_NOTE)]], {
      getHostTiming: (timeSeconds) => ({
        tempoBpm: 120,
        isPlaying,
        beatPosition: 0.5 + (isPlaying ? 2 * timeSeconds : 0),
      }),
    });
    return getSampleAt(measureLfoOutput(left), 0.125);
  }

  test('follows the song position while the transport plays', () => {
    expectNear(measureOutput(createSyncedPatch({})), SONG_POSITION_OUTPUT, 0.01);
  });

  test('runs freely while the transport is stopped', () => {
    expectNear(measureOutput(createSyncedPatch({}), false), FREE_RUNNING_OUTPUT, 0.01);
  });

  test('runs freely with retrigger on', () => {
    expectNear(measureOutput(createSyncedPatch({ retrigger: true })), FREE_RUNNING_OUTPUT, 0.01);
  });

  test('runs freely with sync off', () => {
    expectNear(
      measureOutput(createSyncedPatch({ sync: false, rateHz: 2 })),
      FREE_RUNNING_OUTPUT,
      0.01,
    );
  });

  test('runs freely with rate modulation', () => {
    const patch = createSyncedPatch({}, [createRoute('velocity', 'lfo1Rate', 0.001)]);

    expectNear(measureOutput(patch), FREE_RUNNING_OUTPUT, 0.01);
  });
});

test.each([
  ['a loop back to beat 0', 0, 1],
  ['a count-in at beat −0.5', -0.5, -1],
])('a synchronized LFO follows %s', (_name, targetBeat, expectedOutput) => {
  const jumpSeconds = 0.4;

  const { left } = renderPatch(
    createSyncedPatch({ division: '1/4' }),
    0.6,
    [[0, pressKey(PROBE_NOTE)]],
    {
      blockFrames: 480,
      getHostTiming: (timeSeconds) => ({
        tempoBpm: 120,
        isPlaying: true,
        beatPosition:
          timeSeconds < jumpSeconds
            ? 2 * timeSeconds
            : targetBeat + 2 * (timeSeconds - jumpSeconds),
      }),
    },
  );

  expectNear(getSampleAt(measureLfoOutput(left), jumpSeconds + 0.125), expectedOutput, 0.01);
});
