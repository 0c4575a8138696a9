-- Provider statements compared with sales, and the contradictions that an admin resolves.

CREATE TABLE reconciliations (
  id uuid PRIMARY KEY,
  file_name text NOT NULL,
  from_day date NOT NULL,
  to_day date NOT NULL CHECK (to_day >= from_day),
  -- HH:MM on to_day. Null covers the whole day.
  cutoff_time text,
  order_count integer NOT NULL,
  matched_count integer NOT NULL,
  matched_value_minor bigint NOT NULL,
  amount_differs_count integer NOT NULL,
  missing_at_provider_count integer NOT NULL,
  missing_in_network_count integer NOT NULL,
  unsettled_count integer NOT NULL,
  new_discrepancy_count integer NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);

-- The orders of a run that did not match, with each side's delivered face value at that time.
CREATE TABLE reconciliation_findings (
  reconciliation_id uuid NOT NULL REFERENCES reconciliations,
  kind text COLLATE "C" NOT NULL CHECK (
    kind IN ('amount_differs', 'missing_at_provider', 'missing_in_network', 'unsettled')
  ),
  reference text COLLATE "C" NOT NULL,
  statement_row integer,
  sale_id uuid,
  sale_value_minor bigint,
  provider_value_minor bigint,
  PRIMARY KEY (reconciliation_id, kind, reference)
);

-- A sale has at most one, so no repeated or outdated report can move its money twice.
CREATE TABLE discrepancies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_id uuid NOT NULL UNIQUE REFERENCES sales,
  business_id uuid NOT NULL REFERENCES businesses,
  source text NOT NULL CHECK (source IN ('provider_answer', 'statement')),
  -- The delivered face value by each side. Null when the provider has no such order.
  sale_value_minor bigint NOT NULL,
  provider_value_minor bigint,
  kind text GENERATED ALWAYS AS (CASE
    WHEN provider_value_minor IS NULL THEN 'missing_at_provider'
    WHEN sale_value_minor = 0 THEN 'delivered_after_refund'
    WHEN provider_value_minor = 0 THEN 'reversed_after_success'
    ELSE 'amount_differs'
  END) STORED,
  -- What a charge would debit or a refund would credit.
  amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
  created_at timestamptz NOT NULL,
  resolution text CHECK (resolution IN ('charge', 'refund', 'write_off')),
  note text NOT NULL DEFAULT '',
  resolved_by uuid REFERENCES users,
  resolved_at timestamptz,
  CHECK (sale_value_minor <> coalesce(provider_value_minor, 0)),
  CHECK (num_nulls(resolution, resolved_by, resolved_at) IN (0, 3))
);
CREATE INDEX open_discrepancies ON discrepancies (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX discrepancies_by_time ON discrepancies (created_at, id);
