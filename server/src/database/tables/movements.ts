import type { Timestamp } from './columns';

export interface MovementTables {
  client_requests: {
    scope_id: string;
    client_request_id: string;
    operation: string;
    record_id: string | null;
  };
  transfers: {
    id: string;
    from_business_id: string;
    to_business_id: string;
    amount_minor: number;
    is_reclaim: boolean;
    note: string;
    created_by: string;
    created_at: Timestamp;
  };
  balance_requests: {
    id: string;
    business_id: string;
    distributor_id: string;
    amount_minor: number;
    note: string;
    status: 'open' | 'approved' | 'rejected' | 'cancelled';
    rejection_reason: string | null;
    transfer_id: string | null;
    decided_by: string | null;
    decided_at: Timestamp | null;
    created_at: Timestamp;
  };
  deposits: {
    id: string;
    business_id: string;
    amount_minor: number;
    reference: string;
    created_by: string;
    created_at: Timestamp;
    reversed_by: string | null;
    reversed_at: Timestamp | null;
    reversal_note: string | null;
  };
  commission_accruals: {
    distributor_id: string;
    day: string;
    business_id: string;
    amount_minor: number;
  };
  commissions: {
    id: string;
    business_id: string;
    day: string;
    amount_minor: number;
    created_at: Timestamp;
  };
  adjustments: {
    id: string;
    business_id: string;
    amount_minor: number;
    reason: 'debt_write_off' | 'discrepancy';
    note: string;
    created_by: string;
    created_at: Timestamp;
  };
}
