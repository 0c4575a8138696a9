import type { overviewRoutes } from '@ramal/core/admin';
import type { Handlers } from '../http/handlers';
import { getOverview } from './getOverview';

export const overviewHandlers: Handlers<typeof overviewRoutes> = {
  getOverview: ({ context }) => getOverview(context),
};
