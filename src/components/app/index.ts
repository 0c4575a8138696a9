export { OfflineBanner } from './OfflineBanner';
export { QueryState } from './QueryState';
