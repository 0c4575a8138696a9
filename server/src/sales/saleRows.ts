import { saleSchema, type Sale } from '@ramal/core';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

export const SALE_COLUMNS = saleSchema.omit({ type: true }).keyof().options;

export type SaleRow = Pick<Tables['sales'], (typeof SALE_COLUMNS)[number]>;

/** A sale with the commission rate that its settlement needs and sellers never see. */
export type UnsettledSale = Sale & { commission_bps: number };

export function toSale(row: SaleRow): Sale {
  const status = row.status === 'created' ? 'pending' : row.status;
  return { ...row, type: 'sale', status };
}

/** Does not check scope. */
export async function getSale(db: Database, saleId: string): Promise<Sale> {
  const row = await db
    .selectFrom('sales')
    .select(SALE_COLUMNS)
    .where('id', '=', saleId)
    .executeTakeFirstOrThrow();
  return toSale(row);
}
