import type { MidiMessage } from './SynthEngine';

export const NOTE_OFF_STATUS = 0x80;
export const NOTE_ON_STATUS = 0x90;
export const KEY_PRESSURE_STATUS = 0xa0;
export const CONTROL_CHANGE_STATUS = 0xb0;
export const PROGRAM_CHANGE_STATUS = 0xc0;
export const CHANNEL_PRESSURE_STATUS = 0xd0;
export const PITCH_BEND_STATUS = 0xe0;

export const MOD_WHEEL_CONTROLLER = 1;
export const SUSTAIN_CONTROLLER = 64;
export const RESET_ALL_CONTROLLER = 121;

export const MAX_DATA_VALUE = 127;
export const PITCH_BEND_CENTER = 8192;

/** Returns the status byte without its channel, for comparison with the `*_STATUS` constants. */
export function getMessageType({ status }: MidiMessage): number {
  return status & 0xf0;
}
