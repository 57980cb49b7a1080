-- Up Migration

CREATE TABLE one_time_codes (
  email text NOT NULL,
  -- What the code authorises. A code issued for one scope is invalid in every other.
  scope text NOT NULL,
  code_hmac bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email, scope)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX sessions_client_index ON sessions (client_id);
CREATE INDEX sessions_expiry_index ON sessions (expires_at);
