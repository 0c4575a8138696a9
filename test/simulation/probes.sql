-- Installed only in the simulation's database. The triggers record facts that later changes
-- overwrite, such as the credit limit at the time of a sale. They never refuse a write.

CREATE TABLE probed_debits (
  entry_id uuid NOT NULL,
  status business_status NOT NULL,
  credit_limit_minor bigint NOT NULL
);

CREATE FUNCTION probe_debit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO probed_debits
  SELECT NEW.id, b.status, b.credit_limit_minor
  FROM wallets w JOIN businesses b ON b.id = w.business_id WHERE w.id = NEW.wallet_id;
  RETURN NULL;
END $$;

CREATE TRIGGER probe_debit AFTER INSERT ON ledger_entries
  FOR EACH ROW WHEN (NEW.kind = 'sale') EXECUTE FUNCTION probe_debit();

-- The seller's parent at settlement, which earns the commission.
CREATE TABLE probed_settlements (sale_id uuid NOT NULL, parent_id uuid);

CREATE FUNCTION probe_settlement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO probed_settlements
  SELECT NEW.id, parent_business_id FROM businesses WHERE id = NEW.business_id;
  RETURN NULL;
END $$;

CREATE TRIGGER probe_settlement AFTER UPDATE ON sales
  FOR EACH ROW WHEN (OLD.settled_at IS NULL AND NEW.settled_at IS NOT NULL)
  EXECUTE FUNCTION probe_settlement();

-- One row for each change that raises a distributor's credit exposure.
CREATE TABLE probed_credit_grants (
  business_id uuid NOT NULL,
  exposure_minor bigint NOT NULL,
  allowance_minor bigint NOT NULL
);

-- A correction may deepen a debt at any moment, whatever the allowance,
-- so a debt counts only while the wallet's latest debit is a sale.
CREATE FUNCTION get_sale_debt(p_business_id uuid) RETURNS bigint LANGUAGE sql AS $$
  SELECT -w.balance_minor FROM wallets w
  WHERE w.business_id = p_business_id AND 'sale' = (
    SELECT kind FROM ledger_entries WHERE wallet_id = w.id AND amount_minor < 0
    ORDER BY wallet_version DESC LIMIT 1)
$$;

CREATE FUNCTION probe_credit_grant() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  v_debt_minor bigint := (SELECT -balance_minor FROM wallets WHERE business_id = NEW.id);
  v_previous_exposure_minor bigint := CASE WHEN NEW.parent_business_id = OLD.parent_business_id
    THEN greatest(OLD.credit_limit_minor, v_debt_minor) ELSE 0 END;
BEGIN
  IF greatest(NEW.credit_limit_minor, v_debt_minor) > v_previous_exposure_minor THEN
    INSERT INTO probed_credit_grants
    SELECT NEW.id, sum(greatest(child.credit_limit_minor, get_sale_debt(child.id))),
      parent.credit_allowance_minor
    FROM businesses parent JOIN businesses child ON child.parent_business_id = parent.id
    WHERE parent.id = NEW.parent_business_id
    GROUP BY parent.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER probe_credit_grant AFTER UPDATE ON businesses
  FOR EACH ROW EXECUTE FUNCTION probe_credit_grant();

CREATE TABLE pruned_events (LIKE events);
CREATE VIEW all_events AS SELECT * FROM events UNION ALL SELECT * FROM pruned_events;

CREATE FUNCTION archive_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO pruned_events SELECT OLD.*;
  RETURN NULL;
END $$;

CREATE TRIGGER archive_event AFTER DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION archive_event();
