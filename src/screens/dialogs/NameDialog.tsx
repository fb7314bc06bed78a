import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Dialog } from '@/src/components/Dialog';
import { DialogActions } from '@/src/components/DialogActions';
import { Pill, PILL_ROW_GAP } from '@/src/components/Pill';
import { PreselectedTextInput } from '@/src/components/PreselectedTextInput';
import { TextField } from '@/src/components/TextField';
import { getNameError } from '@/src/presets/naming';
import { PRESET_CATEGORIES, type PresetLabel } from '@/src/presets/preset';
import { SAVE_FAILURE_MESSAGE } from '@/src/state/library/writeActions';
import { SPACING } from '@/src/theme/metrics';

interface NameFormProps {
  initialLabel: PresetLabel;
  /** Returns false if the write failed. */
  onSubmit: (label: PresetLabel) => boolean;
  onClose: () => void;
}

/** Asks for a preset's name and category. */
export function NameDialog({ title, ...formProps }: NameFormProps & { title: string }) {
  return (
    <Dialog title={title} hasTextEntry onDismiss={formProps.onClose}>
      <NameForm {...formProps} />
    </Dialog>
  );
}

function NameForm({ initialLabel, onSubmit, onClose }: NameFormProps) {
  const [name, setName] = useState(initialLabel.name);
  const [category, setCategory] = useState(initialLabel.category);
  const [errorMessage, setErrorMessage] = useState<string>();
  const categories = new Set<string>(PRESET_CATEGORIES);
  if (initialLabel.category) categories.add(initialLabel.category);

  function editName(text: string) {
    setName(text);
    setErrorMessage(undefined);
  }

  function submitForm() {
    const nameError = getNameError(name);
    if (nameError) setErrorMessage(nameError);
    else if (onSubmit({ name, category })) onClose();
    else setErrorMessage(SAVE_FAILURE_MESSAGE);
  }

  return (
    <>
      <TextField
        accessibilityLabel="Preset name"
        placeholder="Name"
        InputComponent={PreselectedTextInput}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        value={name}
        errorMessage={errorMessage}
        onChangeText={editName}
        onSubmitEditing={submitForm}
      />
      <View style={styles.categoryField}>
        <AppText variant="footnote" isSecondary isScalable>
          Category
        </AppText>
        <View style={styles.categories}>
          {[...categories].map((option) => (
            <Pill
              key={option}
              label={option}
              isSelected={option === category}
              onTap={() => setCategory(option === category ? undefined : option)}
              style={styles.category}
            />
          ))}
        </View>
      </View>
      <DialogActions
        actions={[
          { label: 'Cancel', onTap: onClose },
          { label: 'Save', emphasis: 'prominent', onTap: submitForm },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  categoryField: { gap: SPACING.gap },
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    rowGap: PILL_ROW_GAP,
  },
  category: { flexGrow: 1, maxWidth: '100%' },
});
