-- Up Migration

-- A lock lasts for one request, and no process of an earlier version is running.
DROP TABLE add_locks;

CREATE TABLE write_locks (
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  lock_name text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, lock_name)
);

-- The creations of a folder whose outcome is unknown.
CREATE TABLE folder_attempts (
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name_pseudonym text NOT NULL,
  unresolved_at timestamptz NOT NULL, -- when the POST to the catalogue began or failed
  PRIMARY KEY (account_id, name_pseudonym)
);
