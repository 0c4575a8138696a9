import type { Category, Product } from '@ramal/core';
import type { Generated } from 'kysely';
import type { ReadOnly, Timestamp } from './columns';

type ProductColumns = Omit<
  Product,
  'available' | 'cost_minor_or_rate' | 'updated_at'
>;

export interface CatalogTables {
  categories: Category;
  products: ProductColumns & {
    cost_minor_or_rate: ReadOnly<number>;
    commission_bps: number;
    provider_available: Generated<boolean>;
    availability_override: boolean | null;
    retired_at: Timestamp | null;
    available: ReadOnly<boolean>;
    search_text: ReadOnly<string>;
    updated_at: Timestamp;
  };
}
