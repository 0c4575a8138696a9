import type {
  Business,
  BusinessStatus,
  Locale,
  NetworkSettings,
  Role,
} from '@ramal/core';
import type { AuditAction } from '@ramal/core/admin';
import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface NetworkTables {
  network: NetworkSettings & { catalog_version: Generated<number> };
  key_fingerprints: { key_id: number; fingerprint: string };
  businesses: {
    id: string;
    parent_business_id: string | null;
    name: string;
    tax_id: string;
    contact_name: string;
    phone: string;
    city: string;
    search_text: string;
    status: BusinessStatus;
    suspended_by: Business['suspended_by'];
    is_distributor: boolean;
    credit_limit_minor: number;
    credit_allowance_minor: number;
    created_at: Timestamp;
  };
  users: {
    id: string;
    auth_id: Generated<string>;
    role: Role;
    status: 'invited' | 'active' | 'deletion_requested' | 'removed' | 'erased';
    business_id: string | null;
    display_name: string;
    phone: string;
    email: string;
    locale: Locale | null;
    password_hash: string | null;
    pin_hash: string | null;
    pin_failed_count: Generated<number>;
    pin_locked_until: Timestamp | null;
    privacy_accepted_at: Timestamp | null;
    deletion_requested_at: Timestamp | null;
    created_at: Timestamp;
  };
  sessions: {
    id: string;
    user_id: string;
    token_hash: Buffer;
    device_name: string;
    created_at: Timestamp;
    last_used_at: Timestamp;
    expires_at: Timestamp;
  };
  sign_in_attempts: {
    email_hash: string;
    failed_count: Generated<number>;
    locked_until: Timestamp | null;
    updated_at: Timestamp;
  };
  one_time_codes: {
    user_id: string;
    purpose: string;
    code_hash: string;
    failed_count: Generated<number>;
    expires_at: Timestamp;
  };
  code_requests: {
    email_hash: string;
    request_count: number;
    window_ends_at: Timestamp;
  };
  mail_outbox: {
    id: string;
    user_id: string;
    message_encrypted: Buffer;
    attempt_count: Generated<number>;
    next_attempt_at: Timestamp;
    expires_at: Timestamp;
  };
  audit_log: {
    id: string;
    actor_user_id: string | null;
    action: AuditAction;
    business_id: string | null;
    subject_id: string | null;
    details: Record<string, string | number | boolean | null | string[]>;
    created_at: Timestamp;
  };
}
