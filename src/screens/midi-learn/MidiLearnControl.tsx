import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/src/components/ActionButton';
import type { Parameter } from '@/src/patch/parameter';
import { useServices } from '@/src/services/ServicesContext';
import {
  useHasMidiInput,
  useSetting,
  useStandaloneStores,
} from '@/src/state/standalone/standaloneHooks';

import { MidiLearnStatus } from './MidiLearnStatus';

/** Assigns a hardware controller to `parameter`. A plug-in leaves that to its host. */
export function MidiLearnControl({ parameter }: { parameter: Parameter }) {
  const { mode } = useServices();
  return mode === 'standalone' ? <AssignmentControl address={parameter.address} /> : null;
}

function AssignmentControl({ address }: { address: number }) {
  const { midiLearnStore } = useStandaloneStores();
  const { request, startLearning, cancelLearning, clearAssignment } = useStore(midiLearnStore);
  const [assignments] = useSetting('controllerAssignments');
  const hasMidiInput = useHasMidiInput();
  useEffect(() => cancelLearning, [cancelLearning]);

  if (request?.address === address) {
    const instruction = hasMidiInput ? 'Move a knob or fader.' : 'Connect a MIDI device.';
    return (
      <MidiLearnStatus
        state="listening"
        title="Listening…"
        message={request.rejectionMessage ?? instruction}
        action={{ label: 'Stop', accessibilityLabel: 'Stop listening', onTap: cancelLearning }}
      />
    );
  }

  const assignment = assignments.find((candidate) => candidate.address === address);
  if (assignment) {
    return (
      <MidiLearnStatus
        state="assigned"
        title={`Controlled by CC ${assignment.controller}`}
        action={{
          label: 'Clear',
          accessibilityLabel: 'Clear assignment',
          onTap: () => clearAssignment(address),
        }}
      />
    );
  }

  return (
    <ActionButton
      label="MIDI Learn"
      icon="dial.low"
      emphasis="tinted"
      onTap={() => startLearning(address)}
    />
  );
}
