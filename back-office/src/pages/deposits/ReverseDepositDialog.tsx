/** Reverses a deposit, with a warning when that leaves a debt. */
import { zodResolver } from '@hookform/resolvers/zod';
import type { Deposit } from '@ramal/core/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { services } from '../../api';
import { MoneyDialog } from '../../components';
import { useFormatters } from '../../hooks';
import { ReasonInput, reasonSchema } from '../businesses/ReasonInput';
import { useBalancePreview } from '../businesses/useBalancePreview';

const formSchema = z.object({ note: reasonSchema });

interface ReverseDepositDialogProps {
  deposit: Deposit;
  onClose(): void;
}

export function ReverseDepositDialog({
  deposit,
  onClose,
}: ReverseDepositDialogProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const previewBalance = useBalancePreview();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  const { id, business_name: name, reference, amount_minor } = deposit;

  async function getSummary() {
    const { details, balanceAfterMinor } = await previewBalance(
      deposit.business_id,
      -amount_minor,
    );
    return {
      details: [
        { label: t('businesses.distributor'), value: name },
        { label: t('deposits.slip'), value: reference },
        ...details,
      ],
      warning:
        balanceAfterMinor < 0
          ? t('deposits.debtWarning', {
              name,
              amount: formatMoney(-balanceAfterMinor),
            })
          : undefined,
    };
  }

  return (
    <MoneyDialog
      title={t('deposits.reverseTitle')}
      description={t('deposits.reverseDescription', {
        name,
        reference,
        amount: formatMoney(amount_minor),
      })}
      form={form}
      getSummary={getSummary}
      confirmLabel={t('deposits.reverseTitle')}
      destructive
      sendRequest={(values, confirmation) =>
        services.deposits.reverseDeposit({
          params: { id },
          body: { ...values, ...confirmation },
        })
      }
      successMessage={t('deposits.reversed')}
      onClose={onClose}
    >
      <ReasonInput
        isInvalid={Boolean(form.formState.errors.note)}
        {...form.register('note')}
      />
    </MoneyDialog>
  );
}
