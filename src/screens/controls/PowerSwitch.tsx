import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { TapArea } from '@/src/components/TapArea';
import type { ToggleParameter } from '@/src/patch/parameter';
import { useColors, type TintName } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';

import { useParameterSwitch } from './useParameterSwitch';

const DIAMETER = 30;
const OVERHANG = (MIN_TOUCH_SIZE - DIAMETER) / 2;

interface PowerSwitchProps {
  parameter: ToggleParameter;
  tintName: TintName;
}

/** A filled circle when on, and an outline when off. */
export function PowerSwitch({ parameter, tintName }: PowerSwitchProps) {
  const colors = useColors();
  const { isOn, switchProps } = useParameterSwitch(parameter);
  const tint = colors.tints[tintName];
  return (
    <TapArea {...switchProps} style={styles.target}>
      <View
        style={[
          styles.face,
          isOn ? { backgroundColor: tint.fill } : { borderWidth: 1, borderColor: colors.separator },
        ]}
      >
        <Icon name="power" size={15} color={isOn ? tint.solid : colors.secondaryText} />
      </View>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  target: { padding: OVERHANG, margin: -OVERHANG },
  face: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
  },
});
