import { expect, test } from '@playwright/test';

import { VOICE_GAIN } from '@/test/audio/support/patches';

import { expectNotes, measureOutputPeak } from './support/audio';
import { getKnob } from './support/knobs';
import { getButton, getPresetSelector } from './support/presetLibrary';
import { loadInitPatch, openPreview } from './support/preview';
import { createTouchscreen, getPoint } from './support/touch';

/** Tall enough for both plug-in windows. */
const HOST_DISPLAY = { width: 1100, height: 1640, insets: {} };

/** The Init patch's oscillator level and sustain are both 0.8. */
const INIT_PEAK_AT_FULL_MASTER = VOICE_GAIN * 0.8 * 0.8;

const getTrack = (page, index) => page.getByRole('region', { name: `Track ${index + 1}` });

async function enterKnobValue(track, knobName, text) {
  await getKnob(track, knobName).hover();
  await track.page().mouse.down();
  const field = track.getByLabel('Value', { exact: true });
  await field.waitFor();
  await track.page().mouse.up();
  await field.fill(text);
  await field.press('Enter');
}

/** Holds A4 at full velocity on one instance, and directs the audio measurements to it. */
function playHostNote(page, trackIndex) {
  return page.evaluate((index) => {
    window.previewEngine = window.pluginEngines[index];
    window.previewEngine.host.sendMidi({ status: 0x90, data1: 69, data2: 127 });
  }, trackIndex);
}

async function saveAndReopenProject(page) {
  await getButton(page, 'Save project').click();
  await page.getByText('Project saved').waitFor();
  await getButton(page, 'Reopen project').click();
  await page.getByText('Project reopened').waitFor();
}

async function openViewWithInitPatch(page, trackIndex) {
  const track = getTrack(page, trackIndex);
  await track.getByLabel('View open').check();
  await loadInitPatch(track);
  return track;
}

function expectMasterLevelInAudio(page, masterLevel) {
  return expect
    .poll(() => measureOutputPeak(page))
    .toBeCloseTo(INIT_PEAK_AT_FULL_MASTER * masterLevel, 3);
}

test.beforeEach(({ page }) => openPreview(page, { device: HOST_DISPLAY, path: '/?host' }));

test('acceptance 11: an edited sound is restored when the host project is reopened', async ({
  page,
}) => {
  const track = await openViewWithInitPatch(page, 0);
  await enterKnobValue(track, 'Osc 1 Coarse', '7');

  await saveAndReopenProject(page);
  await playHostNote(page, 0);

  await expectNotes(page, [69 + 7]);
  await expect(getKnob(track, 'Osc 1 Coarse')).toHaveAttribute('aria-valuetext', '+7 st');
  await expect(getPresetSelector(track)).toHaveAccessibleName('Preset: Init, unsaved changes');
});

test('state restored with no view reaches the audio, the host parameter and a later view', async ({
  page,
}) => {
  const track = await openViewWithInitPatch(page, 1);
  await enterKnobValue(track, 'Master Level', '30');
  await saveAndReopenProject(page);
  await playHostNote(page, 1);
  await expect(track.getByLabel('View open')).not.toBeChecked();
  await expectMasterLevelInAudio(page, 0.3);

  await track.getByLabel('View open').check();

  await expect(getKnob(track, 'Master Level')).toHaveAttribute('aria-valuetext', '30%');
  await expect(track.getByLabel('Host parameter value')).toHaveText('30%');
  await expectMasterLevelInAudio(page, 0.3);
});

test('two instances keep their own patches through save and reopen', async ({ page }) => {
  const firstTrack = await openViewWithInitPatch(page, 0);
  await openViewWithInitPatch(page, 1);
  await enterKnobValue(firstTrack, 'Osc 1 Coarse', '12');

  await saveAndReopenProject(page);

  await playHostNote(page, 0);
  await expectNotes(page, [69 + 12]);
  await playHostNote(page, 1);
  await expectNotes(page, [69]);
});

test('automation moves the knob and the sound', async ({ page }) => {
  const track = await openViewWithInitPatch(page, 0);
  await playHostNote(page, 0);

  await track.getByLabel('Automation').fill('0.25');

  await expect(getKnob(track, 'Master Level')).toHaveAttribute('aria-valuetext', '25%');
  await expectMasterLevelInAudio(page, 0.25);
});

test('the host sees a knob as touched until the finger lifts', async ({ page }) => {
  const track = await openViewWithInitPatch(page, 0);
  const start = await getPoint(getKnob(track, 'Master Level'));
  const finger = await (await createTouchscreen(page)).press(start);

  await finger.moveTo({ x: start.x, y: start.y + 60 }, 6);
  await expect(track.getByLabel('Host parameter value')).toHaveText('50% (touched)');
  await finger.release();

  await expect(track.getByLabel('Host parameter value')).toHaveText('50%');
});

test('the view shows the host tempo, and 120 BPM when the host gives none', async ({ page }) => {
  const tempoField = page.getByRole('spinbutton', { name: 'Tempo' });
  await tempoField.click();

  await tempoField.fill('87');
  await expect(page.getByLabel('Host tempo: 87 BPM')).toBeVisible();
  await tempoField.clear();

  await expect(page.getByLabel('Host tempo: 120 BPM')).toBeVisible();
});
