import { PARAMETER_LIST } from '@/src/patch/parameterTable';

import {
  editPatch,
  loadPatch,
  pressKey,
  pressKeys,
  releaseKey,
  releaseKeys,
  sendController,
  sendPitchBend,
  setTempo,
} from './support/actions';
import {
  expectBetween,
  expectNear,
  expectSilence,
  expectWithinDecibels,
} from './support/assertions';
import { measureBurstGain, measureDelayTimeMs, playBurst, WET_DELAY } from './support/echoProbe';
import {
  createLfoProbe,
  measureLfoPeriodSeconds,
  measureProbeGain,
  PROBE_NOTE,
} from './support/gainProbe';
import { measureLargestDifference, measurePeak, measureRms } from './support/level';
import { createPartials, createPatch, createRoute, overridePatch } from './support/patches';
import { measureNoteAt } from './support/pitch';
import { renderHeldNote, renderPatch } from './support/renderPatch';
import { getSampleAt, sliceSignal } from './support/signal';
import { measureStrongestFrequencyHz } from './support/spectrum';
import { findEndSeconds } from './support/timing';

const SMALLEST_NORMAL_FLOAT = 2 ** -126;

const FULL_PATCH = createPatch({
  velocitySens: 0.5,
  glideMs: 30,
  osc1: {
    partialCount: 64,
    partials: createPartials((partialNumber) => 1 / partialNumber),
    env: { attackMs: 7, decayMs: 40, sustain: 0.6, releaseMs: 30 },
  },
  osc2: { enabled: true, resolution: 'lofi', partials: [1, 0.5, 0.3], fine: 7 },
  noise: { mode: 'white', level: 0.2 },
  lfo1: { rateHz: 13, retrigger: true },
  lfo2: { shape: 'sampleHold', sync: true, division: '1/32' },
  delay1: { enabled: true, timeMs: 1, feedback: 0.5, crossFeedback: 0.3, lpHz: 4000 },
  delay2: { enabled: true, sync: true, division: '1/32', crossFeedback: 0.4, hpHz: 300 },
  routes: [
    createRoute('lfo1', 'osc1Pitch', 0.1),
    createRoute('lfo2', 'osc2Level', -0.4),
    createRoute('env1', 'delay1Time', 0.05),
    createRoute('modWheel', 'lfo1Rate', 0.3),
  ],
});

const PERFORMANCE = [
  [0.0031, pressKeys([36, 43, 48, 55, 60, 64, 67, 84])],
  [0.0412, pressKey(91, 70), sendController('modWheel', 100)],
  [0.0633, sendPitchBend(12_000), setTempo(171)],
  [0.0877, editPatch({ osc1: { partials: [0.2, 1, 0.4] }, noise: { mode: 'lofi' } })],
  [0.1309, releaseKeys([91, 84, 36])],
  [0.1701, loadPatch(overridePatch(FULL_PATCH, { voiceMode: 'monoLegato' })), pressKey(50)],
  [0.2003, pressKey(62)],
  [0.2411, sendController('allSoundOff')],
  [0.3507, pressKey(70)],
];

test.each([1, 7, 32, 33, 128, 4096])(
  'blocks of %d frames give the same output as blocks of 1024',
  (blockFrames) => {
    const expected = renderPatch(FULL_PATCH, 0.5, PERFORMANCE, { blockFrames: 1024 });

    const { left, right } = renderPatch(FULL_PATCH, 0.5, PERFORMANCE, { blockFrames });

    expect(measureRms(left)).toBeGreaterThan(0.05);
    expect(measureLargestDifference(left, expected.left)).toBe(0);
    expect(measureLargestDifference(right, expected.right)).toBe(0);
  },
);

test.each([1, 33, 4096])(
  'an LFO that follows the song position is the same in blocks of %d frames',
  (blockFrames) => {
    const patch = createPatch(createLfoProbe('lfo1', { sync: true, division: '1/16' }));
    const events = [[0, pressKey(69)]];
    const getHostTiming = (timeSeconds) => ({
      tempoBpm: 120,
      isPlaying: true,
      beatPosition: 3.1 + 2 * timeSeconds,
    });
    const expected = renderPatch(patch, 0.3, events, { blockFrames: 1024, getHostTiming });

    const { left } = renderPatch(patch, 0.3, events, { blockFrames, getHostTiming });

    // The host's beat positions round differently at each block boundary.
    expect(measureLargestDifference(left, expected.left)).toBeLessThan(1e-6);
  },
);

describe.each([22_050, 44_100, 96_000, 192_000])('at %d Hz', (sampleRateHz) => {
  const options = { sampleRateHz };

  test('note 69 is 440 Hz', () => {
    expectNear(measureStrongestFrequencyHz(renderHeldNote(createPatch(), 69, options)), 440, 0.01);
  });

  test('an attack and a release keep their durations', () => {
    const patch = createPatch({ osc1: { env: { attackMs: 200, releaseMs: 100 } } });
    const events = [
      [0, pressKey(PROBE_NOTE)],
      [0.2, releaseKey(PROBE_NOTE)],
    ];

    const { left } = renderPatch(patch, 0.35, events, options);

    expectNear(getSampleAt(measureProbeGain(left), 0.1), 0.5, 0.01);
    expectNear(findEndSeconds(left), 0.3, 0.002);
  });

  test('an LFO keeps its rate', () => {
    const patch = createPatch(createLfoProbe('lfo1', { rateHz: 10 }));

    expectNear(measureLfoPeriodSeconds(renderHeldNote(patch, PROBE_NOTE, options)), 0.1, 0.0001);
  });

  test('a glide keeps its duration', () => {
    const patch = createPatch({ voiceMode: 'monoLegato', glideMs: 400 });

    const { left } = renderPatch(
      patch,
      0.3,
      [
        [0, pressKey(72)],
        [0.05, pressKey(84)],
      ],
      options,
    );

    expectNear(measureNoteAt(left, 0.25), 78, 0.06);
  });

  test('the longest delay keeps its time', () => {
    const patch = createPatch({ delay1: { ...WET_DELAY, timeMs: 2000 } });

    expectNear(measureDelayTimeMs(renderPatch(patch, 2.01, playBurst(), options).left), 2000, 0.1);
  });

  test('CC 120 silences within 10 ms', () => {
    const events = [
      [0, pressKey(60)],
      [0.1001, sendController('allSoundOff')],
    ];

    expectBetween(
      findEndSeconds(renderPatch(FULL_PATCH, 0.2, events, options).left),
      0.1001,
      0.1101,
    );
  });

  test('a full performance stays finite and within ±1', () => {
    expectBetween(measurePeak(renderPatch(FULL_PATCH, 0.4, PERFORMANCE, options).left), 0.5, 1);
  });
});

test('a new instrument outputs exactly zero', () => {
  expectSilence(renderPatch(FULL_PATCH, 0.1, []).left);
});

describe('echoes that halve every 100 ms', () => {
  function renderEchoes() {
    return renderPatch(createPatch({ delay1: { ...WET_DELAY, feedback: 0.5 } }), 6, playBurst());
  }

  test('continue while they are above −120 dBFS', () => {
    // The 18th echo is at −12 − 17 × 6.02 = −114 dBFS.
    expectWithinDecibels(measureBurstGain(renderEchoes().left, 1.8), 0.5 ** 17, 0.2);
  });

  test('are cleared below −120 dBFS, leaving an idle instrument and exact zeros', () => {
    const { left, instrument } = renderEchoes();

    // They cross the threshold at 1.9 s, and a delay line holds another 2 s.
    expectSilence(sliceSignal(left, 4.2));
    expect(instrument.isIdle()).toBe(true);
  });

  test('never become denormal numbers', () => {
    const { samples } = renderEchoes().left;

    const isDenormal = (sample) =>
      sample !== 0 && sample > -SMALLEST_NORMAL_FLOAT && sample < SMALLEST_NORMAL_FLOAT;
    expect(samples.some(isDenormal)).toBe(false);
  });
});

test.each([NaN, Infinity, -Infinity])(
  'the value %d is ignored for the tempo and every parameter',
  (value) => {
    function setEveryParameter(instrument) {
      for (const { address } of PARAMETER_LIST) instrument.setParameter(address, value);
    }
    const expected = renderPatch(FULL_PATCH, 0.3, [[0, pressKey(60)]]);

    const { left } = renderPatch(FULL_PATCH, 0.3, [
      [0, pressKey(60)],
      [0.1, setEveryParameter, setTempo(value)],
    ]);

    expect(measureLargestDifference(left, expected.left)).toBe(0);
  },
);
