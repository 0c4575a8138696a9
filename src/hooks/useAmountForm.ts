import { zodResolver } from '@hookform/resolvers/zod';
import { getCurrencyUnitMinor, noteSchema } from '@ramal/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createAmountTextSchema } from '../utils/amountTextSchema';
import { useFormatters } from './useFormatters';
import { useFormDraft } from './useFormDraft';
import { useAccount } from './useSession';

interface AmountFormOptions {
  draft: { name: string; scope?: string };
  initialValues?: { amount_minor: number; note?: string };
  /** The sender's balance. An unknown one is left to the server. */
  maxAmountMinor?: number;
}

/** The amount and note of a transfer or a balance request, with a draft that survives a restart. */
export function useAmountForm({
  draft,
  initialValues,
  maxAmountMinor = Infinity,
}: AmountFormOptions) {
  const { t } = useTranslation();
  const { network } = useAccount();
  const { formatMoney } = useFormatters();
  const minAmountMinor = getCurrencyUnitMinor(network);

  const amountSchema = createAmountTextSchema(network, t)
    .refine(amountMinor => amountMinor >= minAmountMinor, {
      error: t('network.amountTooSmall', { min: formatMoney(minAmountMinor) }),
    })
    .refine(amountMinor => amountMinor <= maxAmountMinor, {
      error: () =>
        t('network.amountTooLarge', {
          available: formatMoney(Math.max(maxAmountMinor, 0)),
        }),
    });

  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      amount: initialValues ? formatMoney(initialValues.amount_minor) : '',
      note: initialValues?.note ?? '',
    },
    resolver: zodResolver(z.object({ amount: amountSchema, note: noteSchema })),
  });
  const { clearDraft, saveDraft } = useFormDraft(form, {
    ...draft,
    fields: ['amount', 'note'],
  });

  return {
    form,
    clearDraft,
    saveDraft,
    /** Undefined while the typed amount is invalid. */
    amountMinor: amountSchema.safeParse(form.watch('amount')).data,
  };
}

export type AmountForm = ReturnType<typeof useAmountForm>['form'];
