import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InstrumentFrame } from '@/src/screens/frame/InstrumentFrame';
import { ModulationScreen } from '@/src/screens/modulation/ModulationScreen';
import type { Overlay } from '@/src/screens/navigation';
import { PanelScreen } from '@/src/screens/panel/PanelScreen';
import { PartialEditorScreen } from '@/src/screens/partial-editor/PartialEditorScreen';
import { PresetBrowserScreen } from '@/src/screens/preset-browser/PresetBrowserScreen';

/** Keeps the open overlay in local state, because expo-router's is shared by all instances. */
export function PluginNavigator() {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <InstrumentFrame
      navigation={{ overlayName: overlay?.name ?? null, openOverlay: setOverlay, closeOverlay }}
    >
      <View aria-hidden={overlay !== null} style={styles.panel}>
        <PanelScreen onOpenOverlay={setOverlay} />
      </View>
      {overlay && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayScreen overlay={overlay} onClose={closeOverlay} />
        </View>
      )}
    </InstrumentFrame>
  );
}

function OverlayScreen({ overlay, onClose }: { overlay: Overlay; onClose: () => void }) {
  switch (overlay.name) {
    case 'partials':
      return (
        <PartialEditorScreen initialOscillatorIndex={overlay.oscillatorIndex} onClose={onClose} />
      );
    case 'modulation':
      return <ModulationScreen onClose={onClose} />;
    case 'presets':
      return <PresetBrowserScreen onClose={onClose} />;
    case 'settings':
      return null;
  }
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
