import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/src/components/ActionButton';
import { AppText } from '@/src/components/AppText';
import { ConfirmationDialog } from '@/src/components/ConfirmationDialog';
import { EmptyState } from '@/src/components/EmptyState';
import { Notice } from '@/src/components/Notice';
import { Sheet } from '@/src/components/Sheet';
import { useLayout } from '@/src/layout/LayoutContext';
import type { ImportRequest } from '@/src/state/library/libraryState';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';
import { TEXT_STYLES } from '@/src/theme/typography';

import { ImportPreview } from './ImportPreview';
import { ImportWarnings } from './ImportWarnings';
import { SheetTextField } from './SheetTextField';
import { useImportForm, type ImportFailure } from './useImportForm';

const MAX_WIDTH = 640;
const UNSAVED_TEXT_MESSAGE = 'What you typed here hasn’t been saved.';

/** Render inside a `Portal`. */
export function ImportSheet({ request }: { request: ImportRequest }) {
  const { isShort } = useLayout();
  const closeImport = useLibraryStore((state) => state.closeImport);
  const form = useImportForm(request);
  const { imported, readFailure, parseFailure, pendingText } = form;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [focusedFieldOffset, setFocusedFieldOffset] = useState<number>();

  const saveButton = (
    <ActionButton
      label="Save"
      emphasis="prominent"
      isDisabled={!imported}
      onTap={form.savePreset}
      style={styles.saveButton}
    />
  );

  return (
    <>
      <Sheet
        title="Import Preset"
        action={saveButton}
        maxWidth={MAX_WIDTH}
        canSwipeToDismiss={!form.hasTypedText}
        isCovered={isConfirmingDiscard || pendingText !== undefined}
        focusedFieldOffset={focusedFieldOffset}
        onDismiss={form.hasTypedText ? () => setIsConfirmingDiscard(true) : closeImport}
      >
        <View style={[styles.form, !isShort && styles.tallForm]}>
          <View style={styles.sources}>
            <ActionButton
              label="Paste XML"
              icon="doc.on.clipboard"
              emphasis="tinted"
              onTap={form.pasteText}
              style={styles.sourceButton}
            />
            <ActionButton
              label="Choose file"
              icon="folder"
              emphasis="tinted"
              onTap={form.chooseFile}
              style={styles.sourceButton}
            />
          </View>
          {readFailure && <FailureNotice {...readFailure} />}
          <SheetTextField
            accessibilityLabel="Preset XML"
            placeholder={'<preset version="1">…</preset>'}
            multiline
            autoCapitalize="none"
            spellCheck={false}
            smartInsertDelete={false}
            value={form.text}
            onChangeText={form.editText}
            onFocusChange={setFocusedFieldOffset}
            style={[styles.textArea, isShort && styles.shortTextArea]}
          />
          {parseFailure && <FailureNotice {...parseFailure} />}
          {imported && (
            <>
              <ImportPreview preset={imported.preset} />
              <SheetTextField
                accessibilityLabel="Preset name"
                leadingAccessory={
                  <AppText variant="body" isSecondary isScalable>
                    Name
                  </AppText>
                }
                autoCapitalize="words"
                returnKeyType="done"
                value={form.name}
                errorMessage={form.nameError}
                onChangeText={form.editName}
                onFocusChange={setFocusedFieldOffset}
              />
              <ImportWarnings warnings={imported.warnings} />
            </>
          )}
          {form.text === '' && !readFailure && (
            <EmptyState
              icon="waveform"
              title="Add a shared sound"
              message="Paste a preset’s XML or choose its file. You can paste the whole message it came in."
            />
          )}
        </View>
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmationDialog
          title="Discard this import?"
          message={UNSAVED_TEXT_MESSAGE}
          confirmLabel="Discard"
          onConfirm={closeImport}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
      {pendingText !== undefined && (
        <ConfirmationDialog
          title="Replace this import?"
          message={UNSAVED_TEXT_MESSAGE}
          confirmLabel="Replace"
          onConfirm={() => form.replaceText(pendingText)}
          onDismiss={form.clearPendingText}
        />
      )}
    </>
  );
}

function FailureNotice({ title, message }: ImportFailure) {
  return <Notice tintName="destructive" title={title} messages={[message]} />;
}

const styles = StyleSheet.create({
  form: { gap: SPACING.margin },
  // Keeps the sheet from changing height as the text turns valid or invalid.
  tallForm: { minHeight: 380 },
  saveButton: { paddingHorizontal: SPACING.wide, borderRadius: MIN_TOUCH_SIZE / 2 },
  sources: { flexDirection: 'row', gap: SPACING.gap },
  sourceButton: { flex: 1 },
  textArea: {
    ...TEXT_STYLES.footnote,
    height: 160,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.gap,
  },
  shortTextArea: { height: 88 },
});
