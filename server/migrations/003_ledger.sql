-- Wallets, the append-only ledger, each business's event stream and notifications.

-- No index covers a column that a posting changes, so those updates stay heap-only.
CREATE TABLE wallets (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL UNIQUE REFERENCES businesses,
  balance_minor bigint NOT NULL DEFAULT 0,
  currency text NOT NULL,
  version bigint NOT NULL DEFAULT 0,
  event_sequence bigint NOT NULL DEFAULT 0,
  low_balance_threshold_minor bigint NOT NULL,
  updated_at timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE TYPE ledger_entry_kind AS ENUM (
  'sale', 'sale_refund', 'transfer_in', 'transfer_out',
  'deposit', 'deposit_reversal', 'commission', 'adjustment'
);

CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY,
  wallet_id uuid NOT NULL REFERENCES wallets,
  -- The wallet version that the entry produced: 1, 2, 3... without gaps.
  wallet_version bigint NOT NULL,
  txn_id uuid NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
  balance_after_minor bigint NOT NULL,
  created_at timestamptz NOT NULL,
  kind ledger_entry_kind NOT NULL,
  UNIQUE (wallet_id, wallet_version)
);
-- A sale's debit has the sale's id, so these two indexes can leave debits out.
CREATE INDEX ledger_entries_by_kind ON ledger_entries (wallet_id, kind, created_at)
  WHERE kind <> 'sale';
CREATE INDEX ledger_entries_by_txn ON ledger_entries (txn_id) WHERE kind <> 'sale';

CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  EXECUTE FUNCTION reject_modification();

-- The ledger summed per network day.
CREATE TABLE daily_ledger_totals (
  wallet_id uuid NOT NULL REFERENCES wallets,
  day date NOT NULL,
  kind ledger_entry_kind NOT NULL,
  amount_minor bigint NOT NULL,
  PRIMARY KEY (wallet_id, day, kind)
) WITH (fillfactor = 80);

CREATE TYPE event_type AS ENUM (
  'ledger_entry', 'transaction_status', 'business', 'balance_request', 'notification'
);

-- An event names the changed record, which is loaded when the event is delivered.
-- The sequence is taken under the wallet lock, so it has no gaps and follows commit order.
CREATE TABLE events (
  business_id uuid NOT NULL,
  sequence bigint NOT NULL,
  record_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  type event_type NOT NULL,
  PRIMARY KEY (business_id, sequence)
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null addresses every user of the network.
  user_id uuid REFERENCES users,
  type text NOT NULL,
  payload jsonb NOT NULL,
  -- The other business that the payload names, so that erasure can find the row.
  related_business_id uuid REFERENCES businesses,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);

CREATE FUNCTION append_event(
  p_business_id uuid, p_type event_type, p_record_id uuid, p_now timestamptz
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  WITH wallet AS (
    UPDATE wallets SET event_sequence = event_sequence + 1
    WHERE business_id = p_business_id
    RETURNING event_sequence
  )
  INSERT INTO events (business_id, sequence, type, record_id, created_at)
  SELECT p_business_id, event_sequence, p_type, p_record_id, p_now FROM wallet;
END $$;

-- Notifies each active user of a business. The caller holds the business's wallet lock.
CREATE FUNCTION notify_business(
  p_business_id uuid, p_type text, p_payload jsonb, p_related_business_id uuid, p_now timestamptz
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  v_notification_id uuid;
BEGIN
  FOR v_notification_id IN
    INSERT INTO notifications (user_id, type, payload, related_business_id, created_at)
    SELECT id, p_type, p_payload, p_related_business_id, p_now
    FROM users WHERE business_id = p_business_id AND status = 'active'
    RETURNING id
  LOOP
    PERFORM append_event(p_business_id, 'notification', v_notification_id, p_now);
  END LOOP;
END $$;

-- The only writer of balances. The caller holds the wallet's row lock, has checked the funds,
-- and passes the version at which it checked them.
CREATE FUNCTION post_ledger_entry(
  p_wallet_id uuid, p_expected_version bigint, p_entry_id uuid, p_txn_id uuid,
  p_kind ledger_entry_kind, p_amount_minor bigint, p_now timestamptz
) RETURNS wallets LANGUAGE plpgsql AS $$
DECLARE
  v_wallet wallets;
BEGIN
  UPDATE wallets SET
    balance_minor = balance_minor + p_amount_minor,
    version = version + 1,
    event_sequence = event_sequence + 1,
    -- Entry times never decrease within a wallet, even when two servers' clocks differ.
    updated_at = greatest(updated_at, p_now)
  WHERE id = p_wallet_id AND version = p_expected_version
  RETURNING * INTO v_wallet;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'wallet % is not at version %', p_wallet_id, p_expected_version;
  END IF;

  WITH entry AS (
    INSERT INTO ledger_entries
      (id, wallet_id, wallet_version, txn_id, kind, amount_minor, balance_after_minor, created_at)
    VALUES (p_entry_id, p_wallet_id, v_wallet.version, p_txn_id, p_kind, p_amount_minor,
      v_wallet.balance_minor, v_wallet.updated_at)
  ), event AS (
    INSERT INTO events (business_id, sequence, type, record_id, created_at)
    VALUES (v_wallet.business_id, v_wallet.event_sequence, 'ledger_entry', p_entry_id, p_now)
  )
  INSERT INTO daily_ledger_totals AS totals (wallet_id, day, kind, amount_minor)
  SELECT p_wallet_id, (v_wallet.updated_at AT TIME ZONE time_zone)::date, p_kind, p_amount_minor
  FROM network
  ON CONFLICT (wallet_id, day, kind) DO UPDATE SET
    amount_minor = totals.amount_minor + excluded.amount_minor;

  IF v_wallet.low_balance_threshold_minor > 0
    AND v_wallet.balance_minor < v_wallet.low_balance_threshold_minor
    AND v_wallet.balance_minor - p_amount_minor >= v_wallet.low_balance_threshold_minor
  THEN
    PERFORM notify_business(v_wallet.business_id, 'low_balance',
      jsonb_build_object('balance_minor', v_wallet.balance_minor), NULL, p_now);
  END IF;

  RETURN v_wallet;
END $$;
