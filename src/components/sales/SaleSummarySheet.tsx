/** The last check before a sale, with the number large enough to read back to the customer. */

import { formatSaleTarget, type WalletFunds } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useFormatters, useNow } from '../../hooks';
import type { Checkout } from '../../hooks/useSaleCheckout';
import { useTrackedSales } from '../../hooks/useSaleTracker';
import { useCachedTransactions } from '../../hooks/useTransactions';
import {
  findRepeatedSale,
  isSettled,
  type SaleAttempt,
  type SaleOrder,
} from '../../services/sales/saleOrder';
import {
  AppText,
  Card,
  Column,
  ConfirmSheet,
  DisplayText,
  Notice,
} from '../common';
import { PriceRows } from './PriceRows';

type SaleSummarySheetProps = {
  checkout: Checkout | null;
  funds: WalletFunds | undefined;
  disabledReason: string | undefined;
  onConfirm: () => void;
  onClose: () => void;
  onHidden: () => void;
};

export function SaleSummarySheet({
  checkout,
  funds,
  ...sheetProps
}: SaleSummarySheetProps) {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeTime } = useFormatters();
  const describeError = useErrorMessage();
  const now = useNow();
  // History adds the sales made on the business's other phones.
  const knownSales = [
    ...useTrackedSales().map(({ attempt }) => attempt),
    ...(useCachedTransactions()?.filter(
      transaction => transaction.type === 'sale',
    ) ?? []),
  ];
  const { phase, order, previousChargedMinor, error } = checkout ?? {};
  const repeatedSale = order && findRepeatedSale(order, knownSales, now);
  const totalMinor = order ? order.amount_minor * order.quantity : 0;

  function getConfirmLabel(): string {
    if (phase === 'sending') {
      return t('sale.summary.sending');
    }
    if (previousChargedMinor !== undefined) {
      return t('sale.summary.sellAtNewPrice');
    }
    return t(repeatedSale ? 'sale.summary.sellAgain' : 'sale.summary.sell', {
      amount: formatMoney(totalMinor),
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      visible={phase === 'reviewing' || phase === 'sending'}
      title={t('sale.summary.title')}
      confirmLabel={getConfirmLabel()}
      loading={phase === 'sending'}
      error={
        error
          ? t('sale.summary.refused', { reason: describeError(error) })
          : undefined
      }
    >
      {order && (
        <>
          <OrderPanel order={order} />
          {previousChargedMinor !== undefined && (
            <Notice
              tone="warning"
              message={t('sale.summary.priceChanged', {
                current: formatMoney(order.charged_minor),
                previous: formatMoney(previousChargedMinor),
              })}
            />
          )}
          {repeatedSale && (
            <Notice
              tone="warning"
              message={t(getRepeatWarningKey(order, repeatedSale), {
                relativeTime: formatRelativeTime(repeatedSale.created_at, now),
              })}
            />
          )}
          <Column gap="sm">
            <PriceRows
              price={{
                chargedMinor: order.charged_minor,
                earnedMinor: totalMinor - order.charged_minor,
              }}
              funds={funds}
            />
          </Column>
        </>
      )}
    </ConfirmSheet>
  );
}

function getRepeatWarningKey(order: SaleOrder, repeatedSale: SaleAttempt) {
  if (!isSettled(repeatedSale)) {
    return 'sale.summary.repeatPending';
  }
  return order.quantity === repeatedSale.quantity
    ? 'sale.summary.repeatSold'
    : 'sale.summary.repeatProduct';
}

function OrderPanel({ order }: { order: SaleOrder }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card variant="panel" align="center" gap="xs">
      <AppText variant="caption" color="muted" align="center">
        {order.operator_name} · {order.product_name}
      </AppText>
      <DisplayText>
        {formatSaleTarget(order) ??
          t('sale.pinCount', { count: order.quantity })}
      </DisplayText>
      <AppText variant="title">
        {formatMoney(order.amount_minor * order.quantity)}
      </AppText>
    </Card>
  );
}
