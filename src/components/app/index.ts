export { OfflineBanner } from './OfflineBanner';
export { PagedList } from './PagedList';
export { QueryState } from './QueryState';
export { usePagingProps } from './usePagingProps';
