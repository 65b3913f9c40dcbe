-- Up Migration

ALTER TABLE accounts
  ADD has_seller_settings boolean, -- null until the catalogue has granted or refused suggestions
  ADD seller_status_fetched_at timestamptz,
  ADD seller_status_leased_until timestamptz; -- set while a process has the catalogue call in flight

UPDATE accounts SET has_seller_settings = entry.data IS NOT NULL, seller_status_fetched_at = entry.fetched_at
FROM cache_entries entry
WHERE entry.entry_type = 'sellerSettings' AND entry.account_id = accounts.id AND entry.fetched_at IS NOT NULL;

DELETE FROM cache_entries WHERE entry_type = 'sellerSettings';

-- The new name also makes a format 1 process fail, instead of storing a mapped record as a body.
ALTER TABLE cache_entries RENAME data TO body;

ALTER TABLE cache_entries
  ADD converted_record_version smallint, -- the version of the Release that the body was rebuilt from, or null
  DROP CONSTRAINT cache_entries_entry_type_check,
  ADD CHECK (entry_type IN ('detail', 'lowestPrice', 'suggestions'));
