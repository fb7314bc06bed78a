import { StyleSheet, View } from 'react-native';

import { Pill } from '@/src/components/Pill';
import { SPACING } from '@/src/theme/metrics';

import { CONTROL_HEIGHT } from './editorMetrics';
import { useSpectrumActions } from './useSpectrumActions';

/** A row with room for every label. */
export function SpectrumToolbar() {
  const { copy, ...otherActions } = useSpectrumActions();
  return (
    <View style={styles.toolbar}>
      {Object.values(otherActions).map((action) => (
        <Pill key={action.label} {...action} height={CONTROL_HEIGHT} />
      ))}
      <Pill {...copy} height={CONTROL_HEIGHT} style={styles.trailingButton} />
    </View>
  );
}

interface SpectrumButtonGridProps {
  /** A button that has an icon shows only that. */
  prefersIcons?: boolean;
  /** Called after any action. */
  onApply?: () => void;
}

/** Buttons that stretch to fill the width, and wrap where it is too small. */
export function SpectrumButtonGrid({ prefersIcons = false, onApply }: SpectrumButtonGridProps) {
  const actions = useSpectrumActions();
  return (
    <View style={styles.grid}>
      {Object.values(actions).map((action) => (
        <Pill
          key={action.label}
          {...action}
          isIconOnly={prefersIcons && 'icon' in action}
          height={CONTROL_HEIGHT}
          onTap={() => {
            action.onTap();
            onApply?.();
          }}
          style={styles.stretchedButton}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.gap },
  trailingButton: { marginLeft: 'auto' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: SPACING.gap },
  stretchedButton: { flexGrow: 1 },
});
