-- Up Migration

CREATE TABLE clients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  auth_subject text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  state text NOT NULL
    CHECK (state IN ('prospect', 'enrolled_pending', 'installed', 'suspended', 'closed')),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  first_name text,
  last_name text,
  dob date,
  phone text,
  address_line text,
  city text,
  region text,
  postal_code text,
  licence_number text,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  plate text NOT NULL,
  vin text NOT NULL CHECK (vin ~ '^[A-HJ-NPR-Z0-9]{17}$'),
  -- True until the first installation. It lets the staff queue use a partial index.
  is_awaiting_device boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (client_id, vin)
);

CREATE INDEX vehicles_awaiting_device_index ON vehicles (sequence_number) WHERE is_awaiting_device;

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  serial text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
  installed_at timestamptz(3),
  removed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (status <> 'active' OR installed_at IS NOT NULL),
  CHECK ((status = 'removed') = (removed_at IS NOT NULL))
);

CREATE INDEX devices_client_index ON devices (client_id);
CREATE INDEX devices_vehicle_index ON devices (vehicle_id);
CREATE UNIQUE INDEX devices_current_index ON devices (vehicle_id) WHERE status <> 'removed';
CREATE UNIQUE INDEX devices_serial_index ON devices (serial) WHERE status <> 'removed';

CREATE TABLE client_imports (
  client_id uuid PRIMARY KEY REFERENCES clients,
  -- Identifies a repeat of the same request.
  request_hash bytea NOT NULL,
  created_at timestamptz(3) NOT NULL
);

-- Staff search. It uses built-in text search, so the database needs no extension.

-- Lower case, without accents or punctuation. NFKD does not decompose letters with a stroke.
CREATE FUNCTION normalize_words(words text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN lower(regexp_replace(
    translate(normalize(words, NFKD), 'ŁłØøĐđ', 'LlOoDd'),
    '[\u0300-\u036F\u2018\u2019!-/:-@\[-`{-~]', '', 'g'));

CREATE FUNCTION normalize_identifier(identifier text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN upper(translate(identifier, ' -', ''));

-- A hyphenated name is indexed whole and in parts, and a phone number with and without its prefix.
CREATE FUNCTION build_search_vector(
  first_name text, last_name text, email text, phone text, licence_number text
) RETURNS tsvector IMMUTABLE PARALLEL SAFE
  RETURN to_tsvector('simple', normalize_words(concat_ws(' ',
    first_name, last_name, replace(concat_ws(' ', first_name, last_name), '-', ' '),
    email, phone, right(phone, 10), licence_number)));

-- Words of 3 or more characters match as prefixes. A shorter prefix would match too many clients.
CREATE FUNCTION build_search_query(search text) RETURNS tsquery IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(
    plainto_tsquery('simple', normalize_words(search))::text, $$'[^' ]{3,}'$$, '\&:*', 'g'
  )::tsquery;

CREATE INDEX clients_state_index ON clients (state, sequence_number);
CREATE INDEX clients_search_index ON clients
  USING gin (build_search_vector(first_name, last_name, email, phone, licence_number));
CREATE INDEX vehicles_vin_index ON vehicles (vin);
CREATE INDEX vehicles_plate_index ON vehicles (normalize_identifier(plate));
CREATE INDEX devices_search_index ON devices (normalize_identifier(serial));
