CREATE TABLE imports (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  file_name text NOT NULL,
  account_count integer NOT NULL CHECK (account_count > 0),
  customer_count integer NOT NULL,
  balance bigint NOT NULL CHECK (balance >= 0),
  -- The activity position before this import. A later entry for one of its accounts blocks undo.
  position bigint NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  undone_at timestamptz,
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, position),
  FOREIGN KEY (business_id, created_by) REFERENCES members DEFERRABLE
);

-- The blank profile fields that an import filled in on existing customers, which undo clears.
CREATE TABLE import_filled_fields (
  business_id uuid NOT NULL,
  import_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  field_names text[] NOT NULL,
  PRIMARY KEY (business_id, import_id, customer_id),
  FOREIGN KEY (business_id, import_id) REFERENCES imports ON DELETE CASCADE
    DEFERRABLE INITIALLY DEFERRED
);

-- Written outside the import's transaction, so that any server process can report it meanwhile.
-- A business's imports take turns, so one row is enough.
CREATE UNLOGGED TABLE import_progress (
  business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
  client_id uuid NOT NULL,
  saved_count integer NOT NULL,
  total_count integer NOT NULL
);

CREATE INDEX plans_by_import ON plans (business_id, import_id, customer_id)
  WHERE import_id IS NOT NULL;
