-- json_populate_recordset, for a few rows. The planner expects 100 rows from that function, and would
-- join them to a table by scanning it.
CREATE FUNCTION parse_rows(row_type anyelement, json_rows json) RETURNS SETOF anyelement
  LANGUAGE plpgsql STABLE ROWS 1 AS $$
BEGIN
  RETURN QUERY SELECT * FROM json_populate_recordset(row_type, json_rows);
END $$;
