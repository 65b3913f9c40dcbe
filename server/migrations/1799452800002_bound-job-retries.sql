-- Up Migration

-- A failed job's available_at is the time from which queuing it makes another attempt.
ALTER TABLE prefetch_jobs ADD failed_run_count smallint NOT NULL DEFAULT 0; -- consecutive runs that ended as failed
UPDATE prefetch_jobs SET available_at = 'epoch' WHERE status <> 'pending';

DROP INDEX prefetch_jobs_account_id_stage_sort_key_idx;
CREATE INDEX ON prefetch_jobs (account_id, stage, failure_count, sort_key) WHERE status = 'pending';

-- These details were cached although no response could be built from them.
DELETE FROM cache_entries WHERE entry_type = 'detail'
  AND concat(body #>> '{community,have}', body #>> '{community,want}', body ->> 'master_id') !~ '^\d*$';
