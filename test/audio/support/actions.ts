// Factories for the calls that `renderPatch` makes on the instrument at given times.
import { randomUUID } from 'node:crypto';

import type { WasmInstrument } from '@/dev/engine/WasmInstrument';
import { flattenPatch, unflattenPatch } from '@/src/patch/flatPatch';
import type { Patch } from '@/src/patch/patch';

import { overridePatch, type PatchOverrides } from './patches';

export type Action = (instrument: WasmInstrument) => void;

export const CONTROLLERS = {
  modWheel: 1,
  volume: 7,
  sustain: 64,
  allSoundOff: 120,
  resetControllers: 121,
  allNotesOff: 123,
};

export function sendMidi(status: number, data1: number, data2 = 0): Action {
  return (instrument) => instrument.sendMidiMessage(status, data1, data2);
}

export function pressKey(note: number, velocity = 127): Action {
  return sendMidi(0x90, note, velocity);
}

export function releaseKey(note: number): Action {
  return sendMidi(0x80, note);
}

export function pressKeys(notes: number[]): Action {
  return (instrument) => notes.forEach((note) => pressKey(note)(instrument));
}

export function releaseKeys(notes: number[]): Action {
  return (instrument) => notes.forEach((note) => releaseKey(note)(instrument));
}

export function sendController(name: keyof typeof CONTROLLERS, value = 0): Action {
  return sendMidi(0xb0, CONTROLLERS[name], value);
}

export function pressPedal(): Action {
  return sendController('sustain', 127);
}

export function releasePedal(): Action {
  return sendController('sustain', 0);
}

/** `value` is 0 to 16383; the center is 8192. */
export function sendPitchBend(value: number): Action {
  return sendMidi(0xe0, value & 0x7f, value >> 7);
}

export function sendChannelPressure(pressure: number): Action {
  return sendMidi(0xd0, pressure);
}

export function sendKeyPressure(note: number, pressure: number): Action {
  return sendMidi(0xa0, note, pressure);
}

export function setHold(isEnabled: boolean): Action {
  return (instrument) => instrument.setHold(isEnabled);
}

export function setTempo(tempoBpm: number): Action {
  return (instrument) => instrument.setTempo(tempoBpm);
}

/** Replaces the patch, as choosing a preset does. */
export function loadPatch(patch: Patch): Action {
  return (instrument) => instrument.loadValues(flattenPatch(patch).values);
}

/** Sets each parameter that differs from `patch`, as the panel, undo and redo do. */
export function editToPatch(patch: Patch): Action {
  return (instrument) => {
    flattenPatch(patch).values.forEach((value, address) => {
      if (value !== instrument.getParameter(address)) instrument.setParameter(address, value);
    });
  };
}

/** `editToPatch`, with `overrides` applied to the instrument's current patch. */
export function editPatch(overrides: PatchOverrides): Action {
  return (instrument) => {
    const currentPatch = unflattenPatch(instrument.getPatch(), randomUUID);
    editToPatch(overridePatch(currentPatch, overrides))(instrument);
  };
}
