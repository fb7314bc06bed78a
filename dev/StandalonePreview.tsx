import { useState } from 'react';

import type { Services } from '@/src/services/Services';
import { StandaloneRoot } from '@/src/StandaloneRoot';

import { createPreviewEngine } from './engine/createPreviewEngine';
import { connectComputerKeyboard } from './midi/connectComputerKeyboard';
import { connectWebMidi } from './midi/connectWebMidi';
import { createPreviewServices } from './services/createPreviewServices';

function createStandaloneServices(): Services {
  const engine = createPreviewEngine();
  connectComputerKeyboard(engine);
  connectWebMidi(engine);
  // For the browser console and the Chromium tests.
  Object.assign(window, { previewEngine: engine });
  return createPreviewServices(engine, 'standalone');
}

export function StandalonePreview() {
  const [services] = useState(createStandaloneServices);
  return <StandaloneRoot services={services} />;
}
