-- Up Migration

CREATE TABLE notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
  author_role text NOT NULL CHECK (author_role IN ('client', 'staff')),
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3)
);

CREATE INDEX notes_client_index ON notes (client_id, sequence_number DESC);
CREATE INDEX notes_staff_feed_index ON notes (sequence_number DESC) WHERE author_role = 'client';
