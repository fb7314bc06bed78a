import { useMemo, useState, type ReactNode } from 'react';

import { PARAMETERS } from '@/src/patch/parameterTable';
import {
  getOtherIndex,
  type PairIndex,
  type PartialCount,
  type Resolution,
} from '@/src/patch/patch';
import { useSelectedOption } from '@/src/state/patchHooks';
import { OSCILLATOR_TINT_NAMES, type TintName } from '@/src/theme/colors';
import { createRequiredContext } from '@/src/utils/createRequiredContext';

interface EditedOscillator {
  oscillatorIndex: PairIndex;
  parameters: (typeof PARAMETERS.osc)[PairIndex];
  partialCount: PartialCount;
  resolution: Resolution;
  tintName: TintName;
  switchOscillator: () => void;
  selectPartial: (index: number) => void;
}

const [OscillatorContext, useEditedOscillator] =
  createRequiredContext<EditedOscillator>('OscillatorContext');

// The selection changes throughout a stroke, so it has a context of its own with few consumers.
const [SelectionContext, useSelectedPartialIndex] =
  createRequiredContext<number>('SelectionContext');

export { OscillatorContext, useEditedOscillator, useSelectedPartialIndex };

interface EditedOscillatorProviderProps {
  initialOscillatorIndex: PairIndex;
  children: ReactNode;
}

/** Holds which oscillator the editor shows and which of its partials is selected. */
export function EditedOscillatorProvider({
  initialOscillatorIndex,
  children,
}: EditedOscillatorProviderProps) {
  const [oscillatorIndex, setOscillatorIndex] = useState(initialOscillatorIndex);
  const [selectedIndex, selectPartial] = useState(0);
  const parameters = PARAMETERS.osc[oscillatorIndex];
  const partialCount = useSelectedOption(parameters.partialCount);
  const resolution = useSelectedOption(parameters.resolution);

  const oscillator = useMemo(
    () => ({
      oscillatorIndex,
      parameters,
      partialCount,
      resolution,
      tintName: OSCILLATOR_TINT_NAMES[oscillatorIndex],
      switchOscillator: () => setOscillatorIndex(getOtherIndex),
      selectPartial,
    }),
    [oscillatorIndex, parameters, partialCount, resolution],
  );

  return (
    <OscillatorContext value={oscillator}>
      <SelectionContext value={Math.min(selectedIndex, partialCount - 1)}>
        {children}
      </SelectionContext>
    </OscillatorContext>
  );
}
