-- The records behind ledger entries other than sales. An entry's txn_id is the record's id.

-- One row per client_request_id. A null record_id marks a voided id; sharing the primary
-- key lets only one of an operation and its void commit.
CREATE TABLE client_requests (
  -- The caller's business id, or an admin's user id.
  scope_id uuid NOT NULL,
  client_request_id uuid NOT NULL,
  record_id uuid,
  operation text NOT NULL,
  PRIMARY KEY (scope_id, client_request_id)
);

CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  from_business_id uuid NOT NULL REFERENCES businesses,
  to_business_id uuid NOT NULL REFERENCES businesses CHECK (to_business_id <> from_business_id),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  is_reclaim boolean NOT NULL,
  note text NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);

CREATE TYPE balance_request_status AS ENUM ('open', 'approved', 'rejected', 'cancelled');

CREATE TABLE balance_requests (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  -- The parent that was asked.
  distributor_id uuid NOT NULL REFERENCES businesses,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  note text NOT NULL,
  status balance_request_status NOT NULL,
  rejection_reason text,
  transfer_id uuid UNIQUE REFERENCES transfers,
  decided_by uuid REFERENCES users,
  decided_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'approved') = (transfer_id IS NOT NULL)),
  CHECK ((status = 'open') = (decided_at IS NULL))
);
CREATE UNIQUE INDEX balance_requests_open_key ON balance_requests (business_id)
  WHERE status = 'open';
CREATE INDEX balance_requests_by_business ON balance_requests (business_id, created_at, id);
CREATE INDEX balance_requests_by_distributor ON balance_requests (distributor_id, created_at, id);

CREATE TABLE deposits (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  -- The bank slip, as typed.
  reference text NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  reversed_by uuid REFERENCES users,
  reversed_at timestamptz,
  reversal_note text,
  CHECK ((reversed_by IS NULL) = (reversed_at IS NULL))
);
-- A slip is live once, whatever its case, spacing, punctuation or leading zeros.
CREATE UNIQUE INDEX deposits_live_reference_key
  ON deposits (ltrim(upper(regexp_replace(reference, '[^0-9A-Za-z]', '', 'g')), '0'))
  WHERE reversed_at IS NULL;
CREATE INDEX deposits_by_time ON deposits (created_at, id);

-- Commission not yet posted. One row per selling shop, so that shops never contend for a row.
CREATE TABLE commission_accruals (
  distributor_id uuid NOT NULL REFERENCES businesses,
  day date NOT NULL,
  business_id uuid NOT NULL REFERENCES businesses,
  amount_minor bigint NOT NULL,
  PRIMARY KEY (distributor_id, day, business_id)
) WITH (fillfactor = 80);

CREATE TABLE commissions (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  -- The last network day that the posting covers.
  day date NOT NULL,
  -- Negative when refunds took back more than accrued.
  amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, day)
);

CREATE TABLE adjustments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
  reason text NOT NULL CHECK (reason IN ('debt_write_off', 'discrepancy')),
  note text NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
