import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface OverviewTables {
  job_schedules: { name: string; next_run_at: Timestamp };
  ledger_check: {
    is_singleton: Generated<boolean>;
    is_balanced: boolean;
    difference_minor: number;
    mismatched_wallet_id: string | null;
    checked_at: Timestamp;
  };
  provider_account: {
    balance_minor: number;
    checked_at: Timestamp | null;
    empty_since: Timestamp | null;
    required_minor: number;
    mailed_at: Timestamp | null;
  };
}
