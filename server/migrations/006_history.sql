-- The indexes behind History's filters, for one business and for the whole network.

-- The trailing target lets a search for a short prefix skip other numbers inside the index.
CREATE INDEX sales_by_business ON sales (business_id, created_at, target);
CREATE INDEX sales_by_time ON sales (created_at);

CREATE INDEX sales_by_target ON sales (target, business_id) WHERE target IS NOT NULL;
CREATE INDEX sales_by_target_suffix ON sales (right(target, 4), business_id);
CREATE INDEX sales_by_provider_ref ON sales (provider_ref) WHERE provider_ref IS NOT NULL;

CREATE INDEX daily_ledger_totals_by_day ON daily_ledger_totals (day);

-- A fully delivered sale writes to none of the indexes below.
CREATE INDEX refunded_sales_by_business ON sales (business_id, created_at)
  WHERE status = 'refunded';
CREATE INDEX refunded_sales_by_time ON sales (created_at) WHERE status = 'refunded';
CREATE INDEX sales_with_refund_by_target ON sales (target, business_id) WHERE refunded_minor > 0;
CREATE INDEX ledger_entries_by_time ON ledger_entries (kind, created_at) WHERE kind <> 'sale';
CREATE INDEX deposits_by_reference
  ON deposits (ltrim(upper(regexp_replace(reference, '[^0-9A-Za-z]', '', 'g')), '0'));
