-- Up Migration

CREATE TABLE accounts (
  client_id uuid PRIMARY KEY REFERENCES clients ON DELETE CASCADE,
  balance_cents integer NOT NULL DEFAULT 0,
  next_due_date date,
  compliance text NOT NULL DEFAULT 'good' CHECK (compliance IN ('good', 'overdue')),
  -- First day of the next unbilled cycle. NULL until billing starts.
  next_billing_date date,
  -- The last next_due_date for which a reminder was sent.
  reminded_due_date date,
  CHECK ((balance_cents > 0) = (next_due_date IS NOT NULL))
);

CREATE INDEX accounts_billing_index ON accounts (next_billing_date, client_id)
  WHERE next_billing_date IS NOT NULL;
-- An overdue account concerns the billing job only when its balance is below the minimum payment.
CREATE INDEX accounts_due_index ON accounts (next_due_date, client_id)
  WHERE next_due_date IS NOT NULL AND (compliance = 'good' OR balance_cents < 100);

CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL REFERENCES clients,
  kind text NOT NULL CHECK (kind IN (
    'opening_balance', 'enrolment_fee', 'monthly_fee', 'charge',
    'payment', 'refund', 'credit', 'write_off'
  )),
  -- Positive for a debit, negative for a payment or credit.
  amount_cents integer NOT NULL CHECK (amount_cents <> 0),
  balance_after_cents integer NOT NULL,
  description text NOT NULL,
  due_date date,
  payment_id uuid REFERENCES payments,
  idempotency_key text,
  created_at timestamptz(3) NOT NULL,
  CHECK ((amount_cents > 0) = (due_date IS NOT NULL))
);

CREATE INDEX ledger_entries_client_index ON ledger_entries (client_id, sequence_number DESC);
CREATE UNIQUE INDEX ledger_entries_payment_index ON ledger_entries (payment_id, kind)
  WHERE payment_id IS NOT NULL;
CREATE UNIQUE INDEX ledger_entries_idempotency_index ON ledger_entries (client_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE ON ledger_entries
  FOR EACH ROW EXECUTE FUNCTION reject_ledger_change();

-- The unpaid part of each debit. A client's rows sum to the balance when it is positive.
CREATE TABLE unsettled_debits (
  ledger_entry_id uuid PRIMARY KEY REFERENCES ledger_entries,
  client_id uuid NOT NULL REFERENCES clients,
  due_date date NOT NULL,
  unsettled_cents integer NOT NULL CHECK (unsettled_cents > 0)
);

CREATE INDEX unsettled_debits_client_index ON unsettled_debits (client_id, due_date);

CREATE TABLE autopay (
  client_id uuid PRIMARY KEY REFERENCES clients ON DELETE CASCADE,
  enabled boolean NOT NULL,
  method_id uuid REFERENCES payment_methods,
  charge_day integer NOT NULL CHECK (charge_day BETWEEN 1 AND 28),
  next_run_date date,
  consent_text text,
  consented_at timestamptz(3),
  -- Both flags describe the run on next_run_date, and are cleared when that date changes.
  is_card_checked boolean NOT NULL DEFAULT false,
  is_run_announced boolean NOT NULL DEFAULT false,
  CHECK (enabled = (method_id IS NOT NULL)),
  CHECK (enabled = (next_run_date IS NOT NULL))
);

CREATE INDEX autopay_run_index ON autopay (next_run_date, client_id) WHERE enabled;
CREATE INDEX autopay_card_check_index ON autopay (next_run_date, client_id)
  WHERE enabled AND NOT is_card_checked;
CREATE INDEX autopay_announcement_index ON autopay (next_run_date, client_id)
  WHERE enabled AND NOT is_run_announced;
