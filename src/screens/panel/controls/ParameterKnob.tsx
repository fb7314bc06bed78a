import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Knob } from '@/src/components/Knob';
import { useLayout } from '@/src/layout/LayoutContext';
import { formatParameterValue } from '@/src/patch/formatValue';
import { getModulatedPositions } from '@/src/patch/modulatedPositions';
import {
  getParameterName,
  type ChoiceParameter,
  type NumberParameter,
} from '@/src/patch/parameter';
import { convertValueToPosition } from '@/src/patch/taper';
import { useParameterValue, usePatchStore, useTempoBpm } from '@/src/state/patchHooks';
import type { TintName } from '@/src/theme/colors';

import { ParameterEntryDialog } from './ParameterEntryDialog';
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

export function ParameterKnob({
  parameter,
  label = parameter.label,
  ...knobProps
}: ParameterKnobProps) {
  const value = useParameterValue(parameter);
  const { width, height } = useLayout();
  const isLargeLayout = width >= LARGE_LAYOUT.width && height >= LARGE_LAYOUT.height;
  const tempoBpm = useTempoBpm();
  const modulationPositions = usePatchStore(
    useShallow(({ patch }) => getModulatedPositions(patch.values, parameter, tempoBpm)),
  );
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const editingProps = useKnobEditing(parameter, () => setIsEntryOpen(true));

  return (
    <>
      <Knob
        label={label}
        accessibilityLabel={getParameterName(parameter)}
        valueText={formatParameterValue(parameter, value)}
        position={convertValueToPosition(parameter, value)}
        isBipolar={parameter.min < 0}
        modulationPositions={modulationPositions}
        scale={isLargeLayout ? LARGE_LAYOUT.dialScale : 1}
        {...editingProps}
        {...knobProps}
      />
      {isEntryOpen && (
        <ParameterEntryDialog parameter={parameter} onClose={() => setIsEntryOpen(false)} />
      )}
    </>
  );
}
