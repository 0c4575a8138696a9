export { queryClient } from './queryClient';
export { services } from './services';
