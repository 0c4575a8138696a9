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
import type { TransferDirection } from '../../services/network/transferTracker';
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
  const parentBalanceMinor = useParentBalance(parentId);
  const isReclaim = direction === 'reclaim';
  const voidedOrders = resolutions
    .filter(({ result }) => !result)
    .map(resolution => resolution.order);
  // The form resumes an order that is in doubt or was voided, but never a completed one.
  const [order, setOrder] = useState(() =>
    [...inDoubtOrders, ...voidedOrders].find(({ kind }) => kind === direction),
  );
  const [isPinSheetVisible, setIsPinSheetVisible] = useState(false);
  const [transfer, setTransfer] = useState<Transfer>();

  const { form, clearDraft, saveDraft, amountMinor } = useAmountForm({
    draft: { name: direction, scope: business.id },
    initialValues: order,
    maxAmountMinor: isReclaim ? business.balance_minor : parentBalanceMinor,
  });

  const resolvedTransfer = resolutions.find(
    resolution =>
      resolution.order.client_request_id === order?.client_request_id,
  )?.result?.transfer;
  if (resolvedTransfer && !transfer) {
    setTransfer(resolvedTransfer);
  }

  const reviewOrder = form.handleSubmit(({ amount, note }) => {
    setOrder({
      kind: direction,
      client_request_id: createUuid(),
      parent_business_id: parentId,
      business_id: business.id,
      business_name: business.name,
      amount_minor: amount,
      note,
    });
    setIsPinSheetVisible(true);
  });

  async function submitOrder(pin: string) {
    if (!order) {
      return;
    }
    // Cleared first, so that a restart never offers to repeat an order that was sent.
    await clearDraft();
    try {
      const result = await tracker.submitOrder(order, pin);
      setTransfer(result?.transfer);
      setIsPinSheetVisible(false);
    } catch (error) {
      saveDraft();
      throw error;
    }
  }

  function renderBalanceRows(changeMinor = 0) {
    return (
      <BalanceChangeRows
        parent={{
          name: business.parent_name ?? '',
          balanceMinor: parentBalanceMinor,
        }}
        child={{ name: business.name, balanceMinor: business.balance_minor }}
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
          summary={renderBalanceRows(isLocked ? 0 : amountMinor)}
          footer={
            <Button
              label={t('common.continue')}
              disabledReason={restriction}
              onPress={reviewOrder}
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
        visible={isPinSheetVisible}
        title={t(`transfers.${direction}.sheetTitle`, {
          amount: formatMoney(order?.amount_minor ?? 0),
        })}
        onSubmit={submitOrder}
        onClose={() => setIsPinSheetVisible(false)}
      >
        {renderBalanceRows(order?.amount_minor)}
      </PinSheet>
    </>
  );
}
