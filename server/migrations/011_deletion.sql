-- The owner who asked for the deletion. Their login is deleted with the business.
ALTER TABLE businesses ADD delete_requested_by uuid REFERENCES users ON DELETE SET NULL;

-- Deleting a file checks every column that can refer to it. Without these indexes, each deleted
-- file would scan its business's rows.
CREATE INDEX customers_by_cnic_front ON customers (business_id, cnic_front_file_id)
  WHERE cnic_front_file_id IS NOT NULL;
CREATE INDEX customers_by_cnic_back ON customers (business_id, cnic_back_file_id)
  WHERE cnic_back_file_id IS NOT NULL;
CREATE INDEX guarantors_by_cnic_front ON guarantors (business_id, cnic_front_file_id)
  WHERE cnic_front_file_id IS NOT NULL;
CREATE INDEX guarantors_by_cnic_back ON guarantors (business_id, cnic_back_file_id)
  WHERE cnic_back_file_id IS NOT NULL;
CREATE INDEX agreements_by_signed_photo ON agreements (business_id, signed_photo_file_id)
  WHERE signed_photo_file_id IS NOT NULL;
