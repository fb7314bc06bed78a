import type { Parameter } from '@/src/patch/parameter';
import { convertPositionToValue } from '@/src/patch/taper';
import { CONTROL_CHANGE_STATUS, getMessageType, MAX_DATA_VALUE } from '@/src/services/midiMessage';
import type { SynthEngine } from '@/src/services/SynthEngine';

import { createEditGesture, type EditGesture } from '../editGesture';
import type { PatchStore } from '../patchStore';
import { findAssignedParameter, type MidiLearnStore } from './midiLearnStore';
import type { SettingsStore } from './settingsStore';

/** A controller sends no release, so a pause of this length ends its undo step. */
const SWEEP_TIMEOUT_MS = 750;

const CENTER_VALUE = 64;

interface ControllerInputStores {
  patchStore: PatchStore;
  settingsStore: SettingsStore;
  midiLearnStore: MidiLearnStore;
}

interface Sweep {
  gesture: EditGesture;
  timeout: ReturnType<typeof setTimeout>;
}

/** Maps 0, 64 and 127 exactly to 0, 0.5 and 1, so that a bipolar knob can return to zero. */
function convertControllerValueToPosition(controllerValue: number): number {
  const offset = controllerValue - CENTER_VALUE;
  return 0.5 + (0.5 * offset) / (offset < 0 ? CENTER_VALUE : MAX_DATA_VALUE - CENTER_VALUE);
}

/** Routes control changes to MIDI learn or to their knobs. Returns the disconnect function. */
export function connectControllerInput(
  engine: SynthEngine,
  { patchStore, settingsStore, midiLearnStore }: ControllerInputStores,
): () => void {
  const sweepsByAddress = new Map<number, Sweep>();

  function moveParameter(parameter: Parameter, controllerValue: number) {
    const { address } = parameter;
    const position = convertControllerValueToPosition(controllerValue);
    const sweep = sweepsByAddress.get(address);
    const gesture = sweep?.gesture ?? createEditGesture(patchStore, engine);
    gesture.applyChanges([{ address, value: convertPositionToValue(parameter, position) }]);
    clearTimeout(sweep?.timeout);
    sweepsByAddress.set(address, { gesture, timeout: setTimeout(gesture.end, SWEEP_TIMEOUT_MS) });
  }

  const subscription = engine.addListener('midiMessageReceived', (message) => {
    if (getMessageType(message) !== CONTROL_CHANGE_STATUS) return;
    const { data1: controller, data2: controllerValue } = message;
    const { request, learnController } = midiLearnStore.getState();
    if (request) {
      learnController(controller);
      return;
    }
    const parameter = findAssignedParameter(settingsStore.getState().settings, controller);
    if (parameter) moveParameter(parameter, controllerValue);
  });

  return () => {
    subscription.remove();
    for (const { gesture, timeout } of sweepsByAddress.values()) {
      clearTimeout(timeout);
      gesture.end();
    }
  };
}
