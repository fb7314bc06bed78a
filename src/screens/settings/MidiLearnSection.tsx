import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ButtonRow } from '@/src/components/ButtonRow';
import { ConfirmationDialog } from '@/src/components/ConfirmationDialog';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { getParameterName } from '@/src/patch/parameter';
import { PARAMETER_LIST } from '@/src/patch/parameterTable';
import { useSetting, useStandaloneStores } from '@/src/state/standalone/standaloneHooks';
import type { ControllerAssignment } from '@/src/storage/settingsRepository';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

export function MidiLearnSection() {
  const [assignments, setAssignments] = useSetting('controllerAssignments');
  return (
    <ListSection
      title="MIDI Learn"
      footer="Touch and hold a knob, tap MIDI Learn, then move a control on your keyboard."
    >
      {assignments.length === 0 && <ListRow icon="dial.low" title="No controls assigned" />}
      {assignments.map((assignment) => (
        <AssignmentRow key={assignment.controller} {...assignment} />
      ))}
      {assignments.length > 1 && <ClearAllRow onConfirm={() => setAssignments([])} />}
    </ListSection>
  );
}

function AssignmentRow({ controller, address }: ControllerAssignment) {
  const colors = useColors();
  const { midiLearnStore } = useStandaloneStores();
  const clearAssignment = useStore(midiLearnStore, (state) => state.clearAssignment);
  const parameter = PARAMETER_LIST[address];
  if (!parameter) return null;

  const name = getParameterName(parameter);
  return (
    <ListRow title={name} value={`CC ${controller}`}>
      <IconButton
        accessibilityLabel={`Clear ${name}`}
        icon="trash"
        color={colors.tints.destructive.text}
        onTap={() => clearAssignment(address)}
        style={styles.clearButton}
      />
    </ListRow>
  );
}

function ClearAllRow({ onConfirm }: { onConfirm: () => void }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ButtonRow title="Clear all…" tintName="destructive" onTap={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmationDialog
          title="Clear all assignments?"
          message="Your keyboard’s controls will no longer move these knobs."
          confirmLabel="Clear all"
          onConfirm={onConfirm}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -SPACING.gap },
});
