import { PARAMETERS } from '@/src/patch/parameterTable';

import { pressKey, releaseKey } from './support/actions';
import { expectBetween, expectNear } from './support/assertions';
import { PROBE_NOTE } from './support/gainProbe';
import { measureLargestDifference } from './support/level';
import { createPatch, VOICE_GAIN } from './support/patches';
import { renderPatch, SAMPLE_RATE_HZ } from './support/renderPatch';
import { subtractSignals } from './support/signal';
import { findOnsetSeconds } from './support/timing';

describe('an event scheduled inside a buffer', () => {
  const FRAME_OFFSETS = [1, 17, 31, 32, 33, 500];

  function renderScheduledNote(onFrame, offFrame) {
    function scheduleNote(instrument) {
      instrument.scheduleMidiBytes(onFrame, [0x90, PROBE_NOTE, 127]);
      instrument.scheduleMidiBytes(offFrame, [0x80, PROBE_NOTE, 0]);
    }
    return renderPatch(createPatch(), 0.05, [[0, scheduleNote]], { blockFrames: 2048 }).left;
  }

  test.each(FRAME_OFFSETS)('starts a note at frame offset %d', (frameOffset) => {
    const onsetFrame = findOnsetSeconds(renderScheduledNote(frameOffset, 2000)) * SAMPLE_RATE_HZ;

    // The first sample of a sine is 0.
    expectNear(onsetFrame, frameOffset + 1, 0.01);
  });

  test.each(FRAME_OFFSETS)('starts a release at frame offset 1024 + %d', (frameOffset) => {
    const offFrame = 1024 + frameOffset;

    const difference = subtractSignals(
      renderScheduledNote(0, offFrame),
      renderScheduledNote(0, 2000),
    );

    expectBetween(
      Math.round(findOnsetSeconds(difference, 1e-6) * SAMPLE_RATE_HZ),
      offFrame,
      offFrame + 1,
    );
  });

  test('changes a parameter within 1 ms after its frame offset', () => {
    const muteMaster = (instrument) =>
      instrument.scheduleParameter(490, PARAMETERS.masterLevel.address, 0);

    const difference = subtractSignals(
      renderPatch(createPatch(), 0.02, [[0, pressKey(PROBE_NOTE), muteMaster]]).left,
      renderPatch(createPatch(), 0.02, [[0, pressKey(PROBE_NOTE)]]).left,
    );

    expectBetween(findOnsetSeconds(difference, 1e-6) - 490 / SAMPLE_RATE_HZ, 0, 0.001);
  });
});

test.each([128, 4096])(
  'a note that is pressed and released before one %d-frame buffer is held for 20 ms',
  (blockFrames) => {
    const renderNote = (releaseSeconds) =>
      renderPatch(
        createPatch(),
        0.1,
        [
          [0, pressKey(PROBE_NOTE)],
          [releaseSeconds, releaseKey(PROBE_NOTE)],
        ],
        { blockFrames },
      ).left;

    const difference = measureLargestDifference(renderNote(0), renderNote(0.02));

    expect(difference).toBeLessThan(1e-3 * VOICE_GAIN);
  },
);
