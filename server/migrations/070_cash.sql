CREATE TYPE cash_entry_kind AS ENUM (
  'payment', 'payment_deleted', 'advance', 'advance_changed', 'held', 'held_returned', 'refund',
  'handover'
);

-- Shared by entries and hand-overs, so that an entry is known to be before or after a hand-over.
CREATE SEQUENCE cash_entry_numbers;

-- Money that a member took (positive) or gave up (negative), by any method. A correction is a new
-- row on the day it is made, so the sheet of a past day never changes. A payment's entry has the
-- payment's clientId as its id. plan_id has no foreign key, which would need an index on all rows.
CREATE TABLE cash_entries (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  entry_number bigint NOT NULL DEFAULT nextval('cash_entry_numbers'),
  member_id uuid NOT NULL,
  kind cash_entry_kind NOT NULL,
  method payment_method NOT NULL,
  amount integer NOT NULL CHECK (amount <> 0),
  -- False for what an owner took, which they owe to nobody.
  is_owed boolean NOT NULL,
  entered_on date NOT NULL,
  date date NOT NULL,
  plan_id uuid,
  reference text,
  awaits_verification boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX cash_entries_by_day ON cash_entries (business_id, entered_on, entry_number);
CREATE INDEX cash_entries_unverified ON cash_entries (business_id, entry_number)
  WHERE awaits_verification;
CREATE INDEX cash_entries_advances ON cash_entries (business_id, plan_id)
  WHERE kind IN ('advance', 'advance_changed');

-- The sum of a member's owed cash entries on one day. Cash in hand is the sum of their days.
CREATE TABLE cash_days (
  business_id uuid NOT NULL,
  member_id uuid NOT NULL,
  day date NOT NULL,
  amount bigint NOT NULL,
  PRIMARY KEY (business_id, member_id, day),
  FOREIGN KEY (business_id, member_id) REFERENCES members ON DELETE CASCADE
) WITH (fillfactor = 70);

CREATE TYPE handover_status AS ENUM ('pending', 'confirmed', 'rejected');

-- is_return marks cash that the shop gives back to a member who handed over more than they owed.
CREATE TABLE handovers (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  entry_number bigint NOT NULL DEFAULT nextval('cash_entry_numbers'),
  client_id uuid NOT NULL,
  member_id uuid NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  is_return boolean NOT NULL,
  status handover_status NOT NULL,
  reject_reason text,
  decided_by uuid,
  decided_at timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, member_id) REFERENCES members DEFERRABLE,
  FOREIGN KEY (business_id, decided_by) REFERENCES members DEFERRABLE,
  CHECK ((status = 'pending') = (decided_at IS NULL))
);
CREATE INDEX handovers_by_entry ON handovers (business_id, entry_number);
CREATE INDEX handovers_by_member ON handovers (business_id, member_id, created_at);
CREATE INDEX handovers_pending ON handovers (business_id, member_id) WHERE status = 'pending';
