export const AUDIT_ACTIONS = [
  'pin_codes_revealed',

  'business_created',
  'business_updated',
  'business_activated',
  'business_suspended',
  'business_reactivated',
  'business_removed',
  'business_promoted',
  'invitation_resent',
  'balance_transferred',
  'balance_reclaimed',

  'deposit_recorded',
  'deposit_reversed',
  'business_moved',
  'owner_invited',
  'debt_written_off',
  'discrepancy_resolved',
  'statement_reconciled',

  'product_created',
  'product_updated',
  'operator_switched',
  'catalog_imported',

  'password_changed',
  'password_reset',
  'pin_changed',
  'pin_reset',
  'deletion_requested',
  'deletion_cancelled',
  'account_erased',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
