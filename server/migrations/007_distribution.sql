-- Indexes for the lists and totals of the distribution network.

-- An admin's list of every business.
CREATE INDEX businesses_by_name ON businesses (search_text, id);

-- An admin's list of every request, and the open requests of one distributor.
CREATE INDEX balance_requests_by_time ON balance_requests (created_at, id);
CREATE INDEX open_balance_requests_by_distributor
  ON balance_requests (distributor_id, created_at, id) WHERE status = 'open';

-- One day's sales across many businesses. A sale never changes the day, so updates stay heap-only.
CREATE INDEX daily_sales_by_day ON daily_sales (day);
