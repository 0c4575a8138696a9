export { auth } from './auth';
export { catalog } from './catalog';
export { common } from './common';
export { discrepancies } from './discrepancies';
export { navigation } from './navigation';
export { reconciliation } from './reconciliation';
export { sales } from './sales';
export { uploads } from './uploads';
