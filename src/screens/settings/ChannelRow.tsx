import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/src/components/Dialog';
import { DialogActions } from '@/src/components/DialogActions';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { Pill } from '@/src/components/Pill';
import { TapArea } from '@/src/components/TapArea';
import { useSetting } from '@/src/state/standalone/standaloneHooks';
import { MIDI_CHANNEL_COUNT, OMNI_CHANNEL } from '@/src/storage/settingsRepository';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';

const CHANNELS = Array.from({ length: MIDI_CHANNEL_COUNT + 1 }, (_, channel) => channel);
const GRID_GAP = 6;

function formatChannel(channel: number): string {
  return channel === OMNI_CHANNEL ? 'Omni' : String(channel);
}

export function ChannelRow() {
  const colors = useColors();
  const [midiChannel, setMidiChannel] = useSetting('midiChannel');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  function selectChannel(channel: number) {
    setMidiChannel(channel);
    closeDialog();
  }

  return (
    <>
      <TapArea
        accessibilityLabel={`Channel: ${formatChannel(midiChannel)}`}
        onTap={() => setIsDialogOpen(true)}
      >
        <ListRow icon="slider.horizontal.3" title="Channel" value={formatChannel(midiChannel)}>
          <Icon name="chevron.right" size={16} color={colors.secondaryText} />
        </ListRow>
      </TapArea>
      {isDialogOpen && (
        <Dialog title="MIDI Channel" message="Omni listens on all 16." onDismiss={closeDialog}>
          <View style={styles.grid}>
            {CHANNELS.map((channel) => (
              <Pill
                key={channel}
                label={formatChannel(channel)}
                height={MIN_TOUCH_SIZE}
                isSelected={channel === midiChannel}
                onTap={() => selectChannel(channel)}
                style={channel === OMNI_CHANNEL ? styles.doubleCell : styles.cell}
              />
            ))}
          </View>
          <DialogActions actions={[{ label: 'Cancel', onTap: closeDialog }]} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  cell: { flexGrow: 1, flexBasis: MIN_TOUCH_SIZE },
  doubleCell: { flexGrow: 2, flexBasis: 2 * MIN_TOUCH_SIZE + GRID_GAP },
});
