import type { PairIndex } from '@/src/patch/patch';

/** A screen that covers the panel, between the header and the keyboard. */
export type Overlay =
  | { name: 'partials'; oscillatorIndex: PairIndex }
  | { name: 'modulation' }
  | { name: 'presets' }
  | { name: 'settings' };

/** Implemented with expo-router in the standalone app, and with local state in the plug-in. */
export interface InstrumentNavigation {
  overlayName: Overlay['name'] | null;
  /** Replaces the open overlay, if there is one. */
  openOverlay: (overlay: Overlay) => void;
  closeOverlay: () => void;
}
