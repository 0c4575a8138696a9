/** Confirms switching all of an operator's products off, or back to following the provider. */
import type { Operator } from '@ramal/core/admin';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { FormDialog, showToast } from '../../components';

export interface OperatorSwitch {
  operator: Operator;
  direction: 'on' | 'off';
}

interface SwitchOperatorDialogProps extends OperatorSwitch {
  onClose(): void;
}

export function SwitchOperatorDialog({
  operator,
  direction,
  onClose,
}: SwitchOperatorDialogProps) {
  const { t } = useTranslation();
  const name = operator.operator_name;
  const isOn = direction === 'on';
  const update = useMutation({
    mutationFn: () =>
      services.products.switchOperator({
        body: { operator_name: name, available: isOn ? null : false },
      }),
    onSuccess() {
      showToast(
        t(isOn ? 'catalog.switchedOn' : 'catalog.switchedOff', { name }),
      );
      onClose();
    },
  });
  return (
    <FormDialog
      title={t(`catalog.operators.${direction}.title`, { name })}
      description={t(`catalog.operators.${direction}.description`)}
      submitLabel={t(`catalog.operators.${direction}.action`)}
      destructive={!isOn}
      isPending={update.isPending}
      error={update.error}
      onSubmit={update.mutate}
      onClose={onClose}
    />
  );
}
