/** Converts between a product's row and the fields that an admin sets. */
import { isDeepStrictEqual } from 'node:util';
import {
  adminProductSchema,
  PRODUCT_FIELDS,
  type AdminProduct,
  type ProductField,
  type ProductFields,
} from '@ramal/core/admin';
import type { CatalogTransaction } from './catalogTransaction';

export const ADMIN_PRODUCT_COLUMNS = adminProductSchema.keyof().options;

export function toProductFields(product: AdminProduct): ProductFields {
  return {
    provider_code: product.provider_code,
    category_id: product.category_id,
    operator_name: product.operator_name,
    name: product.name,
    description: product.description,
    input_type: product.input_type,
    face_value_minor: product.face_value_minor,
    min_minor: product.min_minor,
    max_minor: product.max_minor,
    discount_bps: product.discount_bps,
    unit_cost_minor: product.unit_cost_minor,
    commission_bps: product.commission_bps,
    prefixes: product.prefixes,
    account_min_length: product.account_min_length,
    account_max_length: product.account_max_length,
    available: product.availability_override,
    retired: product.retired_at !== null,
  };
}

/** `retiredAt` is the product's current value, which it keeps while it stays retired. */
export function toProductColumns(
  { now, changeColumns }: CatalogTransaction,
  { available, retired, ...fields }: ProductFields,
  retiredAt: string | null,
) {
  return {
    ...fields,
    ...changeColumns,
    availability_override: available,
    retired_at: retired ? (retiredAt ?? now) : null,
  };
}

export function listChangedFields(
  previous: ProductFields,
  next: ProductFields,
): ProductField[] {
  return PRODUCT_FIELDS.filter(
    field => !isDeepStrictEqual(previous[field], next[field]),
  );
}
