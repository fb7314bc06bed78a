import { expect, test } from '@playwright/test';

import { expectNotes, expectSilence } from './support/audio';
import { getButton } from './support/presetLibrary';
import { loadInitPatch, openPreview } from './support/preview';
import { createTouchscreen, getPoint } from './support/touch';

const CHORD_NOTES = [60, 64, 67];

/** Opens the simulator only during `operateSimulator`, because it covers part of the app. */
async function runSimulation(page, operateSimulator) {
  await page.keyboard.press('F2');
  await operateSimulator({
    keyboard: page.getByRole('group', { name: 'Bluetooth Keyboard' }),
    system: page.getByRole('group', { name: 'System' }),
  });
  await page.keyboard.press('F2');
}

function setChordHeld(page, isHeld) {
  return runSimulation(page, ({ keyboard }) =>
    keyboard.getByLabel('Hold chord').setChecked(isHeld),
  );
}

async function replayChord(page) {
  await setChordHeld(page, false);
  await setChordHeld(page, true);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await loadInitPatch(page);
  await runSimulation(page, ({ keyboard }) => keyboard.getByLabel('Connected').check());
  await setChordHeld(page, true);
  await expectNotes(page, CHORD_NOTES);
});

test('acceptance 10: switching off a keyboard that holds a chord stops the sound and shows a toast', async ({
  page,
}) => {
  await runSimulation(page, async ({ keyboard }) => {
    await keyboard.getByLabel('Pedal').check();
    await keyboard.getByLabel('Connected').uncheck();
  });

  await expect(page.getByRole('alert')).toHaveText('“Bluetooth Keyboard” disconnected');
  await expectSilence(page);
});

test('a disabled source is released and no longer plays', async ({ page }) => {
  await getButton(page, 'Settings').tap();
  await page.getByRole('switch', { name: 'Bluetooth Keyboard' }).tap();

  await replayChord(page);

  await expectSilence(page);
});

test('channel 2 rejects a keyboard on channel 1', async ({ page }) => {
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Channel: Omni').tap();
  await getButton(page, '2').tap();

  await replayChord(page);

  await expectSilence(page);
});

test('a learned controller on Coarse transposes the chord by two octaves', async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  const finger = await touchscreen.press(
    await getPoint(page.getByRole('slider', { name: 'Osc 1 Coarse' })),
  );
  await getButton(page, 'MIDI Learn').waitFor();
  await finger.release();
  await getButton(page, 'MIDI Learn').tap();

  await runSimulation(page, async ({ keyboard }) => {
    await keyboard.getByLabel('Controller value').fill('65');
    await page.getByText('Controlled by CC 74').waitFor();
    await keyboard.getByLabel('Controller value').fill('127');
  });

  await expectNotes(page, [84, 88, 91]);
});

test('an interruption stops the voices, and the same patch plays afterwards', async ({ page }) => {
  await runSimulation(page, ({ system }) => system.getByLabel('Phone call').check());
  await expect(page.getByRole('alert')).toContainText('Audio is paused');
  await expectSilence(page);

  await runSimulation(page, ({ system }) => system.getByLabel('Phone call').uncheck());
  await replayChord(page);

  await expectNotes(page, CHORD_NOTES);
});

test('Retry restores the sound after an audio failure', async ({ page }) => {
  await runSimulation(page, ({ system }) => getButton(system, 'Fail audio').click());
  await expectSilence(page);

  await getButton(page, 'Retry').tap();
  await replayChord(page);

  await expectNotes(page, CHORD_NOTES);
});
