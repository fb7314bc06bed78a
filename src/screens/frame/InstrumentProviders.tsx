import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Services } from '@/src/services/Services';
import { ServicesContext } from '@/src/services/ServicesContext';
import { connectStores, createStores } from '@/src/state/stores';
import { StoresContext } from '@/src/state/StoresContext';

/** Creates the stores of one instrument and provides them, with `services`, to its screens. */
export function InstrumentProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const [stores] = useState(() => createStores(services));
  useEffect(() => connectStores(stores, services), [stores, services]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
