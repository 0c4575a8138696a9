import { infiniteQueryOptions } from '@tanstack/react-query';
import type { AppServices } from '../appServices';
import { CURSOR_PAGING_OPTIONS, flattenPages } from './pages';

export const DEVICES_QUERY_KEY = ['devices'] as const;

/** Selects one flat list, with the current device first. */
export function getDevicesQuery(services: AppServices) {
  return infiniteQueryOptions({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      services.account.listDevices({
        query: { cursor: pageParam },
      }),
    ...CURSOR_PAGING_OPTIONS,
    select: data =>
      flattenPages(data).sort(
        (first, second) => Number(second.is_current) - Number(first.is_current),
      ),
    staleTime: 0,
  });
}
