import type { AppServices } from '@/services/AppServices';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
