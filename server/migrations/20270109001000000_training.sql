-- Up Migration

CREATE TABLE training_videos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  topic text NOT NULL DEFAULT 'general'
    CHECK (topic IN ('general', 'installation', 'driving', 'unlock', 'payments')),
  summary text NOT NULL DEFAULT '',
  storage_key text NOT NULL UNIQUE,
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  duration_sec integer NOT NULL CHECK (duration_sec > 0),
  required boolean NOT NULL,
  sort_order integer NOT NULL
);

CREATE TABLE video_progress (
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  video_id uuid NOT NULL REFERENCES training_videos ON DELETE CASCADE,
  watched_sec integer NOT NULL CHECK (watched_sec >= 0),
  completed boolean NOT NULL,
  completed_at timestamptz(3),
  PRIMARY KEY (client_id, video_id),
  CHECK (completed = (completed_at IS NOT NULL))
);

CREATE INDEX video_progress_video_index ON video_progress (video_id);
