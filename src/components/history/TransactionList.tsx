/** The matching transactions, grouped by day and paged without end. */

import type { Transaction, TransactionFilters } from '@ramal/core';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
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

function groupByDay(
  transactions: Transaction[],
  getDay: (instant: string) => string,
) {
  const groups: { key: string; data: Transaction[] }[] = [];
  for (const transaction of transactions) {
    const day = getDay(transaction.created_at);
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === day) {
      lastGroup.data.push(transaction);
    } else {
      groups.push({ key: day, data: [transaction] });
    }
  }
  return groups;
}

export function TransactionList({
  filters,
  header,
  empty,
}: TransactionListProps) {
  const { t } = useTranslation();
  const { getDay, formatRelativeDay } = useFormatters();
  const now = useNow();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const query = useTransactions(filters);
  const pagingProps = usePagingProps(query);
  const cachedMatches = useCachedTransactions(filters);

  // Cached matches show until the server answers, and stay if it cannot.
  const transactions = query.data ?? cachedMatches;
  const isCacheOnly =
    query.isError && !query.data && cachedMatches !== undefined;
  const groups = useMemo(
    () => groupByDay(transactions ?? [], getDay),
    [transactions, getDay],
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
