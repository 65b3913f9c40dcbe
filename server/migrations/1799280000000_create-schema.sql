-- Up Migration

CREATE TABLE accounts (
  id bigint PRIMARY KEY, -- the catalogue's user id
  username text NOT NULL,
  currency text,
  encrypted_credentials bytea, -- null after the catalogue revoked the token
  folder_counts json, -- set only while the collection must be read folder by folder
  last_request_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE pending_sign_ins (
  request_token_hash bytea PRIMARY KEY,
  state_hash bytea NOT NULL,
  encrypted_credentials bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE token_bucket (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version bigint NOT NULL,
  state json NOT NULL
);

CREATE TABLE cache_entries (
  release_id bigint NOT NULL, -- 0 for sellerSettings
  entry_type text NOT NULL CHECK (entry_type IN ('detail', 'lowestPrice', 'suggestions', 'sellerSettings')),
  scope text NOT NULL, -- '' for detail, the currency for lowestPrice, otherwise the account id
  account_id bigint REFERENCES accounts ON DELETE CASCADE,
  data json, -- null when the catalogue has no such resource
  rarity_score real,
  fetched_at timestamptz, -- null until the first response
  leased_until timestamptz, -- set while a process has the catalogue call in flight
  PRIMARY KEY (release_id, entry_type, scope)
);
CREATE INDEX ON cache_entries (account_id) WHERE account_id IS NOT NULL;

CREATE SEQUENCE prefetch_turn_numbers;

CREATE TABLE prefetch_queues (
  account_id bigint PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  epoch uuid NOT NULL DEFAULT gen_random_uuid(), -- identifies the cursors that this row issued
  result_count bigint NOT NULL DEFAULT 0,
  turn_number bigint NOT NULL DEFAULT 0
);

CREATE TABLE prefetch_jobs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id bigint NOT NULL REFERENCES prefetch_queues ON DELETE CASCADE,
  release_id bigint NOT NULL,
  resource_type text NOT NULL CHECK (resource_type IN ('detail', 'price')),
  max_age_ms bigint NOT NULL,
  stage smallint NOT NULL,
  sort_key double precision NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'fetched', 'failed')),
  failure_count smallint NOT NULL DEFAULT 0,
  available_at timestamptz NOT NULL, -- the end of a lease or of a retry delay
  finished_at timestamptz,
  result_number bigint,
  UNIQUE (account_id, release_id, resource_type)
);
CREATE INDEX ON prefetch_jobs (account_id, stage, sort_key) WHERE status = 'pending';
CREATE INDEX ON prefetch_jobs (account_id, result_number) WHERE result_number IS NOT NULL;

CREATE TABLE add_requests (
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  release_id bigint NOT NULL,
  previous_instance_ids json NOT NULL,
  instance_id bigint, -- null until the new copy is known
  timed_out_at timestamptz, -- when the latest POST to the catalogue timed out
  created_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, idempotency_key)
);

CREATE TABLE add_locks (
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  release_id bigint NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, release_id)
);

-- Down Migration

DROP TABLE add_locks, add_requests, prefetch_jobs, prefetch_queues, cache_entries, token_bucket, pending_sign_ins, sessions, accounts;
DROP SEQUENCE prefetch_turn_numbers;
