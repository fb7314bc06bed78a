import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AppText } from '@/src/components/AppText';
import { SEMITONES_PER_OCTAVE } from '@/src/patch/pitch';
import { useColors } from '@/src/theme/colors';
import { RADII, SHADOWS, SPACING } from '@/src/theme/metrics';

import { BLACK_KEY_LENGTH, formatNote, type KeyShape } from './keyGeometry';

/** The front edge. The highlight covers it, so the key looks pressed. */
const EDGE_HEIGHT = 4;

interface PianoKeyProps {
  shape: KeyShape;
  note: number;
  highlightedNotes: DerivedValue<number[]>;
  onAccessibilityTap: () => void;
}

export function PianoKey({ shape, note, highlightedNotes, onAccessibilityTap }: PianoKeyProps) {
  const colors = useColors();
  const { isBlack, left, width } = shape;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: highlightedNotes.get().includes(note) ? 1 : 0,
  }));
  const layerStyle = [styles.layer, isBlack ? styles.blackLayer : styles.whiteLayer];
  const edgeColor = isBlack ? colors.blackKeyEdge : colors.whiteKeyEdge;
  const faceColor = isBlack ? colors.blackKey : colors.whiteKey;

  function renderLabel(color: string) {
    if (note % SEMITONES_PER_OCTAVE !== 0) return null;
    return (
      <AppText variant="label" color={color}>
        {formatNote(note)}
      </AppText>
    );
  }

  return (
    <View
      accessible
      accessibilityRole="keyboardkey"
      accessibilityLabel={formatNote(note).replace('♯', ' sharp ')}
      onAccessibilityTap={onAccessibilityTap}
      style={[
        isBlack ? styles.blackKey : styles.whiteKey,
        { left: `${left * 100}%`, width: `${width * 100}%` },
      ]}
    >
      <View style={[layerStyle, isBlack && styles.shadow, { backgroundColor: edgeColor }]} />
      <View
        style={[
          layerStyle,
          styles.face,
          !isBlack && styles.whiteFace,
          { backgroundColor: faceColor },
        ]}
      >
        {renderLabel(colors.keyLabel)}
      </View>
      <Animated.View
        testID={`key-highlight-${note}`}
        style={[
          layerStyle,
          { backgroundColor: colors.tints.accent.solid },
          // The border separates the highlights of a black key and the white keys beside it.
          isBlack && { borderWidth: 1.5, borderTopWidth: 0, borderColor: faceColor },
          highlightStyle,
        ]}
      >
        {renderLabel(colors.textOnAccent)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  whiteKey: { position: 'absolute', height: '100%' },
  blackKey: { position: 'absolute', height: `${BLACK_KEY_LENGTH * 100}%`, zIndex: 1 },
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.tight,
  },
  whiteLayer: {
    left: 0.5,
    right: 0.5,
    borderRadius: RADII.segment,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  blackLayer: { left: 0, right: 0, borderBottomLeftRadius: 5, borderBottomRightRadius: 5 },
  face: { bottom: EDGE_HEIGHT },
  whiteFace: { left: 1.25, right: 1.25 },
  shadow: { boxShadow: SHADOWS.control },
});
