/** The product form holds typed text, and keeps that of fields which its choices hide. */
import type { CategoryId } from '@ramal/core';
import {
  AVAILABILITY_OVERRIDES,
  getAvailabilityMode,
  type AvailabilityMode,
  type ProductFields,
} from '@ramal/core/admin';
import type { Formatters } from '../../hooks/useFormatters';

export type ProductTextField = Exclude<
  keyof ProductFields,
  'category_id' | 'input_type' | 'available' | 'retired'
>;

export type ProductFormValues = Record<ProductTextField, string> &
  Pick<ProductFields, 'category_id' | 'input_type' | 'retired'> & {
    valueType: 'fixed' | 'open';
    priceType: 'discount' | 'unitCost';
    availabilityMode: AvailabilityMode;
  };

export const USUAL_INPUT_TYPES: Record<
  CategoryId,
  ProductFields['input_type']
> = {
  airtime: 'phone',
  tv: 'account',
  pins: 'none',
  other: 'account',
};

/** PINs always have a fixed value, and an open amount always has a discount. */
export function getPricingLayout({
  input_type,
  valueType,
  priceType,
}: Partial<ProductFormValues>) {
  const isFixed = valueType === 'fixed' || input_type === 'none';
  return { isFixed, hasUnitCost: isFixed && priceType === 'unitCost' };
}

function formatOptional(
  value: number | null,
  format: (value: number) => string,
): string {
  return value === null ? '' : format(value);
}

export function toFormValues(
  fields: ProductFields,
  { formatMoney, formatPercent }: Formatters,
): ProductFormValues {
  const { available, ...otherFields } = fields;
  return {
    ...otherFields,
    valueType: fields.min_minor === null ? 'fixed' : 'open',
    priceType: fields.unit_cost_minor === null ? 'discount' : 'unitCost',
    availabilityMode: getAvailabilityMode(available),
    face_value_minor: formatOptional(fields.face_value_minor, formatMoney),
    min_minor: formatOptional(fields.min_minor, formatMoney),
    max_minor: formatOptional(fields.max_minor, formatMoney),
    unit_cost_minor: formatOptional(fields.unit_cost_minor, formatMoney),
    discount_bps: formatOptional(fields.discount_bps, formatPercent),
    commission_bps: formatPercent(fields.commission_bps),
    prefixes: fields.prefixes.join(', '),
    account_min_length: formatOptional(fields.account_min_length, String),
    account_max_length: formatOptional(fields.account_max_length, String),
  };
}

/** Returns the product's fields as typed, with null for each hidden one. */
export function selectVisibleValues(values: ProductFormValues) {
  const { isFixed, hasUnitCost } = getPricingLayout(values);
  const isAccount = values.input_type === 'account';
  return {
    ...values,
    face_value_minor: isFixed ? values.face_value_minor : null,
    min_minor: isFixed ? null : values.min_minor,
    max_minor: isFixed ? null : values.max_minor,
    unit_cost_minor: hasUnitCost ? values.unit_cost_minor : null,
    discount_bps: hasUnitCost ? null : values.discount_bps,
    prefixes: values.input_type === 'phone' ? values.prefixes : '',
    account_min_length: (isAccount && values.account_min_length.trim()) || null,
    account_max_length: (isAccount && values.account_max_length.trim()) || null,
    available: AVAILABILITY_OVERRIDES[values.availabilityMode],
  };
}
