/** The body of the sale result, for each state of a sale. */

import {
  formatSaleTitle,
  getDeliveredFaceValue,
  getFailureMessage,
  getSaleStatusLabel,
  type Sale,
} from '@ramal/core';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useFormatters, useIsOnline, useLocale } from '../../hooks';
import { useShareReceipt } from '../../hooks/useShareReceipt';
import { useTextActions } from '../../hooks/useTextActions';
import {
  isFailed,
  isRecordedSale,
  type SaleAttempt,
} from '../../services/sales/saleOrder';
import { describeOrder, describeOutcome } from '../../utils/saleText';
import {
  Button,
  Card,
  DetailRow,
  IconButton,
  Notice,
  ResultHero,
  Row,
  Stat,
} from '../common';
import { OUTCOME_APPEARANCE } from './outcomeAppearance';
import { PinCodeCards } from './PinCodeCards';
import { BalanceRow, OrderRows, PaymentRows } from './SaleOutcomeRows';

type AttemptProps = { attempt: SaleAttempt };
type SaleProps = { sale: Sale };

export function SaleOutcome({ attempt }: AttemptProps) {
  if (attempt.status === 'succeeded') {
    return attempt.input_type === 'none' ? (
      <SoldPins sale={attempt} />
    ) : (
      <SentRecharge sale={attempt} />
    );
  }
  return isFailed(attempt) ? (
    <FailedSale attempt={attempt} />
  ) : (
    <PendingSale attempt={attempt} />
  );
}

function SentRecharge({ sale }: SaleProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatters = useFormatters();
  const { copyText } = useTextActions();
  const shareReceipt = useShareReceipt();
  return (
    <>
      <OutcomeHero
        attempt={sale}
        subtitle={describeOrder(sale, t, formatters)}
      />
      <Card variant="panel">
        <Row wrap justify="space-between">
          <Stat
            label={t('sale.reference')}
            value={sale.reference}
            valueVariant="title"
            testID="sale-reference"
          />
          <Row gap="sm">
            <IconButton
              icon={Copy}
              label={t('sale.result.copyReference')}
              onPress={() => copyText(sale.reference)}
            />
            <IconButton
              icon={Share2}
              label={t('sale.result.shareReceipt')}
              onPress={() => shareReceipt(sale)}
            />
          </Row>
        </Row>
      </Card>
      <Card>
        <DetailRow
          label={t('sale.product')}
          value={formatSaleTitle(sale, locale)}
        />
        <DetailRow
          label={t('sale.date')}
          value={formatters.formatDateTime(sale.created_at)}
        />
        <PaymentRows sale={sale} />
      </Card>
    </>
  );
}

function SoldPins({ sale }: SaleProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const shareReceipt = useShareReceipt();
  const undeliveredCount = sale.quantity - (sale.delivered_quantity ?? 0);
  return (
    <>
      <OutcomeHero
        attempt={sale}
        subtitle={t('sale.result.pinSubtitle', {
          operator: sale.operator_name,
          amount: formatMoney(sale.amount_minor),
          reference: sale.reference,
        })}
      />
      {undeliveredCount > 0 && (
        <Notice
          tone="warning"
          icon={Undo2}
          message={t('sale.result.partlyRefunded', {
            count: undeliveredCount,
            amount: formatMoney(sale.refunded_minor),
          })}
        />
      )}
      <PinCodeCards sale={sale} />
      <Card variant="panel">
        {sale.quantity > 1 && (
          <DetailRow
            label={t('sale.customerPays')}
            value={formatMoney(getDeliveredFaceValue(sale))}
          />
        )}
        <PaymentRows sale={sale} />
      </Card>
      <Button
        variant="link"
        icon={Share2}
        label={t('sale.result.shareReceipt')}
        onPress={() => shareReceipt(sale)}
      />
    </>
  );
}

function PendingSale({ attempt }: AttemptProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatMoney, formatTime } = useFormatters();
  const inDoubtSubtitle = t(
    useIsOnline()
      ? 'sale.result.inDoubtSubtitle'
      : 'sale.result.inDoubtOfflineSubtitle',
  );
  const isRecorded = isRecordedSale(attempt);
  return (
    <>
      <OutcomeHero
        attempt={attempt}
        subtitle={
          isRecorded ? t('sale.result.pendingSubtitle') : inDoubtSubtitle
        }
      />
      <Notice
        message={
          isRecorded
            ? t('sale.result.pendingNotice', {
                amount: formatMoney(attempt.charged_minor),
              })
            : t('sale.result.inDoubtNotice')
        }
      />
      <Card>
        <DetailRow
          label={t('sale.result.status')}
          value={getSaleStatusLabel('pending', locale)}
          valueColor="warning"
        />
        <OrderRows attempt={attempt} />
        <DetailRow
          label={t('sale.result.sent')}
          value={formatTime(attempt.created_at)}
        />
      </Card>
    </>
  );
}

function FailedSale({ attempt }: AttemptProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatMoney } = useFormatters();
  const [subtitle, balanceNote] = isRecordedSale(attempt)
    ? [
        getFailureMessage(
          attempt.failure_reason ?? 'operator_unavailable',
          locale,
        ),
        t('sale.result.refunded', {
          amount: formatMoney(attempt.refunded_minor),
        }),
      ]
    : [t('sale.result.voidedSubtitle'), t('sale.result.notCharged')];
  return (
    <>
      <OutcomeHero attempt={attempt} subtitle={subtitle} />
      <Notice
        tone="success"
        icon={isRecordedSale(attempt) ? Undo2 : undefined}
        message={balanceNote}
      />
      <Card>
        <OrderRows attempt={attempt} />
        <BalanceRow />
      </Card>
    </>
  );
}

function OutcomeHero({
  attempt,
  subtitle,
}: AttemptProps & { subtitle: string }) {
  const { t } = useTranslation();
  return (
    <ResultHero
      {...OUTCOME_APPEARANCE[attempt.status]}
      title={describeOutcome(attempt, t)}
      subtitle={subtitle}
    />
  );
}
