/** The strip with a range's sales totals, which opens the full summary in a sheet. */

import type { TransactionRange, TransactionSummary } from '@ramal/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SIZES } from '../../config/theme';
import {
  useFormatters,
  useIsOnline,
  useLastSyncedText,
  useTransactionSummary,
} from '../../hooks';
import {
  AppText,
  Card,
  Column,
  DetailRow,
  Divider,
  Icon,
  Notice,
  Row,
  Sheet,
  Skeleton,
  Stat,
} from '../common';

type TillSummaryProps = { range: TransactionRange; rangeLabel: string };
type SummaryProps = { summary: TransactionSummary };

const STRIP_HEIGHT = 96;

function SalesTotals({ summary }: SummaryProps) {
  const { t } = useTranslation();
  const { formatMoney, formatCount } = useFormatters();
  return (
    <Row wrap justify="space-between">
      <Stat
        label={t('history.summary.saleCount')}
        value={formatCount(summary.sale_count)}
        valueVariant="section"
      />
      <Stat
        label={t('history.summary.sold')}
        value={formatMoney(summary.face_value_minor)}
        valueVariant="section"
      />
      <Stat
        label={t('history.summary.earned')}
        value={formatMoney(summary.earnings_minor)}
        valueVariant="section"
      />
    </Row>
  );
}

function BalanceBreakdown({ summary }: SummaryProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card gap="md" testID="balance-breakdown">
      <DetailRow
        label={t('history.summary.openingBalance')}
        value={formatMoney(summary.opening_balance_minor)}
      />
      {summary.lines.map(({ kind, amount_minor }) => (
        <DetailRow
          key={kind}
          label={t(`history.summary.lines.${kind}`)}
          value={formatMoney(amount_minor, { showSign: true })}
          valueColor={amount_minor > 0 ? 'success' : 'text'}
        />
      ))}
      <Divider />
      <DetailRow
        emphasized
        label={t('history.summary.closingBalance')}
        value={formatMoney(summary.closing_balance_minor)}
      />
    </Card>
  );
}

export function TillSummary({ range, rangeLabel }: TillSummaryProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const {
    data: summary,
    dataUpdatedAt,
    isEnabled,
    isError,
    refetch,
  } = useTransactionSummary(range);
  const lastSyncedText = useLastSyncedText(dataUpdatedAt);
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const title = `${t('history.summary.title')} · ${rangeLabel}`;

  if (!summary) {
    return isError ? (
      <Notice
        tone="neutral"
        message={t('history.summary.unavailable')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      // A preloaded tab has not started the request, and would animate while hidden.
      isEnabled && <Skeleton height={STRIP_HEIGHT} />
    );
  }

  // A saved summary can be older than the saved rows, so it shows its own time.
  const totals = (
    <>
      <SalesTotals summary={summary} />
      {(isError || !isOnline) && (
        <AppText variant="caption" color="muted">
          {lastSyncedText}
        </AppText>
      )}
    </>
  );

  return (
    <Column>
      <Card
        variant="panel"
        onPress={() => setIsOpen(true)}
        testID="summary-strip"
      >
        <Row>
          <Column fill>
            <AppText variant="label" color="primary">
              {title}
            </AppText>
          </Column>
          <Icon icon={ChevronRight} color="primary" size={SIZES.iconSmall} />
        </Row>
        {totals}
      </Card>
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Card variant="panel">{totals}</Card>
        {summary.pending_count > 0 && (
          <Notice
            tone="warning"
            message={t('history.summary.pending', {
              count: summary.pending_count,
              amount: formatMoney(summary.pending_charged_minor),
            })}
          />
        )}
        <BalanceBreakdown summary={summary} />
      </Sheet>
    </Column>
  );
}
