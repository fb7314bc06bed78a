import {
  editPatch,
  editToPatch,
  pressKey,
  pressKeys,
  releaseKey,
  releaseKeys,
} from './support/actions';
import {
  expectBetween,
  expectNoClick,
  expectSilence,
  expectWithinDecibels,
} from './support/assertions';
import { measureLargestStep, measurePeak } from './support/level';
import { createPatch, createRoute, createSinglePartial, VOICE_GAIN } from './support/patches';
import { renderPatch, SAMPLE_RATE_HZ } from './support/renderPatch';
import { sliceSignal } from './support/signal';
import { measureSoundingNotes } from './support/spectrum';

const NOTE = 36;
/** A quarter cycle of `NOTE` apart, so at least one edit falls far from a zero crossing. */
const EDIT_TIMES_SECONDS = [0.3, 0.3038];

const DELAY = { enabled: true, timeMs: 61, feedback: 0.3, mix: 0.5 };
const ONE_DELAY = { delay1: DELAY };
const TWO_DELAYS = { delay1: DELAY, delay2: { ...DELAY, timeMs: 47 } };
const TREMOLO = {
  osc1: { level: 0.5 },
  lfo1: { rateHz: 2.5 },
  routes: [createRoute('lfo1', 'osc1Level', 0.5)],
};

function createRoutes(...route) {
  return { routes: [createRoute(...route)] };
}

/** [name, initial overrides, edit]. Each edit is also tested in reverse. */
const EDITS = [
  ['master level', {}, { masterLevel: 0 }],
  ['velocity sensitivity', {}, { velocitySens: 1 }],
  ['voice mode', {}, { voiceMode: 'monoLegato' }],
  ['glide time', { voiceMode: 'monoLegato' }, { glideMs: 2000 }],
  ['Osc 1 power', {}, { osc1: { enabled: false } }],
  ['Osc 2 power', {}, { osc2: { enabled: true } }],
  ['oscillator level', {}, { osc1: { level: 0 } }],
  ['coarse tuning', {}, { osc1: { coarse: 7 } }],
  ['fine tuning', {}, { osc1: { fine: -100 } }],
  ['a partial level', {}, { osc1: { partials: [0] } }],
  ['several partial levels', {}, { osc1: { partials: [0, 1, 0.5] } }],
  ['a lo-fi partial level', { osc1: { resolution: 'lofi' } }, { osc1: { partials: [0.1] } }],
  [
    'partial count',
    { osc1: { partials: createSinglePartial(17) } },
    { osc1: { partialCount: 32 } },
  ],
  ['resolution', { osc1: { partials: [0.03] } }, { osc1: { resolution: 'lofi' } }],
  ['attack time', { osc1: { env: { attackMs: 1000 } } }, { osc1: { env: { attackMs: 0 } } }],
  [
    'decay time',
    { osc1: { env: { decayMs: 10_000, sustain: 0.1 } } },
    { osc1: { env: { decayMs: 0 } } },
  ],
  ['sustain level', {}, { osc1: { env: { sustain: 0 } } }],
  [
    'sustain level during the decay',
    { osc1: { env: { decayMs: 400 } } },
    { osc1: { env: { sustain: 0 } } },
  ],
  ['LFO shape', TREMOLO, { lfo1: { shape: 'saw' } }],
  ['LFO rate', TREMOLO, { lfo1: { rateHz: 20 } }],
  ['LFO sync', TREMOLO, { lfo1: { sync: true } }],
  ['the power of the only delay', ONE_DELAY, { delay1: { enabled: false } }],
  ['the power of one of two delays', TWO_DELAYS, { delay1: { enabled: false } }],
  ['delay time', ONE_DELAY, { delay1: { timeMs: 80 } }],
  ['delay sync', ONE_DELAY, { delay1: { sync: true } }],
  ['delay division', { delay1: { ...DELAY, sync: true } }, { delay1: { division: '1/32' } }],
  ['feedback', { delay1: { ...DELAY, feedback: 0 } }, { delay1: { feedback: 0.95 } }],
  ['cross-feedback', TWO_DELAYS, { delay1: { crossFeedback: 0.95 } }],
  ['low-pass cutoff', ONE_DELAY, { delay1: { lpHz: 200 } }],
  ['high-pass cutoff', ONE_DELAY, { delay1: { hpHz: 5000 } }],
  ['delay mix', { delay1: { ...DELAY, timeMs: 80, mix: 0 } }, { delay1: { mix: 1 } }],
  ['the route list', {}, createRoutes('env1', 'osc1Level', -1)],
  ['a route source', createRoutes('env1', 'master', -1), createRoutes('modWheel', 'master', -1)],
  [
    'a route destination',
    createRoutes('env1', 'master', -1),
    createRoutes('env1', 'osc2Level', -1),
  ],
  ['a route amount', createRoutes('env1', 'master', -1), createRoutes('env1', 'master', 0)],
];

function expectNoClickOnEdit(initialPatch, editedPatch) {
  for (const editSeconds of EDIT_TIMES_SECONDS) {
    const { left, right } = renderPatch(initialPatch, 0.6, [
      [0, pressKey(NOTE, 20)],
      [editSeconds, editToPatch(editedPatch)],
    ]);
    for (const channel of [left, right]) {
      const steadySignals = [sliceSignal(channel, 0.1, 0.3), sliceSignal(channel, 0.5)];
      expectNoClick(sliceSignal(channel, 0.29, 0.5), steadySignals);
    }
  }
}

describe.each(EDITS)('%s', (_name, overrides, edit) => {
  test('changes without a click', () => {
    expectNoClickOnEdit(createPatch(overrides), createPatch(overrides, edit));
  });

  test('changes back without a click', () => {
    expectNoClickOnEdit(createPatch(overrides, edit), createPatch(overrides));
  });
});

test.each(EDIT_TIMES_SECONDS)(
  'shortening a running release at %d s does not click',
  (editSeconds) => {
    const { left } = renderPatch(createPatch({ osc1: { env: { releaseMs: 20_000 } } }), 0.4, [
      [0, pressKey(NOTE)],
      [0.2, releaseKey(NOTE)],
      [editSeconds, editPatch({ osc1: { env: { releaseMs: 0 } } })],
    ]);

    expectNoClick(sliceSignal(left, 0.2), [sliceSignal(left, 0.1, 0.2)]);
  },
);

test('a noise level edit is spread over at least 1 ms', () => {
  // At note 0, lo-fi noise holds one value for 122 ms.
  const { left } = renderPatch(
    createPatch({ osc1: { enabled: false }, noise: { level: 1 } }),
    0.12,
    [
      [0, pressKey(0)],
      [0.02, editPatch({ noise: { level: 0 } })],
    ],
  );

  expectBetween(
    measureLargestStep(sliceSignal(left, 0.01)),
    1e-5,
    VOICE_GAIN / (0.001 * SAMPLE_RATE_HZ),
  );
});

describe('a partial drag at 120 updates per second', () => {
  function renderDrag() {
    const drag = Array.from({ length: 24 }, (_, index) => [
      0.1 + index / 120,
      editPatch({ osc1: { partials: [index % 2 === 0 ? 1 : 0.25] } }),
    ]);
    return renderPatch(createPatch({ osc1: { partialCount: 64 } }), 0.5, [
      [0, pressKey(NOTE)],
      ...drag,
    ]).left;
  }

  test('does not click', () => {
    const signal = renderDrag();

    expectNoClick(sliceSignal(signal, 0.05), [sliceSignal(signal, 0.05, 0.1)]);
  });

  test('settles at its last value within 100 ms', () => {
    expectWithinDecibels(measurePeak(sliceSignal(renderDrag(), 0.39)), 0.25 * VOICE_GAIN, 0.01);
  });
});

test('an edit of many parameters at once, as undo makes, keeps a chord sounding', () => {
  const edit = {
    ...TWO_DELAYS,
    masterLevel: 0.5,
    osc1: { partialCount: 64, partials: [0.5], env: { sustain: 0.7 } },
  };

  const { left } = renderPatch(createPatch(), 1, [
    [0, pressKeys([72, 76, 79])],
    [0.1, editPatch(edit)],
  ]);

  expect(measureSoundingNotes(sliceSignal(left, 0.75))).toEqual([72, 76, 79]);
});

describe.each([
  ['poly', 'monoLegato'],
  ['monoRetrig', 'poly'],
  ['monoLegato', 'monoRetrig'],
])('a voice mode edit from %s to %s', (initialMode, editedMode) => {
  function renderModeEdit() {
    return renderPatch(createPatch({ voiceMode: initialMode }), 0.5, [
      [0, pressKeys([72, 76, 79])],
      [0.1, editPatch({ voiceMode: editedMode })],
      [0.4, releaseKeys([79, 72, 76])],
    ]).left;
  }

  test('keeps the newest note sounding', () => {
    expect(measureSoundingNotes(sliceSignal(renderModeEdit(), 0.15, 0.4))).toContain(79);
  });

  test('leaves no stuck note', () => {
    expectSilence(sliceSignal(renderModeEdit(), 0.42));
  });
});
