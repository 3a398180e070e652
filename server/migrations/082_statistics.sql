-- The planner takes a business that its statistics have not seen to be empty, and then scans it for
-- each row of a join. By default, a table is analyzed only after a tenth of its rows have changed,
-- which a new shop beside a large one may not cause for weeks.
ALTER TABLE customers SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE accounts SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE guarantors SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE plans SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE plan_guarantors SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE agreements SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE installments SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE payments SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE reminders SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE visits SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE cash_entries SET (autovacuum_analyze_scale_factor = 0.002);
ALTER TABLE activity SET (autovacuum_analyze_scale_factor = 0.002);
