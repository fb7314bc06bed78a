import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/src/components/adjustableProps';
import { DIAL_WIDTH } from '@/src/components/KnobDial';
import { KnobFace } from '@/src/components/KnobFace';
import { useKnobGesture } from '@/src/components/useKnobGesture';
import { useLayout } from '@/src/layout/LayoutContext';
import { formatParameterValue } from '@/src/patch/formatValue';
import { getModulatedPositions } from '@/src/patch/modulatedPositions';
import {
  getParameterName,
  type ChoiceParameter,
  type NumberParameter,
} from '@/src/patch/parameter';
import { convertValueToPosition } from '@/src/patch/taper';
import { useParameterValue, usePatchNumbers } from '@/src/state/patchHooks';
import { useOpenValueDialog, useTempoBpm } from '@/src/state/storeHooks';
import type { TintName } from '@/src/theme/colors';

import { useKnobEditing } from './useKnobEditing';

/** A 13-inch iPad in landscape has room for larger dials. */
const LARGE_LAYOUT = { width: 1340, height: 940, dialScale: 1.2 };

interface ParameterKnobProps {
  parameter: NumberParameter | ChoiceParameter;
  tintName: TintName;
  /** Replaces the parameter's label. */
  label?: string;
  isDimmed?: boolean;
  scale?: number;
}

/** Only the face subscribes to the value, since each render of the detector updates native gestures. */
export const ParameterKnob = memo(function ParameterKnob(props: ParameterKnobProps) {
  const { parameter } = props;
  const openDialog = useOpenValueDialog();
  const editing = useKnobEditing(parameter, () => openDialog({ kind: 'parameter', parameter }));
  const gesture = useKnobGesture(editing.gestureCallbacks);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.knob}>
        <ParameterKnobFace {...props} editing={editing} />
      </View>
    </GestureDetector>
  );
});

function ParameterKnobFace({
  parameter,
  label = parameter.label,
  editing: { dragMode, gestureCallbacks, onStep },
  ...faceProps
}: ParameterKnobProps & { editing: ReturnType<typeof useKnobEditing> }) {
  const { width, height } = useLayout();
  const isLargeLayout = width >= LARGE_LAYOUT.width && height >= LARGE_LAYOUT.height;
  const tempoBpm = useTempoBpm();
  const modulationPositions = usePatchNumbers((values) =>
    getModulatedPositions(values, parameter, tempoBpm),
  );
  const value = useParameterValue(parameter);
  const valueText = formatParameterValue(parameter, value);

  return (
    <KnobFace
      label={label}
      valueText={valueText}
      dragMode={dragMode}
      position={convertValueToPosition(parameter, value)}
      isBipolar={parameter.min < 0}
      modulationPositions={modulationPositions}
      scale={isLargeLayout ? LARGE_LAYOUT.dialScale : 1}
      accessibilityProps={getAdjustableProps({
        label: getParameterName(parameter),
        valueText,
        onStep,
        customActions: {
          'Enter value': gestureCallbacks.onLongPress,
          Reset: gestureCallbacks.onDoubleTap,
        },
      })}
      {...faceProps}
    />
  );
}

const styles = StyleSheet.create({
  // The fixed basis keeps a row of knobs still while a value's text changes width.
  knob: { flexGrow: 1, flexShrink: 1, width: DIAL_WIDTH },
});
