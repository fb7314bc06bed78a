import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { useSetting, useStandaloneStores } from '@/src/state/standalone/standaloneHooks';
import { BUFFER_FRAME_OPTIONS } from '@/src/storage/settingsRepository';

export function AudioSection() {
  const [bufferFrames, setBufferFrames] = useSetting('bufferFrames');

  return (
    <ListSection
      title="Audio"
      footer="A smaller buffer responds faster. Choose a larger one if you hear crackles."
    >
      <ListRow title="Buffer Size">
        <SegmentedControl
          groupLabel="Buffer Size"
          labels={BUFFER_FRAME_OPTIONS.map(String)}
          selectedIndex={BUFFER_FRAME_OPTIONS.indexOf(bufferFrames)}
          onSelect={(index) => setBufferFrames(BUFFER_FRAME_OPTIONS[index] ?? bufferFrames)}
          style={styles.bufferControl}
        />
      </ListRow>
      <LatencyRow requestedFrames={bufferFrames} />
    </ListSection>
  );
}

/** The duration of the buffer that the system granted, which can differ from `requestedFrames`. */
function LatencyRow({ requestedFrames }: { requestedFrames: number }) {
  const status = useStore(useStandaloneStores().audioStore, (state) => state.status);
  if (status.state !== 'running') return <ListRow title="Buffer Latency" value="Audio is off" />;

  const { bufferFrames, sampleRateHz } = status;
  const latencyMs = (1000 * bufferFrames) / sampleRateHz;
  return (
    <ListRow
      title="Buffer Latency"
      subtitle={
        bufferFrames === requestedFrames ? undefined : `The system chose ${bufferFrames} frames.`
      }
      value={`${latencyMs.toFixed(1)} ms`}
    />
  );
}

const styles = StyleSheet.create({
  bufferControl: { width: 156 },
});
