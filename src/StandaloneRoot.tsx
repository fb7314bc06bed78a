import { ExpoRoot } from 'expo-router';

import { InstrumentProviders } from '@/src/screens/frame/InstrumentProviders';
import type { Services } from '@/src/services/Services';

const ROUTE_CONTEXT = require.context('../app');

export function StandaloneRoot({ services }: { services: Services }) {
  return (
    <InstrumentProviders services={services}>
      <ExpoRoot context={ROUTE_CONTEXT} />
    </InstrumentProviders>
  );
}
