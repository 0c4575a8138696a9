/** A ScreenList of an infinite query, with its loading, offline and error states. */

import type { Page } from '@ramal/core';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScreenList } from '../common';
import { QueryState } from './QueryState';
import { usePagingProps } from './usePagingProps';

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item) => ReactElement;
  header: ReactNode;
  empty: ReactNode;
  separator?: 'divider' | 'gap';
  testID?: string;
};

export function PagedList<Item extends { id: string }>({
  query,
  empty,
  ...listProps
}: PagedListProps<Item>) {
  const pagingProps = usePagingProps(query);

  return (
    <ScreenList
      {...listProps}
      {...pagingProps}
      items={query.data?.pages.flatMap(page => page.items) ?? []}
      getKey={item => item.id}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      onRefresh={query.refetch}
    />
  );
}
