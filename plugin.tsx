import { registerRootComponent } from 'expo';
import { useState } from 'react';

import { PluginRoot } from '@/src/PluginRoot';
import { createPluginServices } from '@/src/services/device/pluginServices';

/** The extension mounts one surface per Audio Unit instance, all in one JavaScript runtime. */
function PluginSurface({ instanceId }: { instanceId: string }) {
  const [services] = useState(() => createPluginServices(instanceId));
  return <PluginRoot services={services} />;
}

registerRootComponent(PluginSurface);
