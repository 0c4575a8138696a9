-- The indexes behind History's filters, for one business and for the whole network.

-- The trailing target lets a search for a short prefix skip other numbers inside the index.
CREATE INDEX sales_by_business ON sales (business_id, created_at, target);
CREATE INDEX sales_by_time ON sales (created_at);

CREATE INDEX sales_by_target ON sales (target, business_id) WHERE target IS NOT NULL;
CREATE INDEX sales_by_target_suffix ON sales (right(target, 4), business_id);

-- A sale that succeeds writes to none of the indexes below.
CREATE INDEX refunded_sales_by_business ON sales (business_id, created_at)
  WHERE status = 'refunded';
CREATE INDEX refunded_sales_by_time ON sales (created_at) WHERE status = 'refunded';
CREATE INDEX ledger_entries_by_time ON ledger_entries (kind, created_at) WHERE kind <> 'sale';
