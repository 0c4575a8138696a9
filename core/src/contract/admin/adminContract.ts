import { catalogFileRoutes } from './catalogFiles';
import { discrepancyRoutes } from './discrepancies';
import { fundingRoutes } from './funding';
import { productRoutes } from './products';
import { reconciliationRoutes } from './reconciliations';

/** The resources that only the back office calls, kept out of the phone's bundle. */
export const adminContract = {
  funding: fundingRoutes,
  products: productRoutes,
  catalogFiles: catalogFileRoutes,
  discrepancies: discrepancyRoutes,
  reconciliations: reconciliationRoutes,
};
