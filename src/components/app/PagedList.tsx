/** A ScreenList of an infinite query, with its loading, offline and error states. */

import type { Page } from '@ramal/core';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, ScreenList } from '../common';
import { QueryState } from './QueryState';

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
  const { t } = useTranslation();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <ScreenList
      {...listProps}
      items={query.data?.pages.flatMap(page => page.items) ?? []}
      getKey={item => item.id}
      empty={<QueryState query={query}>{() => empty}</QueryState>}
      footer={
        query.isFetchNextPageError && (
          <Notice
            tone="neutral"
            message={t('common.loadFailedHint')}
            action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
          />
        )
      }
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      loadingMore={query.isFetchingNextPage}
    />
  );
}
