import { Pill } from '@/src/components/Pill';
import type { ToggleParameter } from '@/src/patch/parameter';
import type { TintName } from '@/src/theme/colors';

import { useSwitchProps } from './useSwitchProps';

interface TogglePillProps {
  parameter: ToggleParameter;
  tintName: TintName;
  height?: number;
}

export function TogglePill({ parameter, ...pillProps }: TogglePillProps) {
  const switchProps = useSwitchProps(parameter);
  return (
    <Pill
      label={parameter.label}
      isSelected={switchProps['aria-checked']}
      {...switchProps}
      {...pillProps}
    />
  );
}
