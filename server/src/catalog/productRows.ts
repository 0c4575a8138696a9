import { adminProductSchema, type ProductFields } from '@ramal/core/admin';
import type { CatalogTransaction } from './catalogTransaction';

export const ADMIN_PRODUCT_COLUMNS = adminProductSchema.keyof().options;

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
