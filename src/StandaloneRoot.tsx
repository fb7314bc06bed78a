import { ExpoRoot } from 'expo-router';

import { InstrumentProviders } from '@/src/screens/frame/InstrumentProviders';
import { InterfaceErrorBoundary } from '@/src/screens/frame/InterfaceErrorBoundary';
import type { Services } from '@/src/services/Services';

const ROUTE_CONTEXT = require.context('../app');

export function StandaloneRoot({ services }: { services: Services }) {
  return (
    <InterfaceErrorBoundary services={services}>
      <InstrumentProviders services={services}>
        <ExpoRoot context={ROUTE_CONTEXT} />
      </InstrumentProviders>
    </InterfaceErrorBoundary>
  );
}
