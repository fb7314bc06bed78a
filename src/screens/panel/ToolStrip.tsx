import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { TapArea } from '@/src/components/TapArea';
import { useLayout } from '@/src/layout/LayoutContext';
import { useServices } from '@/src/services/ServicesContext';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/src/theme/metrics';

const TOOLS = [
  { name: 'Osc 1', icon: 'chart.bar' },
  { name: 'Osc 2', icon: 'chart.bar.xaxis' },
  { name: 'Noise', icon: 'waveform' },
  { name: 'LFOs', icon: 'waveform.path.ecg' },
  { name: 'Delays', icon: 'repeat' },
  { name: 'Mod', icon: 'point.3.connected.trianglepath.dotted' },
  { name: 'Master', icon: 'slider.horizontal.3' },
] as const;

export type ToolName = (typeof TOOLS)[number]['name'];

interface ToolStripProps {
  selectedName: ToolName;
  onSelect: (name: ToolName) => void;
}

export function ToolStrip({ selectedName, onSelect }: ToolStripProps) {
  const colors = useColors();
  const { system } = useServices();
  const height = useLayout().isShort ? MIN_TOUCH_SIZE : 52;
  const { accent } = colors.tints;

  function selectTool(name: ToolName) {
    system.playHaptic('selection');
    onSelect(name);
  }

  return (
    <View style={[styles.strip, { height }]}>
      {TOOLS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        return (
          <TapArea
            key={name}
            accessibilityLabel={name}
            aria-selected={isSelected}
            onTap={() => selectTool(name)}
            style={[styles.tool, isSelected && { backgroundColor: accent.fill }]}
          >
            <Icon name={icon} size={22} color={isSelected ? accent.solid : colors.text} />
            <AppText variant="label" color={isSelected ? accent.text : colors.secondaryText}>
              {name}
            </AppText>
          </TapArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.tool,
  },
});
