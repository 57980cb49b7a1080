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
