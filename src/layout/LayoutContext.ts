import { createRequiredContext } from '@/src/services/createRequiredContext';

import type { Layout } from './layout';

export const [LayoutContext, useLayout] = createRequiredContext<Layout>('LayoutContext');
