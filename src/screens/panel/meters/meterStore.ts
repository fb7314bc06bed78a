import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { useServices } from '@/src/services/ServicesContext';
import type { SynthEngine } from '@/src/services/SynthEngine';

import { formatPeakLevel, getMeterPosition } from './meterScale';

const POLL_INTERVAL_MS = 33;
/** A bar falls from full scale to zero in about one second. */
const POSITION_FALL_PER_POLL = 0.033;
/** The readout shows the highest peak of this many polls, so that it is legible. */
const POLLS_PER_READOUT = 10;

interface MeterState {
  leftPosition: number;
  rightPosition: number;
  peakText: string;
  activeVoiceCount: number;
}

export type MeterStore = StoreApi<MeterState>;

function startPolling(store: MeterStore, engine: SynthEngine): () => void {
  let pollCount = 0;
  let highestPeak = 0;

  const interval = setInterval(() => {
    const { leftPeak, rightPeak, activeVoiceCount } = engine.getMeterLevels();
    const previousState = store.getState();
    pollCount++;
    const isReadoutDue = pollCount % POLLS_PER_READOUT === 0;
    highestPeak = Math.max(highestPeak, leftPeak, rightPeak);
    const state = {
      leftPosition: Math.max(
        getMeterPosition(leftPeak),
        previousState.leftPosition - POSITION_FALL_PER_POLL,
      ),
      rightPosition: Math.max(
        getMeterPosition(rightPeak),
        previousState.rightPosition - POSITION_FALL_PER_POLL,
      ),
      peakText: isReadoutDue ? formatPeakLevel(highestPeak) : previousState.peakText,
      activeVoiceCount,
    };
    if (isReadoutDue) highestPeak = 0;
    if (!shallow(state, previousState)) store.setState(state);
  }, POLL_INTERVAL_MS);

  return () => clearInterval(interval);
}

/** Polls the engine while mounted. A poll resets the engine's peaks, so mount only one at a time. */
export function useMeterStore(): MeterStore {
  const { engine } = useServices();
  const [store] = useState(() =>
    createStore<MeterState>(() => ({
      leftPosition: 0,
      rightPosition: 0,
      peakText: formatPeakLevel(0),
      activeVoiceCount: 0,
    })),
  );
  useEffect(() => startPolling(store, engine), [store, engine]);
  return store;
}
