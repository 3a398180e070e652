CREATE DOMAIN cnic AS text CHECK (VALUE ~ '^[0-9]{13}$');

-- father_name, cnic and address are null only on imported profiles.
CREATE TABLE customers (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  client_id uuid,
  name text NOT NULL,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  father_name text,
  cnic cnic,
  mobile text NOT NULL,
  alt_phone text,
  address text,
  occupation text,
  monthly_income integer CHECK (monthly_income >= 0),
  cnic_front_file_id uuid,
  cnic_back_file_id uuid,
  area text,
  assigned_member_id uuid,
  search_text text NOT NULL,
  import_id uuid,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id),
  CONSTRAINT customers_cnic_key UNIQUE (business_id, cnic),
  FOREIGN KEY (business_id, cnic_front_file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (business_id, cnic_back_file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (business_id, assigned_member_id) REFERENCES members DEFERRABLE,
  FOREIGN KEY (business_id, created_by) REFERENCES members DEFERRABLE
);
CREATE INDEX customers_by_name ON customers (business_id, sort_name, id);
CREATE INDEX customers_search ON customers USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);

-- A customer's replayed totals, and the row that every write to their account locks. It is apart
-- from customers so that a payment does not rewrite the search index.
CREATE TABLE accounts (
  business_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  balance bigint NOT NULL,
  arrears bigint NOT NULL,
  risk_score smallint NOT NULL CHECK (risk_score BETWEEN 0 AND 100),
  next_due_date date,
  review_on date,
  PRIMARY KEY (business_id, customer_id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers ON DELETE CASCADE,
  CHECK (arrears BETWEEN 0 AND balance)
) WITH (fillfactor = 85);
CREATE INDEX accounts_by_review_day ON accounts (business_id, review_on) WHERE review_on IS NOT NULL;
CREATE INDEX accounts_by_risk ON accounts (business_id, risk_score);

-- customer_id has no foreign key: an entry outlives its customer and passes to the next customer
-- with the same CNIC.
CREATE TABLE blacklist_entries (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  customer_id uuid NOT NULL,
  name text NOT NULL,
  cnic cnic,
  reason text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, customer_id),
  UNIQUE (business_id, cnic),
  FOREIGN KEY (business_id, created_by) REFERENCES members DEFERRABLE
);

-- Only name is certain on an imported guarantor.
CREATE TABLE guarantors (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  father_name text,
  cnic cnic,
  mobile text,
  alt_phone text,
  address text,
  occupation text,
  monthly_income integer CHECK (monthly_income >= 0),
  cnic_front_file_id uuid,
  cnic_back_file_id uuid,
  relation text,
  search_text text NOT NULL,
  import_id uuid,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id),
  CONSTRAINT guarantors_cnic_key UNIQUE (business_id, cnic),
  FOREIGN KEY (business_id, cnic_front_file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (business_id, cnic_back_file_id) REFERENCES files DEFERRABLE
);
CREATE INDEX guarantors_by_name ON guarantors (business_id, sort_name, id);
CREATE INDEX guarantors_search ON guarantors USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);

CREATE TABLE customer_guarantors (
  business_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  guarantor_id uuid NOT NULL,
  relation text,
  PRIMARY KEY (business_id, customer_id, guarantor_id),
  FOREIGN KEY (business_id, customer_id) REFERENCES customers ON DELETE CASCADE,
  FOREIGN KEY (business_id, guarantor_id) REFERENCES guarantors DEFERRABLE
);
CREATE INDEX customer_guarantors_by_guarantor ON customer_guarantors (business_id, guarantor_id);
