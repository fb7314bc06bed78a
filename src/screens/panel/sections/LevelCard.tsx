import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import type { NumberParameter } from '@/src/patch/parameter';
import { ParameterKnob } from '@/src/screens/controls/ParameterKnob';
import type { TintName } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

import { panelStyles } from '../panelStyles';
import { SectionCard } from './Section';

interface LevelCardProps {
  parameter: NumberParameter;
  tintName: TintName;
  children: ReactNode;
}

/** A section with its title above `children`, beside one level knob. */
export function LevelCard({ parameter, tintName, children }: LevelCardProps) {
  return (
    <SectionCard>
      <View style={panelStyles.row}>
        <View style={styles.details}>
          <AppText variant="sectionTitle" accessibilityRole="header">
            {parameter.section}
          </AppText>
          {children}
        </View>
        <View style={panelStyles.knobs}>
          <ParameterKnob parameter={parameter} tintName={tintName} />
        </View>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, justifyContent: 'center', gap: SPACING.margin },
});
