import { useEffect, useState } from 'react';

import type { PreviewEngine } from '@/dev/engine/PreviewEngine';
import { getParameterValue } from '@/src/patch/flatPatch';
import { formatParameterValue } from '@/src/patch/formatValue';
import { getParameterName } from '@/src/patch/parameter';
import { PARAMETER_LIST, PARAMETERS } from '@/src/patch/parameterTable';
import { convertPositionToValue, convertValueToPosition } from '@/src/patch/taper';

const POLL_INTERVAL_MS = 30;
const RAMP_SECONDS = 0.01;

/** An automation lane: it reads and writes one parameter, and selects the one that the view touches. */
export function AutomationControls({ engine }: { engine: PreviewEngine }) {
  const [address, setAddress] = useState(PARAMETERS.masterLevel.address);
  const [values, setValues] = useState(engine.getPatch().values);
  const [isTouched, setIsTouched] = useState(false);

  useEffect(() => {
    const interval = setInterval(() => setValues(engine.getPatch().values), POLL_INTERVAL_MS);
    const subscription = engine.host.addGestureListener((gesture) => {
      setAddress(gesture.address);
      setIsTouched(gesture.phase === 'began');
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [engine]);

  const parameter = PARAMETER_LIST[address];
  if (!parameter) return null;

  const value = getParameterValue(values, parameter);
  return (
    <>
      <select
        aria-label="Automated parameter"
        value={address}
        onChange={({ target }) => setAddress(Number(target.value))}
      >
        {PARAMETER_LIST.map((option) => (
          <option key={option.address} value={option.address}>
            {getParameterName(option)}
          </option>
        ))}
      </select>
      <input
        type="range"
        aria-label="Automation"
        max={1}
        step="any"
        value={convertValueToPosition(parameter, value)}
        onChange={({ target }) => {
          const targetValue = convertPositionToValue(parameter, target.valueAsNumber);
          engine.host.automateParameter(address, targetValue, RAMP_SECONDS);
        }}
      />
      <output aria-label="Host parameter value">
        {formatParameterValue(parameter, value)}
        {isTouched && ' (touched)'}
      </output>
    </>
  );
}
