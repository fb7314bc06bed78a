import { Pill } from '@/src/components/Pill';
import type { ToggleParameter } from '@/src/patch/parameter';
import type { TintName } from '@/src/theme/colors';

import { useParameterSwitch } from './useParameterSwitch';

interface TogglePillProps {
  parameter: ToggleParameter;
  tintName: TintName;
  height?: number;
}

export function TogglePill({ parameter, ...pillProps }: TogglePillProps) {
  const { isOn, switchProps } = useParameterSwitch(parameter);
  return <Pill label={parameter.label} isSelected={isOn} {...switchProps} {...pillProps} />;
}
