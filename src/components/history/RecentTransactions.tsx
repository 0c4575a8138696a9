/** A section with the latest few transactions of a business. */

import type { Transaction } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useFormatters, useNow, useTransactions } from '../../hooks';
import { QueryState } from '../app';
import {
  AppText,
  Card,
  Column,
  RowGroup,
  SectionHeader,
  SkeletonRows,
} from '../common';
import { TransactionRow } from './TransactionRow';

type RecentTransactionsProps = {
  title: string;
  /** Defaults to the user's own business. */
  businessId?: string;
  onSeeAll: () => void;
};

const ROW_COUNT = 5;

export function RecentTransactions({
  title,
  businessId,
  onSeeAll,
}: RecentTransactionsProps) {
  const { t } = useTranslation();
  const { getDay, formatRelativeDay } = useFormatters();
  const now = useNow();
  const query = useTransactions({ business_id: businessId });

  function renderRow(transaction: Transaction) {
    const day = getDay(transaction.created_at);
    return (
      <TransactionRow
        key={transaction.id}
        transaction={transaction}
        dayText={day === getDay(now) ? undefined : formatRelativeDay(day, now)}
      />
    );
  }

  return (
    <Column testID="recent-transactions">
      <SectionHeader
        title={title}
        action={{ label: t('common.seeAll'), onPress: onSeeAll }}
      />
      <QueryState query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {transactions =>
          transactions.length > 0 ? (
            <RowGroup>
              {transactions.slice(0, ROW_COUNT).map(renderRow)}
            </RowGroup>
          ) : (
            <Card variant="panel" gap="xs">
              <AppText variant="bodyStrong">{t('history.empty.title')}</AppText>
              <AppText variant="detail" color="muted">
                {t('history.empty.message')}
              </AppText>
            </Card>
          )
        }
      </QueryState>
    </Column>
  );
}
