import {
  MAX_ACCOUNT_NUMBER_LENGTH,
  normalizeAccountNumber,
} from './accountNumber';
import { MAX_AMOUNT_MINOR } from './money';
import { matchesPrefixes, normalizePhone } from './phone';
import { normalizeTypedText } from './text';

export const MAX_PIN_QUANTITY = 5;

export type SaleInputError =
  | 'phone_required'
  | 'phone_invalid'
  | 'phone_prefix'
  | 'account_required'
  | 'account_invalid'
  | 'account_length'
  | 'amount_required'
  | 'amount_invalid'
  | 'amount_fixed'
  | 'amount_below_minimum'
  | 'amount_above_maximum'
  | 'amount_too_large'
  | 'quantity_invalid';
export type SaleInputField = 'target' | 'amount_minor' | 'quantity';

export type SaleInputProduct = {
  input_type: 'phone' | 'account' | 'none';
  prefixes: readonly string[];
  face_value_minor: number | null;
  min_minor: number | null;
  max_minor: number | null;
  account_min_length: number | null;
  account_max_length: number | null;
};

export type RawSaleInput = {
  target?: string | null;
  amount_minor?: number | null;
  quantity?: number | null;
};

export type ValidSaleInput = {
  target: string | null;
  amountMinor: number;
  quantity: number;
};

type SaleInputFailure = {
  ok: false;
  field: SaleInputField;
  error: SaleInputError;
};

type ValidationResult<Key extends keyof ValidSaleInput> =
  ({ ok: true } & Pick<ValidSaleInput, Key>) | SaleInputFailure;

export type SaleInputResult = ValidationResult<keyof ValidSaleInput>;

function rejectField(
  field: SaleInputField,
  error: SaleInputError,
): SaleInputFailure {
  return { ok: false, field, error };
}

/** Returns the stored form of a target; null if it is malformed or not taken. */
export function normalizeTarget(
  inputType: SaleInputProduct['input_type'],
  text: string,
  callingCode: string,
): string | null {
  switch (inputType) {
    case 'phone':
      return normalizePhone(text, callingCode);
    case 'account':
      return normalizeAccountNumber(text);
    case 'none':
      return null;
  }
}

function matchesAccountLength(
  accountNumber: string,
  product: SaleInputProduct,
): boolean {
  const minLength = product.account_min_length ?? 1;
  const maxLength = product.account_max_length ?? MAX_ACCOUNT_NUMBER_LENGTH;
  return accountNumber.length >= minLength && accountNumber.length <= maxLength;
}

/** `text` is ignored for a product whose `input_type` is `none`. */
export function validateSaleTarget(
  product: SaleInputProduct,
  text: RawSaleInput['target'],
  callingCode: string,
): ValidationResult<'target'> {
  const inputType = product.input_type;
  if (inputType === 'none') {
    return { ok: true, target: null };
  }
  if (!text || normalizeTypedText(text) === '') {
    return rejectField('target', `${inputType}_required`);
  }
  const target = normalizeTarget(inputType, text, callingCode);
  if (target === null) {
    return rejectField('target', `${inputType}_invalid`);
  }
  if (inputType === 'phone' && !matchesPrefixes(target, product.prefixes)) {
    return rejectField('target', 'phone_prefix');
  }
  if (inputType === 'account' && !matchesAccountLength(target, product)) {
    return rejectField('target', 'account_length');
  }
  return { ok: true, target };
}

/** `requestedMinor` defaults to a fixed-value product's face value. */
export function validateSaleAmount(
  product: SaleInputProduct,
  requestedMinor: RawSaleInput['amount_minor'],
): ValidationResult<'amountMinor'> {
  const amountMinor = requestedMinor ?? product.face_value_minor;
  if (amountMinor === null) {
    return rejectField('amount_minor', 'amount_required');
  }
  if (!Number.isSafeInteger(amountMinor) || amountMinor < 0) {
    return rejectField('amount_minor', 'amount_invalid');
  }
  if (product.face_value_minor !== null) {
    return amountMinor === product.face_value_minor
      ? { ok: true, amountMinor }
      : rejectField('amount_minor', 'amount_fixed');
  }
  if (amountMinor < (product.min_minor ?? 1)) {
    return rejectField('amount_minor', 'amount_below_minimum');
  }
  if (amountMinor > (product.max_minor ?? MAX_AMOUNT_MINOR)) {
    return rejectField('amount_minor', 'amount_above_maximum');
  }
  return { ok: true, amountMinor };
}

/** `requestedQuantity` defaults to 1. Only products without a target allow more. */
function validateSaleQuantity(
  product: SaleInputProduct,
  requestedQuantity: RawSaleInput['quantity'],
): ValidationResult<'quantity'> {
  const quantity = requestedQuantity ?? 1;
  const maxQuantity = product.input_type === 'none' ? MAX_PIN_QUANTITY : 1;
  return Number.isInteger(quantity) && quantity >= 1 && quantity <= maxQuantity
    ? { ok: true, quantity }
    : rejectField('quantity', 'quantity_invalid');
}

/** Returns the normalized input, or the first failure in form order. */
export function validateSaleInput(
  product: SaleInputProduct,
  input: RawSaleInput,
  callingCode: string,
): SaleInputResult {
  const targetResult = validateSaleTarget(product, input.target, callingCode);
  if (!targetResult.ok) {
    return targetResult;
  }
  const amountResult = validateSaleAmount(product, input.amount_minor);
  if (!amountResult.ok) {
    return amountResult;
  }
  const quantityResult = validateSaleQuantity(product, input.quantity);
  if (!quantityResult.ok) {
    return quantityResult;
  }
  const { amountMinor } = amountResult;
  const { quantity } = quantityResult;
  if (amountMinor * quantity > MAX_AMOUNT_MINOR) {
    return rejectField('quantity', 'amount_too_large');
  }
  return { ok: true, target: targetResult.target, amountMinor, quantity };
}
