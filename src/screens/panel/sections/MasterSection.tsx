import { PARAMETERS } from '@/src/patch/parameterTable';

import { LevelCard } from './LevelCard';
import type { MeterStore } from '../meters/meterStore';
import { OutputMeter } from '../meters/OutputMeter';

export function MasterSection({ meterStore }: { meterStore: MeterStore }) {
  return (
    <LevelCard parameter={PARAMETERS.masterLevel} tintName="accent">
      <OutputMeter meterStore={meterStore} />
    </LevelCard>
  );
}
