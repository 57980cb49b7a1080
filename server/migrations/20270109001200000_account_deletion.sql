-- Up Migration

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL UNIQUE REFERENCES clients,
  status text NOT NULL CHECK (status IN ('pending', 'completed')),
  requested_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3),
  CHECK ((status = 'completed') = (completed_at IS NOT NULL))
);

CREATE INDEX deletion_requests_status_index ON deletion_requests (status, sequence_number);
