-- The network's settings, its businesses and their users.
-- Every timestamp is supplied by the server's clock; none defaults to now().

CREATE TABLE network (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  currency_decimals smallint NOT NULL CHECK (currency_decimals BETWEEN 0 AND 2),
  time_zone text NOT NULL,
  calling_code text NOT NULL CHECK (calling_code ~ '^[0-9]{1,3}$'),
  catalog_version bigint NOT NULL DEFAULT 0
);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on immutable data in %', TG_OP, TG_TABLE_NAME;
END $$;

CREATE TRIGGER network_settings_are_immutable
  BEFORE UPDATE OF currency, currency_decimals, time_zone, calling_code OR DELETE ON network
  EXECUTE FUNCTION reject_modification();

-- Lets a server detect a wrong key at start. Id 0 is SECRET_KEY; the others are PIN_CODE_KEYS.
CREATE TABLE key_fingerprints (
  key_id integer PRIMARY KEY,
  fingerprint text NOT NULL
);

CREATE TYPE business_status AS ENUM ('pending_activation', 'active', 'suspended', 'removed');

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  parent_business_id uuid REFERENCES businesses CHECK (parent_business_id <> id),
  name text NOT NULL,
  tax_id text NOT NULL,
  contact_name text NOT NULL,
  phone text NOT NULL,
  city text NOT NULL,
  -- Name, tax ID, city and contact without case or accents. Also the sort key of lists.
  search_text text COLLATE "C" NOT NULL,
  status business_status NOT NULL,
  suspended_by text CHECK (suspended_by IN ('admin', 'distributor')),
  is_distributor boolean NOT NULL,
  credit_limit_minor bigint NOT NULL CHECK (credit_limit_minor >= 0),
  credit_allowance_minor bigint NOT NULL CHECK (credit_allowance_minor >= 0),
  created_at timestamptz NOT NULL,
  CHECK ((status = 'suspended') = (suspended_by IS NOT NULL)),
  CHECK (is_distributor OR parent_business_id IS NOT NULL)
);
CREATE INDEX businesses_by_parent ON businesses (parent_business_id, search_text, id);

CREATE TYPE user_role AS ENUM ('admin', 'distributor', 'seller');
CREATE TYPE user_status AS ENUM ('invited', 'active', 'deletion_requested', 'removed', 'erased');

CREATE TABLE users (
  id uuid PRIMARY KEY,
  auth_id text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  role user_role NOT NULL,
  status user_status NOT NULL,
  business_id uuid REFERENCES businesses,
  display_name text NOT NULL,
  phone text NOT NULL,
  email text NOT NULL CHECK (email = lower(email)),
  locale text CHECK (locale IN ('en', 'es')),
  password_hash text,
  pin_hash text,
  pin_failed_count smallint NOT NULL DEFAULT 0,
  pin_locked_until timestamptz,
  privacy_accepted_at timestamptz,
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((role = 'admin') = (business_id IS NULL))
);
-- Removal and erasure free the e-mail for a new account.
CREATE UNIQUE INDEX users_email_key ON users (email)
  WHERE status IN ('invited', 'active', 'deletion_requested');
CREATE INDEX users_by_business ON users (business_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Keyed by an HMAC, so that unknown e-mails are counted without being stored.
CREATE TABLE sign_in_attempts (
  email_hash text PRIMARY KEY,
  failed_count smallint NOT NULL DEFAULT 0,
  locked_until timestamptz,
  updated_at timestamptz NOT NULL
);

CREATE TABLE one_time_codes (
  user_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

CREATE TABLE mail_outbox (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- Recipient, subject and bodies. Encrypted because a body may hold a one-time code.
  message_encrypted bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX mail_outbox_by_due_time ON mail_outbox (next_attempt_at);

CREATE TABLE audit_log (
  id uuid PRIMARY KEY,
  -- Null for a server command or a background job.
  actor_user_id uuid REFERENCES users,
  action text NOT NULL,
  business_id uuid REFERENCES businesses,
  subject_id uuid,
  -- Amounts, ids and field names only. Never personal data, so erasure leaves it as it is.
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
