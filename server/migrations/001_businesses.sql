-- Every business table has business_id in its keys, foreign keys and indexes, so that a row cannot
-- point into another business. Foreign keys that must not cascade are DEFERRABLE, so that deleting
-- a whole business can defer them.

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TYPE member_role AS ENUM ('owner', 'staff', 'recovery');

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  city text NOT NULL,
  phone text NOT NULL,
  logo_file_id uuid,
  default_markup_pct numeric(5, 2) NOT NULL CHECK (default_markup_pct BETWEEN 0 AND 200),
  agreement_terms text NOT NULL,
  reminder_template text NOT NULL,
  overdue_template text NOT NULL,
  guarantor_template text NOT NULL,
  receipt_template text NOT NULL,
  delete_at timestamptz,
  created_at timestamptz NOT NULL
);

-- A removed member's row stays, inactive, so that their name stays on what they recorded.
CREATE TABLE members (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL,
  role member_role NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX members_by_user ON members (user_id);
CREATE UNIQUE INDEX members_one_active_per_user ON members (user_id) WHERE active;

CREATE TABLE files (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  content_type text NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id)
);
-- Photos and PDFs are compressed already.
ALTER TABLE files ALTER content SET STORAGE EXTERNAL;
ALTER TABLE businesses ADD FOREIGN KEY (id, logo_file_id) REFERENCES files DEFERRABLE;

-- Raised by a write's last statement. Its row lock is held through the commit, so positions become
-- visible in order and a sync cursor never skips one.
CREATE TABLE activity_counters (
  business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
  position bigint NOT NULL
) WITH (fillfactor = 50);

-- The audit trail, the sync feed and the record of every clientId. member_id is null for a job.
CREATE TABLE activity (
  business_id uuid NOT NULL REFERENCES activity_counters ON DELETE CASCADE,
  position bigint NOT NULL,
  member_id uuid,
  action text NOT NULL,
  summary text NOT NULL,
  record_id uuid,
  client_id uuid,
  customer_ids uuid[] NOT NULL,
  rebuilds_book boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, position)
);
CREATE UNIQUE INDEX activity_client_id_key ON activity (business_id, client_id)
  WHERE client_id IS NOT NULL;
