import { StyleSheet } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { TextField } from '@/src/components/TextField';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { useColors } from '@/src/theme/colors';
import { SPACING } from '@/src/theme/metrics';

/** How far the touch targets extend above and below the visible field. */
const TOUCH_OVERHANG = 5;

export function SearchField() {
  const { secondaryText } = useColors();
  const searchText = useLibraryStore((state) => state.query.searchText);
  const updateQuery = useLibraryStore((state) => state.updateQuery);

  return (
    <TextField
      accessibilityLabel="Search presets"
      placeholder="Search"
      autoCapitalize="none"
      returnKeyType="search"
      value={searchText}
      onChangeText={(text) => updateQuery({ searchText: text })}
      style={styles.input}
      leadingAccessory={<Icon name="magnifyingglass" size={17} color={secondaryText} />}
      trailingAccessory={
        searchText !== '' && (
          <IconButton
            accessibilityLabel="Clear search"
            icon="xmark.circle"
            color={secondaryText}
            onTap={() => updateQuery({ searchText: '' })}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { marginVertical: -TOUCH_OVERHANG },
  clearButton: { marginVertical: -TOUCH_OVERHANG, marginRight: -SPACING.margin },
});
