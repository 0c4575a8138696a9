import type { LedgerEntryKind, NotificationContent } from '@ramal/core';
import type { Generated } from 'kysely';
import type { ReadOnly, ReadOnlyTable, Timestamp } from './columns';

export type EventType =
  | 'ledger_entry'
  | 'transaction_status'
  | 'business'
  | 'balance_request'
  | 'notification';

export interface LedgerTables {
  wallets: {
    id: string;
    business_id: string;
    balance_minor: ReadOnly<number>;
    currency: string;
    version: ReadOnly<number>;
    event_sequence: ReadOnly<number>;
    low_balance_threshold_minor: number;
    updated_at: Timestamp;
  };
  ledger_entries: ReadOnlyTable<{
    id: string;
    wallet_id: string;
    wallet_version: number;
    txn_id: string;
    kind: LedgerEntryKind;
    amount_minor: number;
    balance_after_minor: number;
    created_at: string;
  }>;
  daily_ledger_totals: ReadOnlyTable<{
    wallet_id: string;
    day: string;
    kind: LedgerEntryKind;
    amount_minor: number;
  }>;
  events: ReadOnlyTable<{
    business_id: string;
    sequence: number;
    type: EventType;
    record_id: string;
    created_at: string;
  }>;
  notifications: {
    id: Generated<string>;
    user_id: string | null;
    type: NotificationContent['type'];
    payload: NotificationContent['payload'];
    related_business_id: string | null;
    read: Generated<boolean>;
    /** Set on a notice to the whole network. */
    catalog_version: number | null;
    created_at: Timestamp;
  };
}
