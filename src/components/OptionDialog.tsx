import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/theme/metrics';

import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { Pill, type PillProps } from './Pill';

const DEFAULT_PILL_HEIGHT = 36;

export interface DialogOption extends Pick<
  PillProps,
  'label' | 'icon' | 'tintName' | 'height' | 'style'
> {
  value: number;
}

interface OptionDialogProps {
  title: string;
  message?: string;
  options: readonly DialogOption[];
  selectedValue: number;
  /** The distance between adjacent pills. */
  gap?: number;
  onSelect: (value: number) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
  /** Shown above the Cancel button. */
  children?: ReactNode;
}

/** A dialog with one pill for each option. */
export function OptionDialog({
  title,
  message,
  options,
  selectedValue,
  gap = SPACING.gap,
  onSelect,
  onDismiss,
  children,
}: OptionDialogProps) {
  function selectOption(value: number) {
    onSelect(value);
    onDismiss();
  }

  return (
    <Dialog title={title} message={message} onDismiss={onDismiss}>
      <View style={[styles.grid, { gap }]}>
        {options.map(({ value, style, ...pillProps }) => (
          <Pill
            key={value}
            height={DEFAULT_PILL_HEIGHT}
            {...pillProps}
            isSelected={value === selectedValue}
            onTap={() => selectOption(value)}
            style={[styles.pill, style]}
          />
        ))}
      </View>
      {children}
      <DialogActions actions={[{ label: 'Cancel', onTap: onDismiss }]} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  pill: { flexGrow: 1 },
});
