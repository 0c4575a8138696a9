CREATE TABLE categories (
  id text PRIMARY KEY,
  name text NOT NULL,
  sort integer NOT NULL
);

INSERT INTO categories (id, name, sort) VALUES
  ('airtime', 'Airtime', 1),
  ('tv', 'Digital TV', 2),
  ('pins', 'Entertainment PINs', 3),
  ('other', 'Other', 4);

CREATE TYPE input_type AS ENUM ('phone', 'account', 'none');

CREATE TABLE products (
  id uuid PRIMARY KEY,
  category_id text NOT NULL REFERENCES categories,
  provider_code text NOT NULL UNIQUE,
  operator_name text NOT NULL,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  face_value_minor bigint CHECK (face_value_minor > 0),
  min_minor bigint CHECK (min_minor > 0),
  max_minor bigint CHECK (max_minor >= min_minor),
  discount_bps integer CHECK (discount_bps BETWEEN 0 AND 9999),
  unit_cost_minor bigint CHECK (unit_cost_minor BETWEEN 1 AND coalesce(face_value_minor, 0)),
  cost_minor_or_rate bigint GENERATED ALWAYS AS (coalesce(unit_cost_minor, discount_bps)) STORED,
  commission_bps integer NOT NULL DEFAULT 0 CHECK (commission_bps BETWEEN 0 AND 10000),
  input_type input_type NOT NULL,
  prefixes text[] NOT NULL DEFAULT '{}',
  account_min_length smallint CHECK (account_min_length > 0),
  account_max_length smallint CHECK (account_max_length >= account_min_length),
  provider_available boolean NOT NULL DEFAULT true,
  -- The admin's switch. Null follows provider_available.
  availability_override boolean,
  retired_at timestamptz,
  available boolean GENERATED ALWAYS AS (
    retired_at IS NULL AND coalesce(availability_override, provider_available)
  ) STORED,
  -- Folded as normalizeSearchText folds a query.
  search_text text GENERATED ALWAYS AS (lower(regexp_replace(
    normalize(operator_name || ' ' || name || ' ' || provider_code, NFD), '[\u0300-\u036f]', '', 'g'
  ))) STORED,
  -- The value of network.catalog_version at the product's last change.
  version bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (num_nonnulls(discount_bps, unit_cost_minor) = 1),
  CHECK (num_nonnulls(face_value_minor, min_minor) = 1),
  CHECK ((min_minor IS NULL) = (max_minor IS NULL))
);
CREATE INDEX products_by_version ON products (version);

-- Sales refer to products without a foreign key, whose row lock every concurrent
-- sale of a popular product would share. Products are retired instead of deleted.
CREATE TRIGGER products_are_never_deleted BEFORE DELETE OR TRUNCATE ON products
  EXECUTE FUNCTION reject_modification();
