/** The buttons of an open request: cancel for its sender, reject and approve for its recipient. */

import type { BalanceRequest } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters, useWallet } from '../../hooks';
import {
  useOfflineRestriction,
  useTransferRestriction,
} from '../../hooks/useActionRestriction';
import { AppText, Button, Grid } from '../common';

export type RequestAction = 'approve' | 'reject' | 'cancel';

type RequestActionsProps = {
  request: BalanceRequest;
  onAction: (action: RequestAction) => void;
};

function useApprovalRestriction(request: BalanceRequest): string | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const transferRestriction = useTransferRestriction(request.business_id);
  const wallet = useWallet().data;
  if (
    !transferRestriction &&
    wallet &&
    wallet.balance_minor < request.amount_minor
  ) {
    return t('network.amountTooLarge', {
      available: formatMoney(Math.max(wallet.balance_minor, 0)),
    });
  }
  return transferRestriction;
}

export function RequestActions({ request, onAction }: RequestActionsProps) {
  const { t } = useTranslation();
  const isOwnRequest = useAccount().business_id === request.business_id;
  const offlineRestriction = useOfflineRestriction();
  const approvalRestriction = useApprovalRestriction(request);

  if (isOwnRequest) {
    return (
      <Button
        compact
        variant="outline"
        label={t('requests.cancel.action')}
        disabledReason={offlineRestriction}
        onPress={() => onAction('cancel')}
      />
    );
  }
  return (
    <>
      <Grid columnCount={2} gap="md">
        <Button
          compact
          variant="outline"
          label={t('requests.reject.action')}
          disabled={offlineRestriction !== undefined}
          onPress={() => onAction('reject')}
        />
        <Button
          compact
          label={t('requests.approve.action')}
          disabled={approvalRestriction !== undefined}
          onPress={() => onAction('approve')}
        />
      </Grid>
      {approvalRestriction !== undefined && (
        <AppText variant="caption" color="muted" align="center">
          {approvalRestriction}
        </AppText>
      )}
    </>
  );
}
