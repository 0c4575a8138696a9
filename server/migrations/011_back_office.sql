-- What the lists of audit entries and deposits search, and the stored results that the overview reads.

CREATE INDEX audit_log_by_time ON audit_log (created_at, id);
CREATE INDEX audit_log_by_action ON audit_log (action, created_at, id);
CREATE INDEX audit_log_by_actor ON audit_log (actor_user_id, created_at, id);
CREATE INDEX audit_log_by_business ON audit_log (business_id, created_at, id);

CREATE TRIGGER audit_log_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
  EXECUTE FUNCTION reject_modification();

-- Stored, so that a search evaluates no regular expression per row.
ALTER TABLE deposits ADD COLUMN normalized_reference text
  GENERATED ALWAYS AS (upper(regexp_replace(reference, '[^0-9A-Za-z]', '', 'g'))) STORED;
CREATE INDEX deposits_by_business ON deposits (business_id, created_at, id);

-- For jobs that one server runs on behalf of all.
CREATE TABLE job_schedules (
  name text PRIMARY KEY,
  next_run_at timestamptz NOT NULL
);

CREATE TABLE ledger_check (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  is_balanced boolean NOT NULL,
  difference_minor bigint NOT NULL,
  mismatched_wallet_id uuid,
  checked_at timestamptz NOT NULL
);

-- The network's own account with the provider.
CREATE TABLE provider_account (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  balance_minor bigint NOT NULL DEFAULT 0,
  checked_at timestamptz,
  empty_since timestamptz,
  -- The account counts as empty until its balance reaches this amount.
  required_minor bigint NOT NULL DEFAULT 0,
  mailed_at timestamptz
);
INSERT INTO provider_account DEFAULT VALUES;
