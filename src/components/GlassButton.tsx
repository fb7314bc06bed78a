import { StyleSheet, View } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, OPACITIES, SPACING } from '@/src/theme/metrics';
import type { SymbolName } from '@/src/theme/symbols';

import { AppText } from './AppText';
import { GlassSurface, isGlassAvailable } from './GlassSurface';
import { Icon } from './Icon';
import { TapArea, type TapAreaProps } from './TapArea';

interface GlassButtonProps extends Omit<TapAreaProps, 'accessibilityLabel'> {
  /** The visible text, or only the VoiceOver label when `icon` is given. */
  label: string;
  icon?: SymbolName;
  /** Marks a button whose screen or feature is open. */
  isSelected?: boolean;
}

/** A header button: a circle around `icon`, or a capsule around `label` and `children`. */
export function GlassButton({
  label,
  icon,
  isSelected,
  children,
  ...tapAreaProps
}: GlassButtonProps) {
  const { accent } = useColors().tints;
  const hasGlass = isGlassAvailable();

  return (
    <TapArea
      accessibilityLabel={label}
      aria-selected={isSelected}
      isDimmable={!hasGlass}
      {...tapAreaProps}
    >
      <GlassSurface isInteractive={!tapAreaProps.isDisabled} style={styles.surface}>
        <View
          style={[
            styles.content,
            !icon && styles.capsuleContent,
            isSelected && { backgroundColor: accent.fill },
            hasGlass && tapAreaProps.isDisabled && { opacity: OPACITIES.disabled },
          ]}
        >
          {icon ? (
            <Icon name={icon} size={22} color={accent.solid} />
          ) : (
            <AppText variant="body" color={accent.text}>
              {label}
            </AppText>
          )}
          {children}
        </View>
      </GlassSurface>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  surface: { height: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  capsuleContent: { paddingHorizontal: SPACING.inset },
});
