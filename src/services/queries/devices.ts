import { infiniteQueryOptions } from '@tanstack/react-query';
import type { AppServices } from '../appServices';

export const DEVICES_QUERY_KEY = ['devices'] as const;

/** Selects one flat list, with the current device first. */
export function getDevicesQuery(services: AppServices) {
  return infiniteQueryOptions({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      services.account.listDevices({
        query: { cursor: pageParam || undefined },
      }),
    initialPageParam: '',
    getNextPageParam: page => page.next_cursor,
    select: data =>
      data.pages
        .flatMap(page => page.items)
        .sort(
          (first, second) =>
            Number(second.is_current) - Number(first.is_current),
        ),
    staleTime: 0,
  });
}
