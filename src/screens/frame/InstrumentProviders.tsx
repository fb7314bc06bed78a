import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Services } from '@/src/services/Services';
import { ServicesContext } from '@/src/services/ServicesContext';
import { connectStores, createStores } from '@/src/state/stores';
import { StoresContext } from '@/src/state/StoresContext';
import { ColorsContext, useSystemColors } from '@/src/theme/colors';

interface InstrumentProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Creates the stores of one instrument and provides them, with `services`, to its screens. */
export function InstrumentProviders({ services, children }: InstrumentProvidersProps) {
  const colors = useSystemColors();
  const [stores] = useState(() => createStores(services));
  useEffect(() => connectStores(stores, services), [stores, services]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ColorsContext value={colors}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </ColorsContext>
      </StoresContext>
    </ServicesContext>
  );
}
