-- Up Migration

CREATE TABLE enrolment_drafts (
  client_id uuid PRIMARY KEY REFERENCES clients ON DELETE CASCADE,
  step integer NOT NULL CHECK (step BETWEEN 1 AND 5),
  answers_json jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
