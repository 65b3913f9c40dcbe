-- Up Migration

ALTER TABLE sessions RENAME last_used_at TO expires_at;
UPDATE sessions SET expires_at = expires_at + 90 * interval '24 hours';

ALTER TABLE pending_sign_ins ADD exchange_count integer NOT NULL DEFAULT 0;
