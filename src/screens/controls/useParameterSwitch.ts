import { getParameterName, type ToggleParameter } from '@/src/patch/parameter';
import { useServices } from '@/src/services/ServicesContext';
import { useIsToggleOn, usePatchStore } from '@/src/state/patchHooks';

/** The state of `parameter`, and the `TapArea` props that toggle it. */
export function useParameterSwitch(parameter: ToggleParameter) {
  const { system } = useServices();
  const isOn = useIsToggleOn(parameter);
  const setParameter = usePatchStore((state) => state.setParameter);
  function toggleParameter() {
    system.playHaptic('selection');
    setParameter(parameter.address, Number(!isOn));
  }

  const switchProps = {
    accessibilityRole: 'switch',
    accessibilityLabel: getParameterName(parameter),
    'aria-checked': isOn,
    onTap: toggleParameter,
  } as const;
  return { isOn, switchProps };
}
