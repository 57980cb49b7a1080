-- Up Migration

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients ON DELETE CASCADE,
  slot_id uuid NOT NULL REFERENCES slots,
  service text NOT NULL CHECK (service IN ('installation', 'repair', 'removal')),
  status text NOT NULL
    CHECK (status IN ('booked', 'checked_in', 'completed', 'cancelled', 'no_show')),
  reminder_channels text[] NOT NULL CHECK (reminder_channels <@ ARRAY['email', 'sms', 'voice']),
  reminder_leads integer[] NOT NULL CHECK (reminder_leads <@ ARRAY[1440, 120]),
  check_in_code text CHECK (check_in_code ~ '^[0-9]{6}$'),
  checked_in_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX appointments_client_index ON appointments (client_id, sequence_number DESC);
CREATE INDEX appointments_slot_index ON appointments (slot_id);
CREATE INDEX appointments_check_in_index ON appointments (check_in_code, checked_in_at)
  WHERE check_in_code IS NOT NULL;

-- An opt-out belongs to the number, so it outlives any account that uses the number.
CREATE TABLE sms_opt_outs (
  phone text PRIMARY KEY,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX clients_sms_reply_index ON clients (phone);
