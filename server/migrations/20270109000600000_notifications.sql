-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('account', 'payment', 'appointment', 'document', 'news')),
  title text NOT NULL,
  body text NOT NULL,
  deep_link text NOT NULL,
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX notifications_inbox_index ON notifications (client_id, sequence_number DESC);
CREATE INDEX notifications_unread_index ON notifications (client_id) WHERE read_at IS NULL;
