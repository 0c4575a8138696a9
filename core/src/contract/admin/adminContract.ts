import { fundingRoutes } from './funding';
import { productRoutes } from './products';

/** The resources that only the back office calls, kept out of the phone's bundle. */
export const adminContract = {
  funding: fundingRoutes,
  products: productRoutes,
};
