import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/src/components/Dialog';
import { DoneButton } from '@/src/components/DoneButton';
import { Pill } from '@/src/components/Pill';
import { SPACING } from '@/src/theme/metrics';

import { OscillatorContext, useEditedOscillator } from './EditedOscillator';
import { CONTROL_HEIGHT } from './editorMetrics';
import { SpectrumButtonGrid } from './SpectrumButtons';
import { VoicingSegments } from './VoicingSegments';

/** Opens a dialog with the controls that a low window has no room for. */
export function ToolsButton({ hasVoicing }: { hasVoicing: boolean }) {
  const oscillator = useEditedOscillator();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <Pill label="Tools" height={CONTROL_HEIGHT} onTap={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={`${oscillator.parameters.enabled.section} Partials`} onDismiss={closeDialog}>
          {/* The dialog's portal mounts its content outside the editor's providers. */}
          <OscillatorContext value={oscillator}>
            <View style={styles.controls}>
              {hasVoicing && (
                <View style={styles.voicing}>
                  <VoicingSegments />
                </View>
              )}
              <SpectrumButtonGrid onApply={closeDialog} />
              <View style={styles.footer}>
                <DoneButton onTap={closeDialog} />
              </View>
            </View>
          </OscillatorContext>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center' },
  controls: { gap: SPACING.gap },
  voicing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
});
