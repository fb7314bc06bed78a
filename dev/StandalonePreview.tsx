import { useState } from 'react';

import { StandaloneRoot } from '@/src/StandaloneRoot';

import { createPreviewEngine } from './engine/createPreviewEngine';
import { connectComputerKeyboard } from './midi/connectComputerKeyboard';
import { connectWebMidi } from './midi/connectWebMidi';
import { createPreviewServices } from './services/createPreviewServices';
import { Simulator } from './simulator/Simulator';

function createPreview() {
  const engine = createPreviewEngine();
  connectComputerKeyboard(engine);
  connectWebMidi(engine);
  // For the browser console and the Chromium tests.
  Object.assign(window, { previewEngine: engine });
  return { services: createPreviewServices(engine, 'standalone'), simulation: engine.simulation };
}

export function StandalonePreview() {
  const [{ services, simulation }] = useState(createPreview);
  return (
    <>
      <StandaloneRoot services={services} />
      <Simulator simulation={simulation} />
    </>
  );
}
