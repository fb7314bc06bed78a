import { useState } from 'react';

import { useServices } from '@/src/services/ServicesContext';
import { useSetting } from '@/src/state/standalone/standaloneHooks';
import { createTapTempoRecorder } from '@/src/state/standalone/tapTempo';

/** Returns the tap handler of a button that sets the tempo from the intervals between its taps. */
export function useTapTempo(): () => void {
  const { system } = useServices();
  const [, setTempoBpm] = useSetting('tempoBpm');
  const [recordTap] = useState(createTapTempoRecorder);

  return function handleTap() {
    const tempoBpm = recordTap(performance.now());
    if (tempoBpm !== undefined) setTempoBpm(tempoBpm);
    system.playHaptic('light');
  };
}
