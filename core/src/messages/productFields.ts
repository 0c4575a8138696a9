/** How each field of a product reads in an export and in an import's preview. */
import type { ProductField, ProductFields } from '../contract/admin/products';
import type { Locale } from '../rules';
import {
  AVAILABILITY_LABELS,
  BOOLEAN_LABELS,
  CATEGORY_LABELS,
  getAvailabilityMode,
  INPUT_TYPE_LABELS,
} from './adminLabels';

export const NUMERIC_FIELD_TYPES = {
  face_value_minor: 'money',
  min_minor: 'money',
  max_minor: 'money',
  discount_bps: 'percent',
  unit_cost_minor: 'money',
  commission_bps: 'percent',
  account_min_length: 'integer',
  account_max_length: 'integer',
} as const;

type NumericField = keyof typeof NUMERIC_FIELD_TYPES;

export function isNumericField(field: ProductField): field is NumericField {
  return field in NUMERIC_FIELD_TYPES;
}

export function formatTextField(
  fields: ProductFields,
  field: Exclude<ProductField, NumericField>,
  locale: Locale,
): string {
  switch (field) {
    case 'category_id':
      return CATEGORY_LABELS[fields.category_id][locale];
    case 'input_type':
      return INPUT_TYPE_LABELS[fields.input_type][locale];
    case 'available':
      return AVAILABILITY_LABELS[getAvailabilityMode(fields.available)][locale];
    case 'retired':
      return BOOLEAN_LABELS[`${fields.retired}`][locale];
    case 'prefixes':
      return fields.prefixes.join(', ');
    default:
      return fields[field];
  }
}
