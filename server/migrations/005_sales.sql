-- Sales, and the two commits of a sale: create_sale and settle_sale.

-- A failure and its refund commit together, so no row rests in a failed status.
CREATE TYPE sale_status AS ENUM ('created', 'pending', 'succeeded', 'refunded');

CREATE TABLE sales (
  id uuid PRIMARY KEY,
  client_request_id uuid NOT NULL,
  business_id uuid NOT NULL REFERENCES businesses,
  user_id uuid NOT NULL REFERENCES users,
  reference text COLLATE "C" NOT NULL UNIQUE,
  product_id uuid NOT NULL,
  -- The product and its price as sold. Later catalog edits do not change a sale.
  category_id text NOT NULL,
  operator_name text NOT NULL,
  product_name text NOT NULL,
  input_type input_type NOT NULL,
  commission_bps integer NOT NULL,
  target text COLLATE "C",
  quantity smallint NOT NULL,
  delivered_quantity smallint,
  amount_minor bigint NOT NULL,
  charged_minor bigint NOT NULL,
  refunded_minor bigint NOT NULL DEFAULT 0,
  balance_after_minor bigint NOT NULL,
  wallet_version bigint NOT NULL,
  -- The seller's parent at settlement, and the commission accrued to it.
  distributor_id uuid,
  commission_minor bigint NOT NULL DEFAULT 0,
  status sale_status NOT NULL DEFAULT 'created',
  provider_ref text COLLATE "C",
  failure_reason text,
  pins_encrypted bytea,
  pins_key_id integer,
  created_at timestamptz NOT NULL,
  settled_at timestamptz,
  -- When the provider is next asked for the status. Null once settled.
  next_check_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  CONSTRAINT sales_amounts_check CHECK (
    charged_minor BETWEEN 1 AND amount_minor * quantity
    AND refunded_minor BETWEEN 0 AND charged_minor
  )
);
CREATE INDEX sales_by_check_time ON sales (next_check_at) WHERE settled_at IS NULL;

-- Settled sales summed by the network day of their creation.
CREATE TABLE daily_sales (
  business_id uuid NOT NULL REFERENCES businesses,
  day date NOT NULL,
  sale_count integer NOT NULL,
  refunded_count integer NOT NULL,
  -- Delivered units only.
  face_value_minor bigint NOT NULL,
  -- Net of refunds.
  charged_minor bigint NOT NULL,
  last_sale_at timestamptz,
  PRIMARY KEY (business_id, day)
) WITH (fillfactor = 80);

-- Adds a settled sale to the daily totals and the commission accruals (p_sign 1),
-- or takes it out of them (p_sign -1).
CREATE FUNCTION add_sale_to_totals(p_sale sales, p_sign integer, p_now timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_sales AS totals
    (business_id, day, sale_count, refunded_count, face_value_minor, charged_minor, last_sale_at)
  SELECT p_sale.business_id, (p_sale.created_at AT TIME ZONE time_zone)::date,
    p_sign * (p_sale.status = 'succeeded')::integer,
    p_sign * (p_sale.status = 'refunded')::integer,
    p_sign * p_sale.amount_minor * p_sale.delivered_quantity,
    p_sign * (p_sale.charged_minor - p_sale.refunded_minor),
    CASE WHEN p_sale.status = 'succeeded' THEN p_sale.created_at END
  FROM network
  ON CONFLICT (business_id, day) DO UPDATE SET
    sale_count = totals.sale_count + excluded.sale_count,
    refunded_count = totals.refunded_count + excluded.refunded_count,
    face_value_minor = totals.face_value_minor + excluded.face_value_minor,
    charged_minor = totals.charged_minor + excluded.charged_minor,
    last_sale_at = greatest(totals.last_sale_at, excluded.last_sale_at);

  IF p_sale.commission_minor > 0 THEN
    INSERT INTO commission_accruals AS accruals (distributor_id, day, business_id, amount_minor)
    SELECT p_sale.distributor_id, (p_now AT TIME ZONE time_zone)::date, p_sale.business_id,
      p_sign * p_sale.commission_minor
    FROM network
    ON CONFLICT (distributor_id, day, business_id) DO UPDATE SET
      amount_minor = accruals.amount_minor + excluded.amount_minor;
  END IF;
END $$;

-- Debits the wallet and records the sale, or returns a refusal and writes nothing.
-- The caller validated and priced the sale against p_product_version.
CREATE FUNCTION create_sale(
  p_id uuid, p_client_request_id uuid, p_business_id uuid, p_user_id uuid, p_reference text,
  p_product_id uuid, p_product_version bigint, p_target text, p_quantity integer,
  p_amount_minor bigint, p_charged_minor bigint, p_now timestamptz, p_first_check_at timestamptz,
  OUT refusal text, OUT sale sales
) LANGUAGE plpgsql AS $$
DECLARE
  v_wallet wallets;
  v_terms record;
BEGIN
  SELECT * INTO STRICT v_wallet FROM wallets WHERE business_id = p_business_id FOR NO KEY UPDATE;

  -- A separate statement, so that its snapshot includes whatever committed during the lock wait.
  SELECT b.status, b.credit_limit_minor, p.version,
    p.category_id, p.operator_name, p.name, p.input_type, p.commission_bps
  INTO STRICT v_terms
  FROM businesses b, products p WHERE b.id = p_business_id AND p.id = p_product_id;

  refusal := CASE
    WHEN v_terms.status <> 'active' THEN 'suspended'
    WHEN v_terms.version <> p_product_version THEN 'product_changed'
    WHEN v_wallet.balance_minor + v_terms.credit_limit_minor < p_charged_minor
      THEN 'insufficient_balance'
  END;
  IF refusal IS NOT NULL THEN
    RETURN;
  END IF;

  INSERT INTO client_requests (scope_id, client_request_id, operation, record_id)
  VALUES (p_business_id, p_client_request_id, 'sale', p_id)
  ON CONFLICT DO NOTHING;
  IF NOT FOUND THEN
    refusal := 'request_conflict';
    RETURN;
  END IF;

  v_wallet := post_ledger_entry(
    v_wallet.id, v_wallet.version, p_id, p_id, 'sale', -p_charged_minor, p_now);

  INSERT INTO sales (
    id, client_request_id, business_id, user_id, reference, product_id,
    category_id, operator_name, product_name, input_type, commission_bps,
    target, quantity, amount_minor, charged_minor,
    balance_after_minor, wallet_version, created_at, next_check_at
  ) VALUES (
    p_id, p_client_request_id, p_business_id, p_user_id, p_reference, p_product_id,
    v_terms.category_id, v_terms.operator_name, v_terms.name, v_terms.input_type,
    v_terms.commission_bps, p_target, p_quantity, p_amount_minor, p_charged_minor,
    v_wallet.balance_minor, v_wallet.version, v_wallet.updated_at, p_first_check_at
  ) RETURNING * INTO sale;
END $$;

-- Settles a sale and refunds its undelivered units. A settled sale is returned unchanged.
CREATE FUNCTION settle_sale(
  p_id uuid, p_business_id uuid, p_delivered_quantity integer, p_commission_minor bigint,
  p_provider_ref text, p_failure_reason text, p_pins_encrypted bytea, p_pins_key_id integer,
  p_should_notify boolean, p_now timestamptz
) RETURNS sales LANGUAGE plpgsql AS $$
DECLARE
  v_wallet wallets;
  v_sale sales;
BEGIN
  SELECT * INTO STRICT v_wallet FROM wallets WHERE business_id = p_business_id FOR NO KEY UPDATE;

  UPDATE sales s SET
    status = CASE WHEN p_delivered_quantity > 0 THEN 'succeeded'::sale_status ELSE 'refunded' END,
    delivered_quantity = p_delivered_quantity,
    refunded_minor = s.charged_minor / s.quantity * (s.quantity - p_delivered_quantity),
    distributor_id = b.parent_business_id,
    commission_minor = CASE WHEN b.parent_business_id IS NULL THEN 0 ELSE p_commission_minor END,
    provider_ref = p_provider_ref,
    failure_reason = p_failure_reason,
    pins_encrypted = p_pins_encrypted,
    pins_key_id = p_pins_key_id,
    settled_at = greatest(p_now, s.created_at),
    next_check_at = NULL,
    version = s.version + 1
  FROM businesses b
  WHERE s.id = p_id AND s.status IN ('created', 'pending') AND b.id = p_business_id
  RETURNING s.* INTO v_sale;
  IF NOT FOUND THEN
    SELECT * INTO STRICT v_sale FROM sales WHERE id = p_id;
    RETURN v_sale;
  END IF;

  PERFORM append_event(p_business_id, 'transaction_status', p_id, p_now);
  PERFORM add_sale_to_totals(v_sale, 1, p_now);

  IF v_sale.refunded_minor > 0 THEN
    PERFORM post_ledger_entry(v_wallet.id, v_wallet.version, gen_random_uuid(), p_id,
      'sale_refund', v_sale.refunded_minor, p_now);
  END IF;

  IF p_should_notify THEN
    PERFORM notify_business(p_business_id, 'sale_' || v_sale.status, jsonb_build_object(
      'transaction_id', p_id,
      'operator_name', v_sale.operator_name,
      'category_id', v_sale.category_id,
      'amount_minor', v_sale.amount_minor * v_sale.quantity,
      'refunded_minor', v_sale.refunded_minor
    ), NULL, p_now);
  END IF;

  RETURN v_sale;
END $$;
