-- Up Migration

CREATE TABLE program_settings (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL,
  support_phone text NOT NULL,
  support_email text NOT NULL,
  postal_address text NOT NULL,
  privacy_url text NOT NULL,
  terms_url text NOT NULL,
  currency text NOT NULL,
  country text NOT NULL,
  time_zone text NOT NULL,
  enrolment_fee_cents integer NOT NULL CHECK (enrolment_fee_cents >= 0),
  monthly_fee_cents integer NOT NULL CHECK (monthly_fee_cents >= 0),
  -- NULL where the program does not sell unlock codes.
  unlock_fee_cents integer CHECK (unlock_fee_cents > 0),
  required_document_types text[] NOT NULL
);

CREATE TABLE staff_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  revoked_at timestamptz(3)
);

CREATE TABLE audit_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  staff_key_id uuid NOT NULL REFERENCES staff_keys,
  operation_id text NOT NULL,
  path_parameters jsonb NOT NULL,
  field_names text[] NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('started', 'succeeded', 'failed')),
  created_at timestamptz(3) NOT NULL
);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
