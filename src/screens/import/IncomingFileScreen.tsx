import { useEffect } from 'react';

import { useLibraryStore } from '@/src/state/library/useLibraryStore';

interface IncomingFileScreenProps {
  fileUri?: string;
  onClose: () => void;
}

/** Passes a document to the import sheet, which is mounted above every screen, and closes itself. */
export function IncomingFileScreen({ fileUri, onClose }: IncomingFileScreenProps) {
  const openImport = useLibraryStore((state) => state.openImport);
  useEffect(() => {
    if (fileUri !== undefined) openImport({ fileUri });
    onClose();
  }, [fileUri, openImport, onClose]);
  return null;
}
