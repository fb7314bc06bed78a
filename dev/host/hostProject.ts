import { z } from 'zod';

import { createPreviewEngine } from '@/dev/engine/createPreviewEngine';
import type { PreviewEngine } from '@/dev/engine/PreviewEngine';
import { createBrowserStorage } from '@/dev/services/browserStorage';
import { flattenPatch } from '@/src/patch/flatPatch';
import { FACTORY_PRESETS } from '@/src/presets/factoryCatalog.generated';
import { importPreset } from '@/src/presets/importPreset';
import { createVersionedRecord } from '@/src/storage/versionedRecord';

const INSTANCE_COUNT = 2;

/** The bytes that the C++ serializer wrote for each instance. */
const projectRecord = createVersionedRecord(createBrowserStorage('host'), 'project', {
  version: 1,
  schema: z.array(z.array(z.number())),
});

export interface HostProject {
  id: string;
  engines: readonly PreviewEngine[];
}

/** Like the Audio Unit, a new instance holds factory program 0. */
function createInstance(): PreviewEngine {
  const engine = createPreviewEngine();
  const [factoryPreset] = FACTORY_PRESETS;
  if (factoryPreset) {
    const { preset } = importPreset(factoryPreset.xml, () => crypto.randomUUID());
    const metadata = {
      presetId: factoryPreset.id,
      presetName: preset.name,
      hasUnsavedChanges: false,
    };
    engine.setPatch({ ...flattenPatch(preset.patch), ...metadata });
  }
  return engine;
}

/** Creates new instances and restores their saved state before any view exists, as hosts do. */
export async function openProject(): Promise<HostProject> {
  const engines = Array.from({ length: INSTANCE_COUNT }, createInstance);
  for (const [index, state] of (projectRecord.read() ?? []).entries()) {
    await engines[index]?.host.restoreState(Uint8Array.from(state));
  }
  // For the browser console and the Chromium tests.
  Object.assign(window, { pluginEngines: engines });
  return { id: crypto.randomUUID(), engines };
}

export async function saveProject({ engines }: HostProject): Promise<void> {
  const states = await Promise.all(engines.map(({ host }) => host.saveState()));
  projectRecord.write(states.map((state) => [...state]));
}

export function closeProject({ engines }: HostProject): void {
  engines.forEach((engine) => engine.dispose());
}
