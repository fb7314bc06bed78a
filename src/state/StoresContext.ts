import { createRequiredContext } from '@/src/utils/createRequiredContext';

import type { Stores } from './stores';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');
