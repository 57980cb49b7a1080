-- Up Migration

CREATE TABLE payment_methods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL REFERENCES clients,
  processor_ref text NOT NULL,
  brand text NOT NULL,
  last4 text NOT NULL CHECK (last4 ~ '^[0-9]{4}$'),
  exp_month integer NOT NULL CHECK (exp_month BETWEEN 1 AND 12),
  exp_year integer NOT NULL,
  is_default boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- The row outlives removal, so that receipts keep their card details.
  removed_at timestamptz(3),
  CHECK (removed_at IS NULL OR NOT is_default)
);

CREATE INDEX payment_methods_client_index ON payment_methods (client_id);
CREATE UNIQUE INDEX payment_methods_default_index ON payment_methods (client_id) WHERE is_default;

CREATE SEQUENCE receipt_numbers;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  purpose text NOT NULL CHECK (purpose IN ('balance', 'unlock', 'enrolment')),
  method_id uuid NOT NULL REFERENCES payment_methods,
  device_id uuid REFERENCES devices,
  is_autopay boolean NOT NULL DEFAULT false,
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed', 'refunded')),
  failure_code text,
  processor_ref text,
  receipt_no text NOT NULL UNIQUE,
  idempotency_key text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  settled_at timestamptz(3),
  -- Set on a payment that failed without the processor's confirmation.
  recheck_until timestamptz(3),
  UNIQUE (client_id, idempotency_key),
  CHECK ((purpose = 'unlock') = (device_id IS NOT NULL))
);

CREATE INDEX payments_history_index ON payments (client_id, sequence_number DESC);
-- Balance and enrolment payments both draw on the balance, so they share one pending entry.
CREATE UNIQUE INDEX payments_pending_index ON payments (client_id, (purpose = 'unlock'))
  WHERE status = 'pending';
-- `settled_at IS NULL` restricts this index to the queries that repeat it. Otherwise the planner,
-- which usually sees no pending rows, scans it whole to find one client's pending payments.
CREATE INDEX payments_reconciliation_index ON payments (sequence_number)
  WHERE status = 'pending' AND settled_at IS NULL;
CREATE INDEX payments_recheck_index ON payments (sequence_number) WHERE recheck_until IS NOT NULL;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  reason text NOT NULL CHECK (reason IN ('staff_request', 'device_not_active', 'late_success')),
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
  created_at timestamptz(3) NOT NULL,
  settled_at timestamptz(3)
);

CREATE INDEX refunds_unresolved_index ON refunds (sequence_number) WHERE status <> 'succeeded';

CREATE TABLE unlock_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- The order of the staff feed. A change to the row assigns it a new value.
  feed_position bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  client_id uuid NOT NULL REFERENCES clients,
  device_id uuid NOT NULL REFERENCES devices,
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  code text NOT NULL CHECK (code ~ '^[0-9]{8}$'),
  issued_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX unlock_codes_client_index ON unlock_codes (client_id, sequence_number DESC);
