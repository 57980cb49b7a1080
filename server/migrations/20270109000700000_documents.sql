-- Up Migration

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  type text NOT NULL
    CHECK (type IN ('id_front', 'id_back', 'court_order', 'insurance', 'registration', 'other')),
  storage_key text NOT NULL UNIQUE,
  mime text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  -- SHA-256 of the uploaded parts, which identifies a retry after a lost reply.
  content_hash bytea,
  status text NOT NULL CHECK (status IN ('uploaded', 'approved', 'rejected')),
  reject_reason text,
  uploaded_at timestamptz(3) NOT NULL,
  reviewed_at timestamptz(3),
  CHECK ((status = 'rejected') = (reject_reason IS NOT NULL))
);

CREATE INDEX documents_client_index ON documents (client_id, type, sequence_number DESC);
CREATE INDEX documents_status_index ON documents (status, sequence_number);
