import { expectBetween, expectNear, expectWithinDecibels } from './support/assertions';
import { measureBurstGain, playBurst, WET_DELAY } from './support/echoProbe';
import { convertToDecibels } from './support/level';
import { createPatch } from './support/patches';
import { renderPatch } from './support/renderPatch';

/** 880 Hz. */
const CUTOFF_NOTE = 81;

describe.each([
  ['delay1', 'lpHz', 1],
  ['delay1', 'hpHz', -1],
  ['delay2', 'lpHz', 1],
  ['delay2', 'hpHz', -1],
])('%s with %s at 880', (delayName, cutoffName, stopBandDirection) => {
  /** The gains of the dry burst and its first two repeats, `octaves` into the stop band. */
  function measureGains(octaves) {
    const note = CUTOFF_NOTE + 12 * octaves * stopBandDirection;
    const settings = { ...WET_DELAY, feedback: 0.9, mix: 0.5, [cutoffName]: 880 };
    const { left } = renderPatch(createPatch({ [delayName]: settings }), 0.3, playBurst(0, note));
    const [dry, firstRepeat, secondRepeat] = [0, 0.1, 0.2].map(
      (startSeconds) => measureBurstGain(left, startSeconds, note) / settings.mix,
    );
    return { dry, firstRepeat, secondRepeat };
  }

  test('attenuates the cutoff frequency by 3 dB', () => {
    expectNear(convertToDecibels(measureGains(0).firstRepeat), -3, 0.2);
  });

  test('has no resonance: its gain falls monotonically from 1', () => {
    const gains = [-2, -1, -0.5, -0.25, 0, 0.5, 1, 2].map(
      (octaves) => measureGains(octaves).firstRepeat,
    );

    expect(gains).toEqual(gains.toSorted((first, second) => second - first));
    expectBetween(gains[0], 0.95, 1);
    expect(gains.at(-1)).toBeLessThan(0.25);
  });

  test('filters every repeat again', () => {
    const { firstRepeat, secondRepeat } = measureGains(0.5);

    expectWithinDecibels(secondRepeat, 0.9 * firstRepeat ** 2, 0.05);
  });

  test('does not filter the dry signal', () => {
    expectWithinDecibels(measureGains(2).dry, 1, 0.01);
  });
});

test('a cutoff is limited to 0.45 × the sample rate', () => {
  // At this rate the limit falls on note 124, 10548 Hz.
  const sampleRateHz = 23_440;
  const patch = createPatch({ delay1: { ...WET_DELAY, lpHz: 20_000 } });

  const { left } = renderPatch(patch, 0.2, playBurst(0, 124), { sampleRateHz });

  expectNear(convertToDecibels(measureBurstGain(left, 0.1, 124)), -3, 0.2);
});
