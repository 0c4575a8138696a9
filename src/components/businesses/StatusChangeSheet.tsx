/** Confirms the suspension, reactivation or removal of a business. */

import { hasErrorCode, type Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useServices } from '../../hooks';
import { useActionRestriction } from '../../hooks/useActionRestriction';
import { useBusinessMutation } from '../../hooks/useBusinesses';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { ConfirmSheet, useSnackbar } from '../common';

export type StatusChange = 'suspend' | 'reactivate' | 'remove';

type StatusChangeSheetProps = {
  business: Business;
  change: StatusChange;
  visible: boolean;
  onClose: () => void;
};

export function StatusChangeSheet({
  business,
  change,
  visible,
  onClose,
}: StatusChangeSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const restriction = useActionRestriction();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { id, name, parent_business_id: parentId } = business;

  const { mutate, isPending, error, reset } = useBusinessMutation(() =>
    change === 'remove'
      ? services.businesses.removeBusiness({ params: { id } })
      : services.businesses.updateBusiness({
          params: { id },
          body: { status: change === 'suspend' ? 'suspended' : 'active' },
        }),
  );

  function finishChange() {
    showSnackbar(t(`businesses.${change}.done`, { name }));
    if (change === 'remove') {
      deferAction(navigation.goBack);
    }
    onClose();
  }

  const hasBalanceToReclaim = hasErrorCode(error, 'has_balance');
  const confirmProps =
    hasBalanceToReclaim && parentId
      ? {
          confirmLabel: t('transfers.reclaim.title'),
          onConfirm() {
            deferAction(() =>
              navigation.navigate('Transfer', {
                businessId: id,
                parentId,
                direction: 'reclaim',
              }),
            );
            onClose();
          },
        }
      : {
          confirmLabel: t(`businesses.${change}.action`),
          onConfirm: () => mutate(undefined, { onSuccess: finishChange }),
          destructive: change !== 'reactivate',
        };

  return (
    <ConfirmSheet
      {...confirmProps}
      visible={visible}
      title={t(`businesses.${change}.title`, { name })}
      message={t(`businesses.${change}.message`)}
      loading={isPending}
      error={error ? describeError(error) : undefined}
      disabledReason={restriction}
      onClose={onClose}
      onHidden={() => {
        reset();
        runDeferredAction();
      }}
    />
  );
}
