import { parseAmount, type CurrencySettings } from '@ramal/core';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Parses an amount as typed into minor units. Its error messages are for the user. */
export function createAmountTextSchema(
  currency: CurrencySettings,
  t: TFunction,
) {
  return z.string().transform((text, context) => {
    const amount = parseAmount(text, currency);
    if (amount.ok) {
      return amount.amountMinor;
    }
    context.addIssue(t(`common.amountErrors.${amount.error}`));
    return z.NEVER;
  });
}
