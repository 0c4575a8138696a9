import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

/** The props that make a ScreenList or ScreenSectionList load `query`'s next page at its end. */
export function usePagingProps(query: UseInfiniteQueryResult) {
  const { t } = useTranslation();
  return {
    onEndReached() {
      if (
        query.hasNextPage &&
        !query.isFetching &&
        !query.isFetchNextPageError
      ) {
        void query.fetchNextPage();
      }
    },
    // Also during a refetch: a list reports its end again only after its length changes.
    loadingMore: query.hasNextPage && query.isFetching,
    footer: query.isFetchNextPageError && (
      <Notice
        tone="neutral"
        message={t('common.loadMoreFailed')}
        action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
      />
    ),
  };
}
