import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import {
  checkPresetSize,
  importPreset,
  readPresetFile,
  type ImportedPreset,
} from '@/src/presets/importPreset';
import { getNameError } from '@/src/presets/naming';
import { InvalidPresetError } from '@/src/presets/xml/InvalidPresetError';
import type { ReadableFile } from '@/src/services/Services';
import { useServices } from '@/src/services/ServicesContext';
import type { ImportRequest } from '@/src/state/library/libraryState';
import { useLibraryStore } from '@/src/state/library/useLibraryStore';
import { SAVE_FAILURE_MESSAGE } from '@/src/state/library/writeActions';
import { useStableCallback } from '@/src/utils/useStableCallback';

export interface ImportFailure {
  title: string;
  message: string;
}

const EMPTY_CLIPBOARD: ImportFailure = {
  title: 'There’s no text to paste.',
  message: 'Copy a preset’s XML first, and allow Toliman to paste it.',
};

const UNREADABLE_FILE: ImportFailure = {
  title: 'Couldn’t read that file.',
  message: 'Check that it has finished downloading, then choose it again.',
};

function describeInvalidPreset({ line, reason }: InvalidPresetError): ImportFailure {
  return { title: 'Not a valid preset.', message: `Line ${line}: ${reason}` };
}

function parseText(
  text: string,
  createUuid: () => string,
): { imported?: ImportedPreset; parseFailure?: ImportFailure } {
  if (text === '') return {};
  try {
    return { imported: importPreset(text, createUuid) };
  } catch (error) {
    if (error instanceof InvalidPresetError) return { parseFailure: describeInvalidPreset(error) };
    throw error;
  }
}

export function useImportForm(request: ImportRequest) {
  const { clipboard, files, system } = useServices();
  const saveImportedPreset = useLibraryStore((state) => state.saveImportedPreset);
  const closeImport = useLibraryStore((state) => state.closeImport);
  const [xml, setXml] = useState({ text: '', isEdited: false });
  const [editedName, setEditedName] = useState<string>();
  const [nameError, setNameError] = useState<string>();
  const [readFailure, setReadFailure] = useState<ImportFailure>();
  /** Text from the clipboard or a file that replaces typed text once the user confirms. */
  const [pendingText, setPendingText] = useState<string>();

  const { imported, parseFailure } = useMemo(
    () => parseText(xml.text, system.createUuid),
    [xml.text, system],
  );
  const name = editedName ?? imported?.preset.name ?? '';
  const hasTypedText = xml.text !== '' && (xml.isEdited || editedName !== undefined);

  function replaceText(text: string) {
    setXml({ text, isEdited: false });
    setEditedName(undefined);
    setNameError(undefined);
    setReadFailure(undefined);
  }

  // These two run after a read has completed, so they need the latest `hasTypedText`.
  const receiveText = useStableCallback((text: string) => {
    if (hasTypedText) setPendingText(text);
    else replaceText(text);
  });

  const reportReadError = useStableCallback((error: unknown, fallback: ImportFailure) => {
    if (error instanceof InvalidPresetError) {
      // Otherwise Save would stay enabled for the previous file.
      if (!hasTypedText) replaceText('');
      setReadFailure(describeInvalidPreset(error));
    } else {
      setReadFailure(fallback);
    }
  });

  async function pasteText() {
    try {
      const text = await clipboard.readText();
      // Laying out an oversized text in the text area would block the interface.
      checkPresetSize(text.length);
      if (text.trim() === '') setReadFailure(EMPTY_CLIPBOARD);
      else receiveText(text);
    } catch (error) {
      reportReadError(error, EMPTY_CLIPBOARD);
    }
  }

  function loadFile(pendingFile: Promise<ReadableFile | null>) {
    pendingFile
      .then(async (file) => file && receiveText(await readPresetFile(file)))
      .catch((error: unknown) => reportReadError(error, UNREADABLE_FILE));
  }

  const loadRequestedFile = useEffectEvent((uri: string) => loadFile(files.openFile(uri)));
  useEffect(() => {
    if (request.fileUri !== undefined) loadRequestedFile(request.fileUri);
  }, [request]);

  function savePreset() {
    if (!imported) return;
    const error = getNameError(name);
    if (error) setNameError(error);
    else if (saveImportedPreset({ ...imported.preset, name })) closeImport();
    else setNameError(SAVE_FAILURE_MESSAGE);
  }

  return {
    text: xml.text,
    name,
    nameError,
    imported,
    readFailure,
    parseFailure,
    hasTypedText,
    pendingText,
    clearPendingText: () => setPendingText(undefined),
    replaceText,
    editText(text: string) {
      setXml({ text, isEdited: true });
      setReadFailure(undefined);
    },
    editName(text: string) {
      setEditedName(text);
      setNameError(undefined);
    },
    pasteText,
    chooseFile: () => loadFile(files.pickFile()),
    savePreset,
  };
}
