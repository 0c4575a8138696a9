import { parseAmount } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from './useAccount';

/** A form schema from the text of an AmountInput to minor units, with translated errors. */
export function useAmountSchema({ allowZero = false } = {}) {
  const { t } = useTranslation();
  const { network } = useAccount();
  return z
    .string()
    .transform((text, context) => {
      const result = parseAmount(text, network);
      if (!result.ok) {
        context.addIssue(t(`common.amountErrors.${result.error}`));
        return z.NEVER;
      }
      return result.amountMinor;
    })
    .pipe(z.int().min(allowZero ? 0 : 1, t('common.amountErrors.amount_zero')));
}
