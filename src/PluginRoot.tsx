import { SafeAreaProvider } from 'react-native-safe-area-context';

import { InstrumentProviders } from '@/src/screens/frame/InstrumentProviders';
import { InterfaceErrorBoundary } from '@/src/screens/frame/InterfaceErrorBoundary';
import { PluginNavigator } from '@/src/screens/plugin/PluginNavigator';
import type { Services } from '@/src/services/Services';

/** The view of one Audio Unit instance. A host mounts several in one JavaScript runtime. */
export function PluginRoot({ services }: { services: Services }) {
  return (
    <SafeAreaProvider>
      <InterfaceErrorBoundary services={services}>
        <InstrumentProviders services={services}>
          <PluginNavigator />
        </InstrumentProviders>
      </InterfaceErrorBoundary>
    </SafeAreaProvider>
  );
}
