import type { Sale, SaleStatus } from '@ramal/core';
import type { ReadOnlyTable, Timestamp } from './columns';

export interface SaleTables {
  sales: Omit<Sale, 'type' | 'status'> & {
    status: SaleStatus | 'created';
    commission_bps: number;
    distributor_id: string | null;
    commission_minor: number;
    pins_encrypted: Buffer | null;
    pins_key_id: number | null;
    next_check_at: Timestamp | null;
  };
  daily_sales: ReadOnlyTable<{
    business_id: string;
    day: string;
    sale_count: number;
    refunded_count: number;
    face_value_minor: number;
    charged_minor: number;
    last_sale_at: string | null;
  }>;
}
