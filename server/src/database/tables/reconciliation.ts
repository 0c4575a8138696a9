import type {
  DiscrepancyKind,
  DiscrepancySource,
  FindingKind,
  ReconciliationTotals,
  Resolution,
} from '@ramal/core/admin';
import type { Generated } from 'kysely';
import type { ReadOnly, Timestamp } from './columns';

export interface ReconciliationTables {
  reconciliations: ReconciliationTotals & {
    id: string;
    file_name: string;
    from_day: string;
    to_day: string;
    cutoff_time: string | null;
    created_by: string;
    created_at: Timestamp;
  };
  reconciliation_findings: {
    reconciliation_id: string;
    kind: FindingKind;
    reference: string;
    statement_row: number | null;
    sale_id: string | null;
    sale_value_minor: number | null;
    provider_value_minor: number | null;
  };
  discrepancies: {
    id: Generated<string>;
    sale_id: string;
    sequence_number: Generated<number>;
    business_id: string;
    source: DiscrepancySource;
    sale_value_minor: number;
    provider_value_minor: number | null;
    kind: ReadOnly<DiscrepancyKind>;
    amount_minor: number;
    created_at: Timestamp;
    resolution: Resolution | null;
    note: Generated<string>;
    resolved_by: string | null;
    resolved_at: Timestamp | null;
  };
  /** A view. Its other columns are read only in raw SQL. */
  discrepancy_histories: {
    sale_id: ReadOnly<string>;
    extra_charge_minor: ReadOnly<number>;
  };
}
