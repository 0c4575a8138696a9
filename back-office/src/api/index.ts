export { hasErrorCode, isRefusal, NoResponseError } from './errors';
export { queryClient } from './queryClient';
export { services } from './services';
