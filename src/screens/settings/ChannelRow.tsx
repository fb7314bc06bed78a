import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { OptionDialog, type DialogOption } from '@/src/components/OptionDialog';
import { TapArea } from '@/src/components/TapArea';
import { useSetting } from '@/src/state/standalone/standaloneHooks';
import { MIDI_CHANNEL_COUNT, OMNI_CHANNEL } from '@/src/storage/settingsRepository';
import { useColors } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';

const GRID_GAP = 6;

function formatChannel(channel: number): string {
  return channel === OMNI_CHANNEL ? 'Omni' : String(channel);
}

function listChannelOptions(): DialogOption[] {
  return Array.from({ length: MIDI_CHANNEL_COUNT + 1 }, (_, channel) => ({
    value: channel,
    label: formatChannel(channel),
    height: MIN_TOUCH_SIZE,
    style: channel === OMNI_CHANNEL ? styles.doubleCell : styles.cell,
  }));
}

export function ChannelRow() {
  const colors = useColors();
  const [midiChannel, setMidiChannel] = useSetting('midiChannel');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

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
        <OptionDialog
          title="MIDI Channel"
          message="Omni listens on all 16."
          options={listChannelOptions()}
          selectedValue={midiChannel}
          gap={GRID_GAP}
          onSelect={setMidiChannel}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: MIN_TOUCH_SIZE },
  doubleCell: { flexGrow: 2, flexBasis: 2 * MIN_TOUCH_SIZE + GRID_GAP },
});
