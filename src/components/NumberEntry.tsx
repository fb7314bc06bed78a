import { useState, type ReactNode } from 'react';

import { formatNumber, type NumberSpec } from '@/src/patch/formatValue';
import { ENTRY_UNITS, formatEntry, parseEntry } from '@/src/patch/parseValue';

import { AppText } from './AppText';
import { DialogActions } from './DialogActions';
import { PreselectedTextInput } from './PreselectedTextInput';
import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 24;

interface NumberEntryProps {
  spec: NumberSpec;
  value: number;
  /** Receives the typed value, clamped to the range of `spec`. */
  onSubmit: (value: number) => void;
  onCancel: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

/** The body of a dialog in which a number is typed. */
export function NumberEntry({ spec, value, onSubmit, onCancel, children }: NumberEntryProps) {
  const [initialText] = useState(() => formatEntry(spec, value));
  const [text, setText] = useState(initialText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const entry = parseEntry(spec, text);
  const rangeText = `${formatNumber(spec.unit, spec.min)} to ${formatNumber(spec.unit, spec.max)}`;

  function changeText(newText: string) {
    setText(newText);
    setIsErrorVisible(false);
  }

  function submitEntry() {
    if (entry.isValid) {
      // `initialText` is rounded, so submitting it unchanged must not replace the exact value.
      onSubmit(text === initialText ? value : entry.value);
    } else {
      setIsErrorVisible(true);
    }
  }

  return (
    <>
      <TextField
        accessibilityLabel="Value"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitEntry}
        InputComponent={PreselectedTextInput}
        autoCapitalize="none"
        maxLength={MAX_TEXT_LENGTH}
        // The decimal pad has no minus sign.
        keyboardType={spec.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
        returnKeyType="done"
        submitBehavior="submit"
        trailingAccessory={
          <AppText variant="body" isSecondary isScalable>
            {ENTRY_UNITS[spec.unit].symbol}
          </AppText>
        }
        hint={
          entry.isValid && entry.isClamped
            ? `Outside ${rangeText}. ${formatNumber(spec.unit, entry.value)} will be used.`
            : `Range: ${rangeText}`
        }
        errorMessage={isErrorVisible && !entry.isValid ? entry.errorMessage : undefined}
      />
      {children}
      <DialogActions
        actions={[
          { label: 'Cancel', onTap: onCancel },
          { label: 'Set', emphasis: 'prominent', onTap: submitEntry },
        ]}
      />
    </>
  );
}
