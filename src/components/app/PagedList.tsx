/** A ScreenList of an infinite query, with its loading, offline and error states. */

import type { Page } from '@ramal/core';
import {
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks';
import { flattenPages } from '../../services/queries/pages';
import { dropLaterPages } from '../../services/queries/patchQueries';
import { Notice, ScreenList } from '../common';
import { QueryState } from './QueryState';
import { usePagingProps } from './usePagingProps';

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  queryKey: QueryKey;
  /** Shown until the query has data, and kept if it fails. */
  cachedItems?: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header: ReactNode;
  empty: ReactNode;
  separator?: 'divider' | 'gap';
  testID?: string;
};

export function PagedList<Item extends { id: string }>({
  query,
  queryKey,
  cachedItems = [],
  header,
  empty,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const pagingProps = usePagingProps(query);
  const isCacheOnly = !query.data && cachedItems.length > 0;

  function refreshList() {
    if (isOnline) {
      dropLaterPages(queryClient, queryKey);
    }
    return query.refetch();
  }

  return (
    <ScreenList
      {...listProps}
      {...pagingProps}
      items={query.data ? flattenPages(query.data) : cachedItems}
      loadingMore={isCacheOnly ? query.isFetching : pagingProps.loadingMore}
      header={
        <>
          {header}
          {isCacheOnly && query.isError && (
            <Notice
              tone="neutral"
              message={t('app.savedRowsOnly')}
              action={{ label: t('common.retry'), onPress: query.refetch }}
            />
          )}
        </>
      }
      getKey={item => item.id}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      onRefresh={refreshList}
    />
  );
}
