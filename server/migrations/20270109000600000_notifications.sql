-- Up Migration

CREATE TABLE news (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  idempotency_key text NOT NULL UNIQUE,
  category text NOT NULL CHECK (category IN ('newsletters', 'promotions', 'updates')),
  title text NOT NULL,
  body text NOT NULL,
  -- The highest clients.sequence_number that a committed batch has covered.
  client_cursor bigint NOT NULL DEFAULT 0,
  recipient_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  completed_at timestamptz(3)
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('account', 'payment', 'appointment', 'document', 'news')),
  title text NOT NULL,
  -- A news item's body is stored once, in `news`, instead of once per recipient.
  body text,
  news_id uuid REFERENCES news,
  deep_link text NOT NULL,
  read_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(body, news_id) = 1)
);

CREATE INDEX notifications_inbox_index ON notifications (client_id, sequence_number DESC);
CREATE INDEX notifications_unread_index ON notifications (client_id) WHERE read_at IS NULL;
CREATE UNIQUE INDEX notifications_news_index ON notifications (news_id, client_id)
  WHERE news_id IS NOT NULL;

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);

CREATE INDEX push_tokens_session_index ON push_tokens (session_id);

-- A missing row or a NULL means that the client has not chosen. Read it through is_subscribed.
CREATE TABLE preferences (
  client_id uuid PRIMARY KEY REFERENCES clients ON DELETE CASCADE,
  newsletters boolean,
  promotions boolean,
  updates boolean,
  updated_at timestamptz(3) NOT NULL
);

-- The client's choice for a news category, or its default: only `updates` starts on.
CREATE FUNCTION is_subscribed(subscriber_id uuid, category text) RETURNS boolean
LANGUAGE sql STABLE AS $$
  SELECT coalesce(
    (SELECT CASE category
       WHEN 'newsletters' THEN newsletters
       WHEN 'promotions' THEN promotions
       WHEN 'updates' THEN updates
     END
     FROM preferences WHERE client_id = subscriber_id),
    category = 'updates')
$$;
