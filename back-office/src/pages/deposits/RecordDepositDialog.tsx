/** Records a bank deposit, after showing the balance that it will leave. */
import { zodResolver } from '@hookform/resolvers/zod';
import { TextInput } from '@mantine/core';
import { createDepositBodySchema } from '@ramal/core/admin';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { AmountInput, BusinessSelect, MoneyDialog } from '../../components';
import { useAmountSchema } from '../../hooks';
import { useBalancePreview } from '../businesses/useBalancePreview';

const fieldsSchema = createDepositBodySchema.pick({
  business_id: true,
  reference: true,
});

interface RecordDepositDialogProps {
  businessId?: string;
  onClose(): void;
}

export function RecordDepositDialog({
  businessId = '',
  onClose,
}: RecordDepositDialogProps) {
  const { t } = useTranslation();
  const previewBalance = useBalancePreview();
  const form = useForm({
    resolver: zodResolver(
      fieldsSchema.extend({ amount_minor: useAmountSchema() }),
    ),
    defaultValues: { business_id: businessId, amount_minor: '', reference: '' },
  });
  const { errors } = form.formState;

  return (
    <MoneyDialog
      title={t('deposits.record')}
      form={form}
      getSummary={async ({ business_id, amount_minor, reference }) => {
        const { business, details } = await previewBalance(
          business_id,
          amount_minor,
        );
        return {
          details: [
            { label: t('businesses.distributor'), value: business.name },
            { label: t('deposits.slip'), value: reference },
            ...details,
          ],
        };
      }}
      confirmLabel={t('deposits.record')}
      sendRequest={(values, confirmation) =>
        services.funding.createDeposit({ body: { ...values, ...confirmation } })
      }
      successMessage={t('deposits.recorded')}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="business_id"
        render={({ field }) => (
          <BusinessSelect
            label={t('businesses.distributor')}
            distributorsOnly
            data-autofocus={businessId ? undefined : true}
            error={errors.business_id && t('businesses.chooseDistributor')}
            {...field}
          />
        )}
      />
      <Controller
        control={form.control}
        name="amount_minor"
        render={({ field }) => (
          <AmountInput
            label={t('common.amount')}
            data-autofocus
            error={errors.amount_minor?.message}
            {...field}
          />
        )}
      />
      <TextInput
        label={t('deposits.slip')}
        description={t('deposits.slipHint')}
        autoComplete="off"
        error={errors.reference && t('deposits.invalidSlip')}
        {...form.register('reference')}
      />
    </MoneyDialog>
  );
}
