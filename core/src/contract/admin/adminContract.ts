import { fundingRoutes } from './funding';
/** The resources that only the back office calls, kept out of the phone's bundle. */
export const adminContract = {
  funding: fundingRoutes,
};
