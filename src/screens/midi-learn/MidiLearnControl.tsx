import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/src/components/ActionButton';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { formatParameterValue } from '@/src/patch/formatValue';
import type { Parameter } from '@/src/patch/parameter';
import { useServices } from '@/src/services/ServicesContext';
import { useParameterValue } from '@/src/state/patchHooks';
import {
  useHasMidiInput,
  useSetting,
  useStandaloneStores,
} from '@/src/state/standalone/standaloneHooks';

import { MidiLearnStatus } from './MidiLearnStatus';

function useMidiLearnState() {
  return useStore(useStandaloneStores().midiLearnStore);
}

/** Assigns a hardware controller to `parameter`. A plug-in leaves that to its host. */
export function MidiLearnControl({ parameter }: { parameter: Parameter }) {
  return useServices().mode === 'standalone' ? <AssignmentControl parameter={parameter} /> : null;
}

function AssignmentControl({ parameter }: { parameter: Parameter }) {
  const { request, startLearning, cancelLearning } = useMidiLearnState();
  const [assignments] = useSetting('controllerAssignments');
  const assignment = assignments.find(({ address }) => address === parameter.address);
  useEffect(() => cancelLearning, [cancelLearning]);

  if (request?.address === parameter.address) return <ListeningStatus />;
  if (assignment) {
    return <AssignedStatus parameter={parameter} controller={assignment.controller} />;
  }
  return (
    <ActionButton
      label="MIDI Learn"
      icon="dial.low"
      emphasis="tinted"
      onTap={() => startLearning(parameter.address)}
    />
  );
}

function ListeningStatus() {
  const { request, cancelLearning } = useMidiLearnState();
  const instruction = useHasMidiInput() ? 'Move a knob or fader.' : 'Connect a MIDI device.';
  const message = request?.rejectionMessage ?? instruction;
  useAnnouncement(message);

  return (
    <MidiLearnStatus
      state="listening"
      title="Listening…"
      message={message}
      action={{ label: 'Stop', accessibilityLabel: 'Stop listening', onTap: cancelLearning }}
    />
  );
}

/** Shows the live value, because the dialog can cover the knob. */
function AssignedStatus({ parameter, controller }: { parameter: Parameter; controller: number }) {
  const { clearAssignment } = useMidiLearnState();
  const value = useParameterValue(parameter);
  const title = `Controlled by CC ${controller}`;
  useAnnouncement(title);

  return (
    <MidiLearnStatus
      state="assigned"
      title={title}
      message={`Now at ${formatParameterValue(parameter, value)}`}
      action={{
        label: 'Clear',
        accessibilityLabel: 'Clear assignment',
        onTap: () => clearAssignment(parameter.address),
      }}
    />
  );
}
