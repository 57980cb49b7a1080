-- Up Migration

-- One row per change. A client's newest row is the current term.
CREATE TABLE program_terms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('set', 'extended', 'shortened', 'corrected')),
  summary text NOT NULL,
  start_date date NOT NULL,
  -- The last day of the term. NULL for an indefinite term.
  end_date date CHECK (end_date > start_date),
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX program_terms_client_index ON program_terms (client_id, sequence_number DESC);

CREATE TABLE account_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX account_records_client_index ON account_records (client_id);
CREATE INDEX account_records_expiry_index ON account_records (expires_at);
