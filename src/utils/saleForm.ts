/** Reads the sale form's text with the rules that the server applies. */

import {
  parseAmount,
  validateSaleAmount,
  validateSaleTarget,
  type AmountError,
  type NetworkSettings,
  type Product,
  type SaleInputError,
  type ValidSaleInput,
} from '@ramal/core';
import type { FieldErrors, ResolverResult } from 'react-hook-form';

export interface SaleFormValues {
  target: string;
  repeatedTarget: string;
  amount: string;
  quantity: number;
}

export type SaleFormError =
  SaleInputError | AmountError | 'phone_repeat_required' | 'phone_mismatch';

type AmountResult =
  { ok: true; amountMinor: number } | { ok: false; error: SaleFormError };

/** `text` is ignored for a fixed-value product. */
export function readSaleAmount(
  product: Product,
  text: string,
  network: NetworkSettings,
): AmountResult {
  if (product.face_value_minor !== null) {
    return { ok: true, amountMinor: product.face_value_minor };
  }
  const parsed = parseAmount(text, network);
  return parsed.ok ? validateSaleAmount(product, parsed.amountMinor) : parsed;
}

function findRepeatError(
  product: Product,
  { target, repeatedTarget }: SaleFormValues,
): SaleFormError | null {
  if (product.input_type !== 'phone' || repeatedTarget === target) {
    return null;
  }
  return repeatedTarget === '' ? 'phone_repeat_required' : 'phone_mismatch';
}

/** Validates every field, in the shape that a react-hook-form resolver returns. */
export function validateSaleForm(
  product: Product,
  values: SaleFormValues,
  network: NetworkSettings,
  describeError: (error: SaleFormError) => string,
): ResolverResult<SaleFormValues, ValidSaleInput> {
  const target = validateSaleTarget(
    product,
    values.target,
    network.calling_code,
  );
  const repeatError = findRepeatError(product, values);
  const amount = readSaleAmount(product, values.amount, network);
  if (target.ok && amount.ok && !repeatError) {
    const input = {
      target: target.target,
      amountMinor: amount.amountMinor,
      quantity: values.quantity,
    };
    return { values: input, errors: {} };
  }

  const createFieldError = (error: SaleFormError) => ({
    type: error,
    message: describeError(error),
  });
  const errors: FieldErrors<SaleFormValues> = {
    ...(!target.ok && { target: createFieldError(target.error) }),
    ...(repeatError && { repeatedTarget: createFieldError(repeatError) }),
    ...(!amount.ok && { amount: createFieldError(amount.error) }),
  };
  return { values: {}, errors };
}
