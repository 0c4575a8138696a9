/** Dialogs for the credit that a distributor may give, and for a business's own credit limit. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { services } from '../../api';
import {
  AmountInput,
  FormDialog,
  MoneyDialog,
  showToast,
} from '../../components';
import { useAmountSchema, useFormatters } from '../../hooks';
import type { BusinessDialogProps } from './types';

function useCreditForm(currentMinor: number) {
  const { formatMoney } = useFormatters();
  const form = useForm({
    resolver: zodResolver(
      z.object({ amountMinor: useAmountSchema({ allowZero: true }) }),
    ),
    defaultValues: { amountMinor: formatMoney(currentMinor) },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'amountMinor',
  });
  return { form, inputProps: { ...field, error: fieldState.error?.message } };
}

export function AllowanceDialog({ business, onClose }: BusinessDialogProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { form, inputProps } = useCreditForm(business.credit_allowance_minor);
  const update = useMutation({
    mutationFn: (amountMinor: number) =>
      services.businesses.updateBusiness({
        params: { id: business.id },
        body: { credit_allowance_minor: amountMinor },
      }),
    onSuccess() {
      showToast(t('businesses.edit.success'));
      onClose();
    },
  });

  return (
    <FormDialog
      title={t('businesses.setAllowance.title')}
      description={t('businesses.allowanceHint')}
      submitLabel={t('common.save')}
      isDirty={form.formState.isDirty}
      isPending={update.isPending}
      error={update.error}
      onSubmit={form.handleSubmit(({ amountMinor }) =>
        update.mutate(amountMinor),
      )}
      onClose={onClose}
    >
      <AmountInput
        label={t('businesses.allowance')}
        description={t('businesses.allowanceEditHint', {
          amount: formatMoney(business.credit_used_minor),
        })}
        data-autofocus
        {...inputProps}
      />
    </FormDialog>
  );
}

export function CreditLimitDialog({ business, onClose }: BusinessDialogProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { form, inputProps } = useCreditForm(business.credit_limit_minor);

  return (
    <MoneyDialog
      title={t('businesses.setCreditLimit.title')}
      description={t('businesses.setCreditLimit.description', {
        name: business.name,
      })}
      form={form}
      getSummary={({ amountMinor }) => ({
        details: [
          { label: t('common.business'), value: business.name },
          {
            label: t('businesses.setCreditLimit.current'),
            value: formatMoney(business.credit_limit_minor),
          },
          {
            label: t('businesses.setCreditLimit.next'),
            value: formatMoney(amountMinor),
            emphasized: true,
          },
        ],
      })}
      confirmLabel={t('common.save')}
      sendRequest={({ amountMinor }, { pin }) =>
        services.businesses.updateBusiness({
          params: { id: business.id },
          body: { credit_limit_minor: amountMinor, pin },
        })
      }
      successMessage={t('businesses.edit.success')}
      onClose={onClose}
    >
      <AmountInput
        label={t('businesses.creditLimit')}
        data-autofocus
        {...inputProps}
      />
    </MoneyDialog>
  );
}
