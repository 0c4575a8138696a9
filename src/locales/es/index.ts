export { app } from './app';
export { auth } from './auth';
export { catalog } from './catalog';
export { common } from './common';
export { history } from './history';
export { home } from './home';
export { privacy } from './privacy';
export { profile } from './profile';
export { pinCodes, receipt, sale } from './sale';
