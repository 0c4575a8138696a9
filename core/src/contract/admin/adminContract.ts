import { catalogFileRoutes } from './catalogFiles';
import { discrepancyRoutes } from './discrepancies';
import { auditLogRoutes } from './auditLog';
import { businessAdministrationRoutes } from './businessAdministration';
import { deletionRequestRoutes } from './deletionRequests';
import { depositRoutes } from './deposits';
import { fundingRoutes } from './funding';
import { overviewRoutes } from './overview';
import { productRoutes } from './products';
import { reconciliationRoutes } from './reconciliations';

/** The resources that only the back office calls, kept out of the phone's bundle. */
export const adminContract = {
  auditLog: auditLogRoutes,
  businessAdministration: businessAdministrationRoutes,
  deletionRequests: deletionRequestRoutes,
  deposits: depositRoutes,
  funding: fundingRoutes,
  overview: overviewRoutes,
  products: productRoutes,
  catalogFiles: catalogFileRoutes,
  discrepancies: discrepancyRoutes,
  reconciliations: reconciliationRoutes,
};
