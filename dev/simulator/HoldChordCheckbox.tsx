import type { MidiMessage } from '@/src/services/SynthEngine';

import { Checkbox } from './Checkbox';

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const C_MAJOR_NOTES = [60, 64, 67];
const VELOCITY = 100;

export function HoldChordCheckbox({ onSend }: { onSend: (message: MidiMessage) => void }) {
  function sendChord(isHeld: boolean) {
    for (const note of C_MAJOR_NOTES) {
      onSend({ status: isHeld ? NOTE_ON : NOTE_OFF, data1: note, data2: VELOCITY });
    }
  }

  return <Checkbox label="Hold chord" onChange={sendChord} />;
}
