/** The sheets that approve, reject and cancel a balance request. */

import { MAX_NOTE_LENGTH, type BalanceRequest } from '@ramal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useErrorMessage, useFormatters, useServices } from '../../hooks';
import { useOfflineRestriction } from '../../hooks/useActionRestriction';
import { useRequestMutation } from '../../hooks/useBalanceRequests';
import { useParentBalance } from '../../hooks/useBusinesses';
import { useTransferTracker } from '../../hooks/useTransferTracker';
import { ConfirmSheet, TextField, useSnackbar } from '../common';
import { PinSheet } from '../network';
import { BalanceChangeRows } from '../transfers';

type DecisionSheetProps = {
  request: BalanceRequest;
  visible: boolean;
  onClose: () => void;
};

export function ApprovalSheet({
  request,
  visible,
  onClose,
}: DecisionSheetProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const showSnackbar = useSnackbar();
  const tracker = useTransferTracker();
  const parentBalanceMinor = useParentBalance(request.distributor_id);
  const amount = formatMoney(request.amount_minor);

  async function approveRequest(pin: string) {
    const result = await tracker.submitOrder(
      {
        kind: 'approval',
        client_request_id: createUuid(),
        balance_request_id: request.id,
        parent_business_id: request.distributor_id,
        business_id: request.business_id,
        business_name: request.business_name,
        amount_minor: request.amount_minor,
      },
      pin,
    );
    onClose();
    if (result) {
      showSnackbar(
        t('requests.approve.done', { amount, name: request.business_name }),
      );
    }
  }

  return (
    <PinSheet
      visible={visible}
      title={t('requests.approve.title', { amount })}
      onSubmit={approveRequest}
      onClose={onClose}
    >
      <BalanceChangeRows
        parent={{
          name: request.distributor_name,
          balanceMinor: parentBalanceMinor,
        }}
        child={{
          name: request.business_name,
          balanceMinor: request.business_balance_minor ?? undefined,
        }}
        childChangeMinor={request.amount_minor}
      />
    </PinSheet>
  );
}

/** The ConfirmSheet props of a decision that moves no balance. */
function useDecisionProps(
  sendDecision: () => Promise<BalanceRequest>,
  doneMessage: string,
  onClose: () => void,
) {
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const { mutate, isPending, error, reset } = useRequestMutation(sendDecision);

  function finishDecision() {
    onClose();
    showSnackbar(doneMessage);
  }

  return {
    destructive: true,
    loading: isPending,
    error: error ? describeError(error) : undefined,
    disabledReason: useOfflineRestriction(),
    onConfirm: () => mutate(undefined, { onSuccess: finishDecision }),
    onClose,
    onHidden: reset,
  };
}

export function RejectionSheet({
  request,
  visible,
  onClose,
}: DecisionSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { formatMoney } = useFormatters();
  const [reason, setReason] = useState('');
  const decisionProps = useDecisionProps(
    () =>
      services.balanceRequests.rejectBalanceRequest({
        params: { id: request.id },
        body: { reason },
      }),
    t('requests.reject.done'),
    onClose,
  );
  return (
    <ConfirmSheet
      {...decisionProps}
      visible={visible}
      title={t('requests.reject.title')}
      message={t('requests.reject.message', {
        name: request.business_name,
        amount: formatMoney(request.amount_minor),
      })}
      confirmLabel={t('requests.reject.action')}
    >
      <TextField
        label={t('requests.reject.reason')}
        hint={t('transfers.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmSheet>
  );
}

export function CancellationSheet({
  request,
  visible,
  onClose,
}: DecisionSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { formatMoney } = useFormatters();
  const decisionProps = useDecisionProps(
    () =>
      services.balanceRequests.cancelBalanceRequest({
        params: { id: request.id },
      }),
    t('requests.cancel.done'),
    onClose,
  );
  return (
    <ConfirmSheet
      {...decisionProps}
      visible={visible}
      title={t('requests.cancel.title')}
      message={t('requests.cancel.message', {
        name: request.distributor_name,
        amount: formatMoney(request.amount_minor),
      })}
      confirmLabel={t('requests.cancel.action')}
    />
  );
}
