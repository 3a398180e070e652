-- Without these, matching each batch of a register, and undoing an import, read the whole shop.
CREATE INDEX customers_by_mobile ON customers (business_id, mobile);
CREATE INDEX guarantors_by_phone ON guarantors (business_id, coalesce(mobile, alt_phone));
CREATE INDEX customers_by_import ON customers (business_id, import_id) WHERE import_id IS NOT NULL;
CREATE INDEX guarantors_by_import ON guarantors (business_id, import_id) WHERE import_id IS NOT NULL;
