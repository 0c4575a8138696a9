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

CREATE TABLE discrepancies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_id uuid NOT NULL REFERENCES sales,
  -- Counts within the sale. Concurrent reports compute the same number, so only one is stored.
  sequence_number integer NOT NULL DEFAULT 1,
  business_id uuid NOT NULL REFERENCES businesses,
  source text NOT NULL CHECK (source IN ('provider_response', 'statement')),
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
  UNIQUE (sale_id, sequence_number),
  CHECK (sale_value_minor <> coalesce(provider_value_minor, 0)),
  CHECK (num_nulls(resolution, resolved_by, resolved_at) IN (0, 3))
);
CREATE INDEX open_discrepancies ON discrepancies (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX discrepancies_by_time ON discrepancies (created_at, id);

-- For each sale that has discrepancies, what a new report is compared with.
CREATE VIEW discrepancy_histories AS
SELECT sale_id, count(*) AS discrepancy_count,
  -- The delivered face value that the latest charge or refund accepted.
  (array_agg(coalesce(provider_value_minor, 0) ORDER BY sequence_number DESC)
    FILTER (WHERE resolution IN ('charge', 'refund')))[1] AS accepted_value_minor,
  -- What the shop has paid for the sale through adjustments.
  coalesce(-sum(adjustments.amount_minor), 0)::bigint AS extra_charge_minor,
  array_agg(provider_value_minor) AS reported_values_minor,
  -- False while one is open, and after a reversal, which is final.
  bool_and(resolution IS NOT NULL AND kind <> 'reversed_after_success') AS accepts_reports
FROM discrepancies LEFT JOIN adjustments USING (id)
GROUP BY sale_id;
