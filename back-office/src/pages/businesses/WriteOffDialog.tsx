/** Writes off a business's debt, or a part of it. */
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { services } from '../../api';
import { AmountInput, MoneyDialog } from '../../components';
import { useAmountSchema, useFormatters } from '../../hooks';
import { ReasonInput, reasonSchema } from './ReasonInput';
import type { BusinessDialogProps } from './types';
import { useBalancePreview } from './useBalancePreview';

export function WriteOffDialog({ business, onClose }: BusinessDialogProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const previewBalance = useBalancePreview();
  const { id, name, credit_limit_minor } = business;
  const debtMinor = Math.max(-business.balance_minor, 0);
  const debtText = formatMoney(debtMinor);
  const amountSchema = useAmountSchema().refine(
    amountMinor => amountMinor <= debtMinor,
    t('businesses.writeOff.tooLarge', { amount: debtText }),
  );
  const form = useForm({
    resolver: zodResolver(
      z.object({ amount_minor: amountSchema, note: reasonSchema }),
    ),
    defaultValues: { amount_minor: debtText, note: '' },
  });
  const { errors } = form.formState;

  return (
    <MoneyDialog
      title={t('businesses.writeOff.title')}
      description={t('businesses.writeOff.description', {
        name,
        amount: debtText,
      })}
      form={form}
      getSummary={async ({ amount_minor }) => {
        const { details } = await previewBalance(id, amount_minor);
        return {
          details: [{ label: t('common.business'), value: name }, ...details],
          warning:
            credit_limit_minor > 0
              ? t('businesses.writeOff.creditWarning', {
                  amount: formatMoney(credit_limit_minor),
                })
              : undefined,
        };
      }}
      confirmLabel={t('businesses.writeOff.title')}
      destructive
      sendRequest={(values, confirmation) =>
        services.businessAdministration.writeOffDebt({
          params: { id },
          body: { ...values, ...confirmation },
        })
      }
      successMessage={t('businesses.writeOff.success')}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="amount_minor"
        render={({ field }) => (
          <AmountInput
            label={t('common.amount')}
            error={errors.amount_minor?.message}
            {...field}
          />
        )}
      />
      <ReasonInput
        isInvalid={Boolean(errors.note)}
        {...form.register('note')}
      />
    </MoneyDialog>
  );
}
