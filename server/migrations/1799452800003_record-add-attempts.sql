-- Up Migration

-- When the latest POST to the catalogue began or failed. Null once its outcome is known.
ALTER TABLE add_requests RENAME timed_out_at TO unresolved_at;
UPDATE add_requests SET unresolved_at = NULL WHERE instance_id IS NOT NULL;
