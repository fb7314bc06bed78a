import { createRequiredContext } from '@/src/services/createRequiredContext';

import type { Stores } from './stores';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');
