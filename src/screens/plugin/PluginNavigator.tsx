import { useState } from 'react';

import { InstrumentFrame } from '@/src/screens/frame/InstrumentFrame';
import type { Overlay } from '@/src/screens/navigation';
import { PanelScreen } from '@/src/screens/panel/PanelScreen';

/** Keeps the open overlay in local state, because expo-router's is shared by all instances. */
export function PluginNavigator() {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <InstrumentFrame
      navigation={{ overlayName: overlay?.name ?? null, openOverlay: setOverlay, closeOverlay }}
    >
      <PanelScreen onOpenOverlay={setOverlay} />
    </InstrumentFrame>
  );
}
