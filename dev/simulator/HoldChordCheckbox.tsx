import { NOTE_OFF_STATUS, NOTE_ON_STATUS } from '@/src/services/midiMessage';
import type { MidiMessage } from '@/src/services/SynthEngine';

import { Checkbox } from './Checkbox';

const C_MAJOR_NOTES = [60, 64, 67];
const VELOCITY = 100;

export function HoldChordCheckbox({ onSend }: { onSend: (message: MidiMessage) => void }) {
  function sendChord(isHeld: boolean) {
    for (const note of C_MAJOR_NOTES) {
      onSend({ status: isHeld ? NOTE_ON_STATUS : NOTE_OFF_STATUS, data1: note, data2: VELOCITY });
    }
  }

  return <Checkbox label="Hold chord" onChange={sendChord} />;
}
