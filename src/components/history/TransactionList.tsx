/** The matching transactions, grouped by day and paged without end. */

import {
  getDayStart,
  getNetworkDay,
  matchesTransactionFilters,
  type Transaction,
  type TransactionFilters,
} from '@ramal/core';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  useCachedTransactions,
  useFormatters,
  useIsOnline,
  useNow,
  useTransactions,
} from '../../hooks';
import { refreshTransactions } from '../../services/queries/transactions';
import { QueryState, usePagingProps } from '../app';
import { Notice, ScreenSectionList } from '../common';
import { TransactionRow } from './TransactionRow';

type TransactionListProps = {
  filters: TransactionFilters;
  header: ReactNode;
  empty: ReactNode;
};

/** `transactions` are newest first. Intl is slow on a phone, so it runs for each day and not each row. */
function groupByDay(transactions: Transaction[], timeZone: string) {
  const groups: { key: string; data: Transaction[] }[] = [];
  let dayStartMs = Infinity;
  for (const transaction of transactions) {
    if (Date.parse(transaction.created_at) < dayStartMs) {
      const day = getNetworkDay(transaction.created_at, timeZone);
      dayStartMs = getDayStart(day, timeZone).getTime();
      groups.push({ key: day, data: [] });
    }
    groups.at(-1)?.data.push(transaction);
  }
  return groups;
}

export function TransactionList({
  filters,
  header,
  empty,
}: TransactionListProps) {
  const { t } = useTranslation();
  const { network } = useAccount();
  const { formatRelativeDay } = useFormatters();
  const now = useNow();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const query = useTransactions(filters);
  const pagingProps = usePagingProps(query);
  const cachedTransactions = useCachedTransactions(filters.business_id);

  // Cached matches show until the server responds, and stay if it cannot.
  const transactions =
    query.data ??
    cachedTransactions?.filter(transaction =>
      matchesTransactionFilters(transaction, filters, network),
    );
  const isCacheOnly =
    query.isError && !query.data && cachedTransactions !== undefined;
  const groups = useMemo(
    () => groupByDay(transactions ?? [], network.time_zone),
    [transactions, network.time_zone],
  );

  return (
    <ScreenSectionList
      {...pagingProps}
      sections={groups.map(group => ({
        ...group,
        title: formatRelativeDay(group.key, now),
      }))}
      getKey={transaction => transaction.id}
      renderItem={transaction => <TransactionRow transaction={transaction} />}
      header={
        <>
          {header}
          {isCacheOnly && (
            <Notice
              tone="neutral"
              message={t('history.savedRowsOnly')}
              action={{ label: t('common.retry'), onPress: query.refetch }}
            />
          )}
        </>
      }
      empty={
        isCacheOnly ? (
          empty
        ) : (
          <QueryState query={query}>{() => empty}</QueryState>
        )
      }
      onRefresh={() =>
        isOnline ? refreshTransactions(queryClient, filters) : query.refetch()
      }
      testID="history-list"
    />
  );
}
