-- html holds no fonts and only refers to the logo. logo_file_id keeps that file after the business
-- replaces its logo. pdf_file_id is null until the first download, and again after an edit.
ALTER TABLE agreements
  ADD html text NOT NULL,
  ADD logo_file_id uuid,
  ADD pdf_file_id uuid,
  ADD FOREIGN KEY (business_id, logo_file_id) REFERENCES files DEFERRABLE,
  ADD FOREIGN KEY (business_id, pdf_file_id) REFERENCES files DEFERRABLE;

CREATE INDEX agreements_by_logo ON agreements (business_id, logo_file_id)
  WHERE logo_file_id IS NOT NULL;
CREATE INDEX agreements_by_pdf ON agreements (business_id, pdf_file_id)
  WHERE pdf_file_id IS NOT NULL;
