import {
  CONTROL_CHANGE_STATUS,
  MAX_DATA_VALUE,
  MOD_WHEEL_CONTROLLER,
  PITCH_BEND_CENTER,
  PITCH_BEND_STATUS,
} from '@/src/services/midiMessage';
import type { MidiMessage } from '@/src/services/SynthEngine';

const PITCH_BEND_RANGE_SEMITONES = 2;

/** Values are MIDI controller values, from 0 to `maxValue`. */
export interface WheelSpec {
  label: string;
  stateKey: 'pitchBend' | 'modWheel';
  maxValue: number;
  /** The value that a released wheel returns to. Without one, the wheel stays. */
  restValue?: number;
  accessibilityStep: number;
  formatValue: (value: number) => string;
  /** A worklet. */
  createMessage: (value: number) => MidiMessage;
}

export const PITCH_WHEEL: WheelSpec = {
  label: 'Pitch',
  stateKey: 'pitchBend',
  maxValue: 2 * PITCH_BEND_CENTER - 1,
  restValue: PITCH_BEND_CENTER,
  accessibilityStep: PITCH_BEND_CENTER / 4,
  formatValue: (value) => {
    const semitones = PITCH_BEND_RANGE_SEMITONES * (value / PITCH_BEND_CENTER - 1);
    return `${Number(semitones.toFixed(1))} semitones`;
  },
  createMessage: (value) => {
    'worklet';
    return { status: PITCH_BEND_STATUS, data1: value & 0x7f, data2: value >> 7 };
  },
};

export const MOD_WHEEL: WheelSpec = {
  label: 'Mod',
  stateKey: 'modWheel',
  maxValue: MAX_DATA_VALUE,
  accessibilityStep: MAX_DATA_VALUE / 10,
  formatValue: (value) => `${Math.round((100 * value) / MAX_DATA_VALUE)}%`,
  createMessage: (value) => {
    'worklet';
    return { status: CONTROL_CHANGE_STATUS, data1: MOD_WHEEL_CONTROLLER, data2: value };
  },
};
