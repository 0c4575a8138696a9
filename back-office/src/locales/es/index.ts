export { auth } from './auth';
export { common } from './common';
export { navigation } from './navigation';
