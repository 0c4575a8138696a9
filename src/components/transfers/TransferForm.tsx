/** Moves balance between a business and its parent: the form, the PIN and the result. */

import type { Business, Transfer } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useFormatters } from '../../hooks';
import { useTransferRestriction } from '../../hooks/useActionRestriction';
import { useAmountForm } from '../../hooks/useAmountForm';
import { useParentBalance } from '../../hooks/useBusinesses';
import {
  useTrackedTransfers,
  useTransferTracker,
} from '../../hooks/useTransferTracker';
import type {
  TransferDirection,
  TransferOrder,
} from '../../services/network/transferTracker';
import { OfflineBanner } from '../app';
import { Button, Screen, ScreenHeader } from '../common';
import { AmountNoteFields, PinSheet } from '../network';
import { BalanceChangeRows } from './BalanceChangeRows';
import { TransferNotices } from './TransferNotices';
import { TransferResult } from './TransferResult';

type TransferFormProps = {
  business: Business;
  parentId: string;
  direction: TransferDirection;
};

/** Fixed when the PIN sheet opens, so that the order's own live update cannot change the summary. */
type Review = {
  order: TransferOrder;
  parentBalanceMinor: number | undefined;
  childBalanceMinor: number;
};

export function TransferForm({
  business,
  parentId,
  direction,
}: TransferFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const tracker = useTransferTracker();
  const { inDoubtOrders, resolutions } = useTrackedTransfers(business.id);
  const restriction = useTransferRestriction(business.id);
  const balances = {
    parentBalanceMinor: useParentBalance(parentId),
    childBalanceMinor: business.balance_minor,
  };
  const [review, setReview] = useState<Review | null>(null);
  const [transfer, setTransfer] = useState<Transfer>();
  const isReclaim = direction === 'reclaim';

  const { form, clearDraft, amountMinor } = useAmountForm({
    draft: { name: direction, scope: business.id },
    // After a restart the locked form shows the order that is in doubt.
    initialValues: inDoubtOrders.find(order => order.kind === direction),
    maxAmountMinor: isReclaim
      ? balances.childBalanceMinor
      : balances.parentBalanceMinor,
  });

  const resolvedTransfer = resolutions.find(
    ({ order }) => order.kind === direction,
  )?.result?.transfer;
  if (resolvedTransfer && !transfer) {
    setTransfer(resolvedTransfer);
  }

  const startReview = form.handleSubmit(({ amount, note }) =>
    setReview({
      ...balances,
      order: {
        kind: direction,
        client_request_id: createUuid(),
        parent_business_id: parentId,
        business_id: business.id,
        business_name: business.name,
        amount_minor: amount,
        note,
      },
    }),
  );

  async function submitOrder(pin: string) {
    if (review) {
      // Cleared first, so that a restart never offers to repeat an order that was sent.
      await clearDraft();
      const result = await tracker.submitOrder(review.order, pin);
      setTransfer(result?.transfer);
      setReview(null);
    }
  }

  function renderBalanceRows(
    { parentBalanceMinor, childBalanceMinor }: typeof balances,
    changeMinor = 0,
  ) {
    return (
      <BalanceChangeRows
        parent={{
          name: business.parent_name ?? '',
          balanceMinor: parentBalanceMinor,
        }}
        child={{ name: business.name, balanceMinor: childBalanceMinor }}
        childChangeMinor={isReclaim ? -changeMinor : changeMinor}
      />
    );
  }

  const isLocked = inDoubtOrders.length > 0;
  const wholeBalancePreset = {
    amountMinor: business.balance_minor,
    label: t('transfers.wholeBalance', {
      amount: formatMoney(business.balance_minor),
    }),
  };
  const reclaimPresets = business.balance_minor > 0 ? [wholeBalancePreset] : [];

  return (
    <>
      {transfer ? (
        <TransferResult business={business} transfer={transfer} />
      ) : (
        <Screen
          header={
            <ScreenHeader
              title={t(`transfers.${direction}.title`)}
              subtitle={t(`transfers.${direction}.subtitle`, {
                name: business.name,
              })}
              onBack={navigation.goBack}
            />
          }
          summary={renderBalanceRows(balances, isLocked ? 0 : amountMinor)}
          footer={
            <Button
              label={t('common.continue')}
              disabledReason={restriction}
              onPress={startReview}
            />
          }
          testID="transfer-form"
        >
          <OfflineBanner variant="form" />
          <TransferNotices businessId={business.id} />
          <AmountNoteFields
            form={form}
            presets={isReclaim ? reclaimPresets : undefined}
            noteHint={t('transfers.noteHint')}
            readOnly={isLocked}
          />
        </Screen>
      )}
      <PinSheet
        visible={review !== null}
        title={t(`transfers.${direction}.sheetTitle`, {
          amount: formatMoney(review?.order.amount_minor ?? 0),
        })}
        onSubmit={submitOrder}
        onClose={() => setReview(null)}
      >
        {review && renderBalanceRows(review, review.order.amount_minor)}
      </PinSheet>
    </>
  );
}
