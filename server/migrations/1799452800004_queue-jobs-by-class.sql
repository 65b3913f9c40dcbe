-- Up Migration

ALTER TABLE cache_entries DROP rarity_score;
ALTER TABLE prefetch_queues DROP turn_number;

CREATE TYPE prefetch_job_class AS ENUM ('missing', 'refresh');

-- The earlier jobs become refreshes, so that their backlog delays no newcomer. A job becomes missing when an app
-- queues it with isRefresh=false.
ALTER TABLE prefetch_jobs
  ADD job_class prefetch_job_class NOT NULL DEFAULT 'refresh',
  ADD position bigint NOT NULL DEFAULT 0, -- orders the account's pending jobs of the class
  ADD queued_at timestamptz NOT NULL DEFAULT now(); -- when the job became pending in its class

UPDATE prefetch_jobs job SET position = ordered.position FROM (
  SELECT id, row_number() OVER (PARTITION BY account_id ORDER BY stage, failure_count, sort_key) - 1 AS position
  FROM prefetch_jobs WHERE status = 'pending'
) ordered WHERE job.id = ordered.id;

ALTER TABLE prefetch_jobs DROP stage, DROP sort_key,
  ALTER job_class DROP DEFAULT, ALTER position DROP DEFAULT, ALTER queued_at DROP DEFAULT;
CREATE INDEX ON prefetch_jobs (account_id, job_class, position, id) WHERE status = 'pending';

-- An account's pending jobs of one class. Triggers keep the counts, so that no poll or lease has to count jobs.
CREATE TABLE prefetch_backlogs (
  account_id bigint NOT NULL REFERENCES prefetch_queues ON DELETE CASCADE,
  job_class prefetch_job_class NOT NULL,
  job_count bigint NOT NULL DEFAULT 0,
  price_count bigint NOT NULL DEFAULT 0,
  turn_number bigint NOT NULL DEFAULT 0, -- the lowest of a class is served next
  PRIMARY KEY (account_id, job_class)
);
CREATE INDEX ON prefetch_backlogs (job_class, turn_number) WHERE job_count > 0;

INSERT INTO prefetch_backlogs (account_id, job_class, job_count, price_count)
SELECT account_id, job_class, count(job.id), count(*) FILTER (WHERE resource_type = 'price')
FROM prefetch_queues CROSS JOIN unnest(enum_range(NULL::prefetch_job_class)) AS job_class
LEFT JOIN (SELECT * FROM prefetch_jobs WHERE status = 'pending') job USING (account_id, job_class)
GROUP BY account_id, job_class;

-- A statement calls this once per backlog. A second update of a row would check its foreign key, and so wait for a
-- sign-out that is itself waiting for the jobs.
CREATE FUNCTION adjust_backlog (account_id bigint, job_class prefetch_job_class, job_delta bigint, price_delta bigint)
RETURNS void LANGUAGE sql AS $$
  UPDATE prefetch_backlogs backlog SET job_count = job_count + job_delta, price_count = price_count + price_delta
  WHERE backlog.account_id = adjust_backlog.account_id AND backlog.job_class = adjust_backlog.job_class
$$;

CREATE FUNCTION count_pending_jobs () RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM adjust_backlog(account_id, job_class, count(*), count(*) FILTER (WHERE resource_type = 'price'))
    FROM new_jobs WHERE status = 'pending' GROUP BY account_id, job_class;
  ELSIF TG_OP = 'DELETE' THEN
    PERFORM adjust_backlog(account_id, job_class, -count(*), -count(*) FILTER (WHERE resource_type = 'price'))
    FROM old_jobs WHERE status = 'pending' GROUP BY account_id, job_class;
  ELSE
    PERFORM adjust_backlog(account_id, job_class, job_delta, price_delta) FROM (
      SELECT account_id, job_class, sum(delta) AS job_delta, sum(delta * (resource_type = 'price')::int) AS price_delta
      FROM (SELECT *, 1 AS delta FROM new_jobs UNION ALL SELECT *, -1 FROM old_jobs) job
      WHERE status = 'pending' GROUP BY account_id, job_class
    ) change WHERE job_delta <> 0 OR price_delta <> 0;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted_jobs AFTER INSERT ON prefetch_jobs
REFERENCING NEW TABLE AS new_jobs EXECUTE FUNCTION count_pending_jobs();

CREATE TRIGGER count_deleted_jobs AFTER DELETE ON prefetch_jobs
REFERENCING OLD TABLE AS old_jobs EXECUTE FUNCTION count_pending_jobs();

CREATE TRIGGER count_updated_jobs AFTER UPDATE ON prefetch_jobs
REFERENCING OLD TABLE AS old_jobs NEW TABLE AS new_jobs EXECUTE FUNCTION count_pending_jobs();
