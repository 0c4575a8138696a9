/** Charges, refunds or writes off a discrepancy, after showing the shop's resulting balance. */
import { zodResolver } from '@hookform/resolvers/zod';
import { Radio, Stack, TextInput } from '@mantine/core';
import { MAX_NOTE_LENGTH } from '@ramal/core';
import {
  listApplicableResolutions,
  resolveDiscrepancyBodySchema,
  type Discrepancy,
  type Resolution,
} from '@ramal/core/admin';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { MoneyDialog } from '../../components';
import { useFormatters } from '../../hooks';
import { useBalancePreview } from '../businesses/useBalancePreview';

interface ResolveDiscrepancyDialogProps {
  discrepancy: Discrepancy;
  onClose(): void;
}

const BALANCE_SIGNS: Record<Resolution, number> = {
  charge: -1,
  refund: 1,
  write_off: 0,
};
const formSchema = resolveDiscrepancyBodySchema.pick({
  resolution: true,
  note: true,
});

export function ResolveDiscrepancyDialog({
  discrepancy,
  onClose,
}: ResolveDiscrepancyDialogProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const previewBalance = useBalancePreview();
  const resolutions = listApplicableResolutions(discrepancy);
  const amount = formatMoney(discrepancy.amount_minor);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { resolution: resolutions[0], note: '' },
  });

  async function getSummary({
    resolution,
    note,
  }: {
    resolution: Resolution;
    note: string;
  }) {
    const changeMinor = BALANCE_SIGNS[resolution] * discrepancy.amount_minor;
    const { business, balanceAfterMinor, details } = await previewBalance(
      discrepancy.business_id,
      changeMinor,
    );
    return {
      details: [
        { label: t('discrepancies.sale'), value: discrepancy.reference },
        { label: t('common.business'), value: business.name },
        {
          label: t('discrepancies.resolution'),
          value: t(`discrepancies.resolutions.${resolution}.action`, {
            amount,
          }),
        },
        { label: t('common.note'), value: note || null },
        ...(changeMinor === 0 ? [] : details),
      ],
      warning:
        changeMinor < 0 && balanceAfterMinor < 0
          ? t('discrepancies.debtWarning')
          : undefined,
    };
  }

  return (
    <MoneyDialog
      title={t('discrepancies.resolveTitle', {
        reference: discrepancy.reference,
      })}
      description={t(`discrepancies.kinds.${discrepancy.kind}.explanation`)}
      form={form}
      getSummary={getSummary}
      confirmLabel={t('discrepancies.resolve')}
      successMessage={t('discrepancies.resolvedMessage')}
      sendRequest={(values, confirmation) =>
        services.discrepancies.resolveDiscrepancy({
          params: { id: discrepancy.id },
          body: { ...values, ...confirmation },
        })
      }
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="resolution"
        render={({ field }) => (
          <Radio.Group
            label={t('discrepancies.resolution')}
            description={t('discrepancies.finalHint')}
            value={field.value}
            onChange={field.onChange}
          >
            <Stack gap="sm" my="xs">
              {resolutions.map(resolution => (
                <Radio
                  key={resolution}
                  value={resolution}
                  data-autofocus
                  label={t(`discrepancies.resolutions.${resolution}.action`, {
                    amount,
                  })}
                  description={t(
                    `discrepancies.resolutions.${resolution}.effect`,
                    { name: discrepancy.business_name },
                  )}
                />
              ))}
            </Stack>
          </Radio.Group>
        )}
      />
      <TextInput
        label={t('common.note')}
        description={t('discrepancies.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        error={form.formState.errors.note && t('uploads.problems.text_invalid')}
        {...form.register('note')}
      />
    </MoneyDialog>
  );
}
