import { createRequiredContext } from '@/src/utils/createRequiredContext';

import type { Layout } from './layout';

export const [LayoutContext, useLayout] = createRequiredContext<Layout>('LayoutContext');
