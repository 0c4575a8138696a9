/** The rules that relate a product's fields, for the form, the routes and the import. */
import type { SaleInputProduct } from './saleInput';
import {
  BASIS_POINTS_SCALE,
  calculateCommission,
  MAX_DISCOUNT_BPS,
  type ProductPricing,
} from './price';

export const PRODUCT_RULE_CODES = [
  'amount_zero',
  'value_required',
  'value_conflict',
  'pin_needs_face_value',
  'range_incomplete',
  'range_inverted',
  'price_required',
  'price_conflict',
  'discount_too_large',
  'cost_needs_face_value',
  'cost_above_face_value',
  'commission_above_charge',
  'prefixes_need_phone',
  'length_needs_account',
] as const;

type ProductRuleCode = (typeof PRODUCT_RULE_CODES)[number];

export type ProductTerms = SaleInputProduct &
  ProductPricing & { commission_bps: number };

export type RuleViolation = {
  field: keyof ProductTerms;
  code: ProductRuleCode;
};

function validateValue(terms: ProductTerms): RuleViolation | null {
  const { face_value_minor, min_minor, max_minor } = terms;
  const hasRange = min_minor !== null || max_minor !== null;
  if (face_value_minor === 0) {
    return { field: 'face_value_minor', code: 'amount_zero' };
  }
  if (face_value_minor !== null) {
    return hasRange
      ? { field: 'face_value_minor', code: 'value_conflict' }
      : null;
  }
  if (terms.input_type === 'none') {
    return { field: 'face_value_minor', code: 'pin_needs_face_value' };
  }
  if (!hasRange) {
    return { field: 'face_value_minor', code: 'value_required' };
  }
  if (min_minor === null || max_minor === null) {
    const field = min_minor === null ? 'min_minor' : 'max_minor';
    return { field, code: 'range_incomplete' };
  }
  if (min_minor === 0) {
    return { field: 'min_minor', code: 'amount_zero' };
  }
  return max_minor < min_minor
    ? { field: 'max_minor', code: 'range_inverted' }
    : null;
}

function validateDiscount(
  discountBps: number,
  { commission_bps }: ProductTerms,
): RuleViolation | null {
  if (discountBps > MAX_DISCOUNT_BPS) {
    return { field: 'discount_bps', code: 'discount_too_large' };
  }
  return discountBps + commission_bps > BASIS_POINTS_SCALE
    ? { field: 'commission_bps', code: 'commission_above_charge' }
    : null;
}

function validateUnitCost(
  unitCostMinor: number,
  { face_value_minor, commission_bps }: ProductTerms,
): RuleViolation | null {
  if (unitCostMinor === 0) {
    return { field: 'unit_cost_minor', code: 'amount_zero' };
  }
  if (face_value_minor === null) {
    return { field: 'unit_cost_minor', code: 'cost_needs_face_value' };
  }
  if (unitCostMinor > face_value_minor) {
    return { field: 'unit_cost_minor', code: 'cost_above_face_value' };
  }
  return calculateCommission(face_value_minor, commission_bps) > unitCostMinor
    ? { field: 'commission_bps', code: 'commission_above_charge' }
    : null;
}

/** Ensures 0 < charge ≤ face value, and that no sale pays out more than it charges. */
function validatePrice(terms: ProductTerms): RuleViolation | null {
  const { discount_bps, unit_cost_minor } = terms;
  if (unit_cost_minor !== null) {
    return discount_bps === null
      ? validateUnitCost(unit_cost_minor, terms)
      : { field: 'unit_cost_minor', code: 'price_conflict' };
  }
  return discount_bps === null
    ? { field: 'discount_bps', code: 'price_required' }
    : validateDiscount(discount_bps, terms);
}

function validateTargetLimits(terms: ProductTerms): RuleViolation | null {
  const { account_min_length: minLength, account_max_length: maxLength } =
    terms;
  if (terms.input_type !== 'phone' && terms.prefixes.length > 0) {
    return { field: 'prefixes', code: 'prefixes_need_phone' };
  }
  if (terms.input_type !== 'account' && (minLength ?? maxLength) !== null) {
    const field =
      minLength === null ? 'account_max_length' : 'account_min_length';
    return { field, code: 'length_needs_account' };
  }
  return minLength !== null && maxLength !== null && maxLength < minLength
    ? { field: 'account_max_length', code: 'range_inverted' }
    : null;
}

/** Returns at most one violation each for the value, the price and the target. */
export function validateProductTerms(terms: ProductTerms): RuleViolation[] {
  return [
    validateValue(terms),
    validatePrice(terms),
    validateTargetLimits(terms),
  ].filter(violation => violation !== null);
}
