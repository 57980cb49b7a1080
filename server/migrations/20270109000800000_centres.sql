-- Up Migration

CREATE TABLE service_centres (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  address_text text NOT NULL,
  phone text NOT NULL,
  time_zone text NOT NULL,
  -- {"mon": {"opens": "08:00", "closes": "18:00"}, ...}; a closed day is absent.
  hours_json jsonb NOT NULL,
  services text[] NOT NULL CHECK (services <@ ARRAY['installation', 'repair', 'removal']),
  active boolean NOT NULL
);

CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  centre_id uuid NOT NULL REFERENCES service_centres,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  capacity integer NOT NULL CHECK (capacity >= 0),
  booked integer NOT NULL DEFAULT 0,
  UNIQUE (centre_id, starts_at),
  CHECK (ends_at > starts_at),
  CHECK (booked BETWEEN 0 AND capacity)
);
