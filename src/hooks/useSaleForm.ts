import {
  getErrorMessage,
  MAX_ACCOUNT_NUMBER_LENGTH,
  type Product,
  type ValidSaleInput,
} from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  validateSaleForm,
  type SaleFormError,
  type SaleFormValues,
} from '../utils/saleForm';
import { useFormatters } from './useFormatters';
import { useFormDraft } from './useFormDraft';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';
import { useAccount } from './useSession';

/** An older draft belongs to a customer who has left. */
const DRAFT_MAX_AGE_MS = 15 * 60_000;

export type SaleFormApi = UseFormReturn<
  SaleFormValues,
  unknown,
  ValidSaleInput
>;

/** Formats `12 digits` or `8 to 12 digits`; undefined if the product sets no length. */
export function describeAccountLength(
  product: Product,
  t: TFunction,
): string | undefined {
  if (
    product.account_min_length === null &&
    product.account_max_length === null
  ) {
    return undefined;
  }
  const min = product.account_min_length ?? 1;
  const max = product.account_max_length ?? MAX_ACCOUNT_NUMBER_LENGTH;
  return t(
    min === max ? 'sale.form.accountLength' : 'sale.form.accountLengthRange',
    { min, max },
  );
}

/** The sale form's state and validation, with a draft that survives a restart. */
export function useSaleForm(
  product: Product,
  prefill?: Partial<ValidSaleInput>,
) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { network } = useAccount();
  const { isOnline } = useRuntime();
  const { formatMoney } = useFormatters();

  function describeError(
    error: SaleFormError,
    { target }: SaleFormValues,
  ): string {
    switch (error) {
      case 'amount_required':
      case 'amount_invalid':
      case 'amount_fraction':
      case 'amount_too_large':
        return t(`common.amountErrors.${error}`);
      case 'amount_fixed':
        return getErrorMessage('invalid_amount', locale);
      case 'quantity_invalid':
        return getErrorMessage('invalid_quantity', locale);
      default:
        return t(`sale.form.errors.${error}`, {
          operator: product.operator_name,
          digitCount: target.replace(/\D/g, '').length,
          accountLength: describeAccountLength(product, t) ?? '',
          min: formatMoney(product.min_minor ?? 0),
          max: formatMoney(product.max_minor ?? 0),
        });
    }
  }

  const form: SaleFormApi = useForm<SaleFormValues, unknown, ValidSaleInput>({
    mode: 'onTouched',
    defaultValues: {
      target: prefill?.target ?? '',
      repeatedTarget: prefill?.target ?? '',
      amount: prefill?.amountMinor ? formatMoney(prefill.amountMinor) : '',
      quantity: product.input_type === 'none' ? (prefill?.quantity ?? 1) : 1,
    },
    resolver: values =>
      validateSaleForm(product, values, network, error =>
        describeError(error, values),
      ),
  });

  const { clearDraft } = useFormDraft(form, {
    name: 'sale',
    // A prefilled form must not be overwritten by the draft of a blank one.
    scope: JSON.stringify([product.id, prefill]),
    fields: ['target', 'repeatedTarget', 'amount', 'quantity'],
    maxAgeMs: DRAFT_MAX_AGE_MS,
  });

  // Leaving the form abandons the sale, unless the seller is waiting for a connection.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isOnline.getValue()) {
          void clearDraft();
        }
      }),
    [clearDraft, isOnline, navigation],
  );

  return { form, clearDraft };
}
