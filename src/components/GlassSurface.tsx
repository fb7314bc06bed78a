import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/src/theme/colors';
import { SHADOWS } from '@/src/theme/metrics';

interface GlassSurfaceProps extends ViewProps {
  /** Glass responds to touches. */
  isInteractive?: boolean;
  /** Without glass, the surface casts a shadow on the content below. */
  isElevated?: boolean;
}

export function isGlassAvailable(): boolean {
  return isLiquidGlassAvailable() && isGlassEffectAPIAvailable();
}

/** Liquid Glass where the system has it, and an opaque card elsewhere. Do not fade it or a parent. */
export function GlassSurface({
  isInteractive = false,
  isElevated = false,
  style,
  ...viewProps
}: GlassSurfaceProps) {
  const colors = useColors();
  if (isGlassAvailable()) {
    return <GlassView isInteractive={isInteractive} style={style} {...viewProps} />;
  }
  const opaqueStyle = {
    backgroundColor: colors.card,
    borderColor: colors.separator,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: isElevated ? SHADOWS.overlay : undefined,
  };
  return <View style={[opaqueStyle, style]} {...viewProps} />;
}
