/** The card with every field that a transaction has. */

import {
  formatSaleTarget,
  getSaleEarnings,
  type Movement,
  type Sale,
} from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters } from '../../hooks';
import type { history } from '../../locales/en';
import type { CachedTransaction } from '../../services/queries/transactions';
import { Card, DetailRow } from '../common';

type FieldProps = {
  name: keyof typeof history.fields;
  /** A field without a value is left out. */
  value: string | null | undefined | false;
};

function Field({ name, value }: FieldProps) {
  const { t } = useTranslation();
  return value ? (
    <DetailRow
      label={t(`history.fields.${name}`)}
      value={value}
      testID={`field-${name}`}
    />
  ) : null;
}

function TargetField({ transaction }: { transaction: Sale | Movement }) {
  return (
    <Field
      name={transaction.input_type === 'phone' ? 'phone' : 'account'}
      value={formatSaleTarget(transaction)}
    />
  );
}

function SaleFields({ sale, isOwn }: { sale: Sale; isOwn: boolean }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { quantity, refunded_minor } = sale;
  const delivered = sale.delivered_quantity ?? 0;
  const hasSucceeded = sale.status === 'succeeded';
  return (
    <>
      <Field name="product" value={sale.product_name} />
      <TargetField transaction={sale} />
      <Field
        name="quantity"
        value={
          hasSucceeded && delivered !== quantity
            ? t('history.partOfQuantity', { delivered, quantity })
            : String(quantity)
        }
      />
      <Field
        name="unitValue"
        value={quantity > 1 && formatMoney(sale.amount_minor)}
      />
      <Field
        name={isOwn ? 'youPaid' : 'charged'}
        value={formatMoney(sale.charged_minor)}
      />
      <Field
        name="refunded"
        value={refunded_minor > 0 && formatMoney(refunded_minor)}
      />
      <Field
        name={isOwn ? 'youEarned' : 'earned'}
        value={hasSucceeded && formatMoney(getSaleEarnings(sale))}
      />
    </>
  );
}

function MovementFields({ movement }: { movement: Movement }) {
  return (
    <>
      <TargetField transaction={movement} />
      <Field
        name={movement.kind === 'transfer_in' ? 'from' : 'to'}
        value={movement.counterparty_name}
      />
      <Field
        name="slip"
        value={movement.type === 'deposit' && movement.reference}
      />
      <Field name="note" value={movement.note} />
    </>
  );
}

export function TransactionFields({
  transaction,
}: {
  transaction: CachedTransaction;
}) {
  const { formatMoney } = useFormatters();
  const account = useAccount();
  const isOwn = transaction.business_id === account.business_id;
  const isSale = transaction.type === 'sale';
  const isSoldByUser = isSale && transaction.user_id === account.id;
  const hasRefund = isSale && transaction.refunded_minor > 0;

  return (
    <Card gap="md">
      <Field name="business" value={!isOwn && transaction.business_name} />
      <Field name="operator" value={transaction.operator_name} />
      {isSale ? (
        <SaleFields sale={transaction} isOwn={isOwn} />
      ) : (
        <MovementFields movement={transaction} />
      )}
      <Field
        name={hasRefund ? 'balanceAfterCharge' : 'balanceAfter'}
        value={formatMoney(transaction.balance_after_minor)}
      />
      <Field
        name="providerReference"
        value={isSale && transaction.provider_ref}
      />
      <Field
        name={isSale ? 'soldBy' : 'madeBy'}
        value={
          isSoldByUser ? account.display_name : transaction.created_by_name
        }
      />
    </Card>
  );
}
