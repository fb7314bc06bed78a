import { flattenPatch, INIT_PATCH } from './flatPatch';
import { getModulatedPositions } from './modulatedPositions';
import { PARAMETERS } from './parameterTable';

function getPositions(parameter, ...routeTuples) {
  const routes = routeTuples.map(([source, destination, amount]) => ({
    id: '',
    source,
    destination,
    amount,
  }));
  const { values } = flattenPatch({ ...INIT_PATCH, routes });
  return getModulatedPositions(values, parameter, 120).map((position) =>
    Number(position.toFixed(6)),
  );
}

const { level, fine, coarse } = PARAMETERS.osc[0];

test('a knob that no route targets has no range', () => {
  expect(getPositions(level, ['lfo1', 'osc2Level', 0.1])).toEqual([]);
});

test('an LFO spreads the range to both sides of the value', () => {
  expect(getPositions(level, ['lfo1', 'osc1Level', 0.1])).toEqual([0.7, 0.9]);
});

test('a unipolar source extends the range to one side', () => {
  expect(getPositions(level, ['modWheel', 'osc1Level', -0.3])).toEqual([0.5, 0.8]);
});

test('routes to one destination add up and stop at the end of the knob', () => {
  expect(getPositions(level, ['lfo1', 'osc1Level', 0.1], ['env1', 'osc1Level', 0.5])).toEqual([
    0.7, 1,
  ]);
});

test('a vibrato of 18 cents shows on the Fine knob', () => {
  expect(getPositions(fine, ['lfo1', 'osc1Pitch', 0.015])).toEqual([0.41, 0.59]);
});

test('a vibrato below one semitone does not show on the Coarse knob', () => {
  expect(getPositions(coarse, ['lfo1', 'osc1Pitch', 0.015])).toEqual([]);
});

test('2 Hz added to a quarter-note LFO at 120 BPM reaches the eighth note', () => {
  const [startPosition] = getPositions(PARAMETERS.lfo[0].division, ['modWheel', 'lfo1Rate', 0.1]);

  expect(PARAMETERS.lfo[0].division.options[Math.round(startPosition * 15)]).toBe('1/8');
});
