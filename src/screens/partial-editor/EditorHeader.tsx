import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { DoneButton } from '@/src/components/DoneButton';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { PARAMETERS } from '@/src/patch/parameterTable';
import { PowerSwitch } from '@/src/screens/controls/PowerSwitch';
import { SPACING } from '@/src/theme/metrics';

import { useEditedOscillator } from './EditedOscillator';
import { CONTROL_HEIGHT } from './editorMetrics';

const OSCILLATOR_NAMES = PARAMETERS.osc.map(({ enabled }) => enabled.section);

interface EditorHeaderProps {
  hasTitle: boolean;
  onDone: () => void;
  /** Controls before the Done button. */
  children?: ReactNode;
}

export function EditorHeader({ hasTitle, onDone, children }: EditorHeaderProps) {
  const { oscillatorIndex, parameters, tintName, switchOscillator } = useEditedOscillator();
  return (
    <View style={styles.row}>
      {hasTitle && (
        <AppText variant="title" accessibilityRole="header" style={styles.title}>
          Partials
        </AppText>
      )}
      <SegmentedControl
        groupLabel="Oscillator"
        labels={OSCILLATOR_NAMES}
        selectedIndex={oscillatorIndex}
        onSelect={switchOscillator}
        height={CONTROL_HEIGHT}
        style={styles.oscillatorSwitch}
      />
      <PowerSwitch parameter={parameters.enabled} tintName={tintName} />
      <View style={[styles.row, styles.trailingControls]}>
        {children}
        <DoneButton onTap={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { marginRight: SPACING.tight },
  oscillatorSwitch: { flexGrow: 1, flexShrink: 1, maxWidth: 140 },
  trailingControls: { marginLeft: 'auto' },
});
