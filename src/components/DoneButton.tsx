import { StyleSheet, View } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { TapArea } from './TapArea';
import { getTouchTargetStyle } from './touchTarget';

const HEIGHT = 36;

/** Closes an editor. */
export function DoneButton({ onTap }: { onTap: () => void }) {
  const colors = useColors();
  return (
    <TapArea accessibilityLabel="Done" onTap={onTap} style={getTouchTargetStyle(HEIGHT)}>
      <View style={[styles.face, { backgroundColor: colors.prominentButton }]}>
        <AppText variant="headline" color={colors.textOnAccent}>
          Done
        </AppText>
      </View>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  face: {
    height: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.inset,
    borderRadius: HEIGHT / 2,
  },
});
