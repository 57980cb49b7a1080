-- Up Migration

CREATE TABLE enrolment_drafts (
  client_id uuid PRIMARY KEY REFERENCES clients ON DELETE CASCADE,
  step integer NOT NULL CHECK (step BETWEEN 1 AND 5),
  answers_json jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

-- What the client accepted by submitting. The program's settings can change afterwards.
CREATE TABLE terms_acceptances (
  client_id uuid PRIMARY KEY REFERENCES clients,
  terms_url text NOT NULL,
  enrolment_fee_cents integer NOT NULL,
  monthly_fee_cents integer NOT NULL,
  unlock_fee_cents integer,
  accepted_at timestamptz(3) NOT NULL
);
