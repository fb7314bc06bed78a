import { getParameterName, type ToggleParameter } from '@/src/patch/parameter';
import { useServices } from '@/src/services/ServicesContext';
import { useIsToggleOn, usePatchStore } from '@/src/state/patchHooks';

/** `TapArea` props that switch `parameter` on and off. */
export function useSwitchProps(parameter: ToggleParameter) {
  const { system } = useServices();
  const isOn = useIsToggleOn(parameter);
  const setParameter = usePatchStore((state) => state.setParameter);
  return {
    accessibilityRole: 'switch',
    accessibilityLabel: getParameterName(parameter),
    'aria-checked': isOn,
    onTap() {
      system.playHaptic('selection');
      setParameter(parameter.address, Number(!isOn));
    },
  } as const;
}
