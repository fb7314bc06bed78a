import { z } from 'zod';

import { createPreviewEngine } from '@/dev/engine/createPreviewEngine';
import type { PreviewEngine } from '@/dev/engine/PreviewEngine';
import { createBrowserStorage } from '@/dev/services/browserStorage';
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

/** Creates new instances and restores their saved state before any view exists, as hosts do. */
export async function openProject(): Promise<HostProject> {
  const engines = Array.from({ length: INSTANCE_COUNT }, createPreviewEngine);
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
