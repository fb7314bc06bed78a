import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Dialog } from '@/src/components/Dialog';
import { DialogActions } from '@/src/components/DialogActions';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { TapArea } from '@/src/components/TapArea';
import { getParameterName } from '@/src/patch/parameter';
import { PARAMETER_LIST } from '@/src/patch/parameterTable';
import { useSetting, useStandaloneStores } from '@/src/state/standalone/standaloneHooks';
import type { ControllerAssignment } from '@/src/storage/settingsRepository';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';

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
      <TapArea
        accessibilityLabel={`Clear ${name}`}
        onTap={() => clearAssignment(address)}
        style={styles.clearButton}
      >
        <Icon name="trash" size={20} color={colors.tints.destructive.text} />
      </TapArea>
    </ListRow>
  );
}

function ClearAllRow({ onConfirm }: { onConfirm: () => void }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  return (
    <>
      <TapArea accessibilityLabel="Clear All…" onTap={() => setIsDialogOpen(true)}>
        <ListRow title="Clear All…" tintName="destructive" />
      </TapArea>
      {isDialogOpen && (
        <Dialog
          title="Clear all assignments?"
          message="Your keyboard’s controls will no longer move these knobs."
          onDismiss={closeDialog}
        >
          <DialogActions
            actions={[
              { label: 'Cancel', onTap: closeDialog },
              { label: 'Clear All', emphasis: 'destructive', onTap: onConfirm },
            ]}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACING.gap,
  },
});
