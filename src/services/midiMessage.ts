import type { MidiMessage } from './SynthEngine';

export const CONTROL_CHANGE_STATUS = 0xb0;
export const PROGRAM_CHANGE_STATUS = 0xc0;
export const PITCH_BEND_STATUS = 0xe0;

export const MOD_WHEEL_CONTROLLER = 1;
export const RESET_CONTROLLERS_CONTROLLER = 121;

export const PITCH_BEND_CENTER = 8192;

/** Returns the status byte without its channel, for comparison with the `*_STATUS` constants. */
export function getMessageType({ status }: MidiMessage): number {
  return status & 0xf0;
}
